import type { LoggedSet } from '@coaching/core/training/contract';
import { counterpart } from '@coaching/core/training/prefill';
import { withSetCount } from '@coaching/core/training/session';
import type { Step } from '@coaching/core/training/steps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tick } from '@/components/training/tick';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { TextLink } from '@/components/ui/text-link';
import { sizes, spacing } from '@/constants/theme';
import type { GuidedWorkout } from '@/hooks/training/use-guided-workout';
import { formatSet } from '@/utils/training-text';
import { SetRow } from './set-row';
import { SetSheet } from './set-sheet';

/** The sets of the shown exercise: done, current and to come. */
export function SetTable({ workout }: { workout: GuidedWorkout }) {
  const { t } = useTranslation('workout');
  const [corrected, setCorrected] = useState<LoggedSet>();
  const { entry, lastTime, session } = workout;
  const steps = workout.steps.filter((step) => step.entry === entry);
  const resize = (by: number) =>
    workout.update((current) => withSetCount(current, entry.id, steps.length + by));

  function controlOf({ logged, index }: Step) {
    const number = index + 1;
    if (logged)
      return <Tick checked label={t('set.done', { number })} onPress={() => workout.undoSet(logged)} />;
    if (number < steps.length) return <View style={styles.noControl} />;
    return (
      <IconButton
        icon="close"
        size={20}
        tone="muted"
        label={t('set.drop', { number })}
        onPress={() => resize(-1)}
      />
    );
  }

  return (
    <Card style={styles.table}>
      {steps.map((step) => {
        const { logged, index } = step;
        const before = counterpart(lastTime, index);
        return (
          <SetRow
            key={index}
            number={index + 1}
            value={logged ? formatSet(logged) : entry.reps || '–'}
            hint={before && t('set.lastTime', { value: formatSet({ ...before, perSide: false }) })}
            isCurrent={step === workout.step}
            onCorrect={logged && (() => setCorrected(logged))}
            trailing={controlOf(step)}
          />
        );
      })}
      <TextLink center label={t('set.add')} onPress={() => resize(1)} />
      <SetSheet place={session.place} set={corrected} onClose={() => setCorrected(undefined)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { padding: spacing.xs, gap: 0 },
  noControl: { width: sizes.target },
});
