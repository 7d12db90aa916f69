import type { TrainingPlan } from '@coaching/core/plans/plan';
import { slotKey } from '@coaching/core/training/log';
import type { ScheduledDay } from '@coaching/core/training/progress';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { spacing } from '@/constants/theme';
import type { PlanTracking } from '@/hooks/training/use-plan-tracking';
import { dayName } from '@/utils/training-text';
import { DayCard } from './day-card';
import { Tick } from './tick';

const TONES = { begun: 'accent', done: 'success', skipped: 'neutral', next: 'primary' } as const;

type Props = { plan: TrainingPlan; scheduled: ScheduledDay; tracking: PlanTracking };

export function TrackedDay({ plan, scheduled, tracking }: Props) {
  const { t } = useTranslation('training');
  const { day, state, log } = scheduled;
  const isNext = tracking.progress.next === scheduled;
  const mark = state !== 'waiting' ? state : isNext && tracking.isFollowed ? 'next' : undefined;
  const isDone = state === 'done';
  const isSkipped = state === 'skipped';

  const main =
    isDone && log
      ? { label: t('plan.showLog'), onPress: () => router.push(`/history/${slotKey(log)}`) }
      : {
          label: t(state === 'begun' ? 'next.begun' : 'plan.train'),
          onPress: () => tracking.train(scheduled),
        };
  return (
    <DayCard
      day={day}
      library={plan.library}
      startsOpen={isNext}
      badge={mark && { label: t(`plan.states.${mark}`), tone: TONES[mark] }}
      leading={
        <Tick
          label={t('plan.tick', { title: dayName(day.title, day.day) })}
          checked={isDone}
          onPress={() => tracking.mark(scheduled, isDone ? 'open' : 'done')}
        />
      }
      actions={
        <Row wrap>
          <Button size="sm" variant="outline" {...main} style={styles.main} />
          {!isDone && (
            <TextLink
              label={t(isSkipped ? 'plan.unskip' : 'plan.skip')}
              onPress={() => tracking.mark(scheduled, isSkipped ? 'open' : 'skipped')}
              style={styles.skip}
            />
          )}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1 }, skip: { paddingHorizontal: spacing.sm } });
