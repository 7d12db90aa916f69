import type { PlanExercise } from '@coaching/core/plans/plan';
import { cardOf } from '@coaching/core/training/session';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ExerciseThumb } from '@/components/training/exercise-thumb';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import type { GuidedWorkout } from '@/hooks/training/use-guided-workout';
import { useColors } from '@/hooks/use-colors';

const RING = 2;
const PITCH = sizes.control + 4 * RING + spacing.xs;

function Stop({ workout, entry }: { workout: GuidedWorkout; entry: PlanExercise }) {
  const { t } = useTranslation('workout');
  const colors = useColors();
  const card = cardOf(workout.session, entry, workout.sets);
  const steps = workout.steps.filter((step) => step.entry === entry);
  const done = steps.filter((step) => step.logged).length;
  const isShown = entry === workout.entry;
  return (
    <Touchable
      role="tab"
      aria-selected={isShown}
      aria-label={t('exerciseProgress', { title: card?.title ?? '', done, total: steps.length })}
      onPress={() => workout.update((session) => ({ ...session, focus: entry.id }))}
      style={[styles.stop, { borderColor: isShown ? colors.primary : 'transparent' }]}
    >
      <ExerciseThumb url={card?.posterUrl} />
      {done > 0 && done === steps.length && (
        <View style={[styles.done, { backgroundColor: colors.success }]}>
          <Icon name="checkmark" size={14} tone="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

/** The day's exercises at a glance. Any of them can be taken out of turn, as when a machine is busy. */
export function ExerciseStrip({ workout }: { workout: GuidedWorkout }) {
  const { t } = useTranslation('workout');
  const scrollRef = useRef<ScrollView>(null);
  const { exercises } = workout.session.day;
  const position = exercises.indexOf(workout.entry);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, position - 2) * PITCH });
  }, [position]);
  return (
    <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="tablist" aria-label={t('exercises')} style={styles.stops}>
        {exercises.map((entry) => (
          <Stop key={entry.id} workout={workout} entry={entry} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  stops: { flexDirection: 'row', gap: spacing.xs },
  stop: { padding: RING, borderWidth: RING, borderRadius: radius.control },
  done: { position: 'absolute', right: 0, bottom: 0, padding: 2, borderRadius: radius.pill },
});
