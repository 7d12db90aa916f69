import { weekNumbers } from '@coaching/core/plans/outline';
import { daysOfWeek, type PlanDay, type TrainingPlan } from '@coaching/core/plans/plan';
import { memo, Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { DayCard } from './day-card';

type Props = {
  plan: Pick<TrainingPlan, 'weeks' | 'days' | 'library'>;
  /** The week that it opens at. */
  currentWeek?: number;
  isWeekDone?: (week: number) => boolean;
  /** Without it the days are only to read, as in the coach's preview. */
  renderDay?: (day: PlanDay, week: number) => ReactNode;
};

type ChipProps = { week: number; isDone?: boolean; selected: boolean; onChoose: (week: number) => void };

const WeekChip = memo(function WeekChip({ week, isDone, selected, onChoose }: ChipProps) {
  const { t } = useTranslation('training');
  return (
    <Chip
      role="radio"
      label={String(week)}
      aria-label={t(isDone ? 'plan.weekDone' : 'week', { week })}
      icon={isDone ? 'checkmark' : undefined}
      selected={selected}
      onPress={() => onChoose(week)}
      style={styles.chip}
    />
  );
});

export function PlanWeeks({ plan, currentWeek = 1, isWeekDone, renderDay }: Props) {
  const { t } = useTranslation('training');
  const [chosen, setChosen] = useState(currentWeek);
  const week = Math.min(chosen, plan.weeks);
  return (
    <Section title={t('week', { week })}>
      {plan.weeks > 1 && (
        <Row role="radiogroup" aria-label={t('plan.weeks')} gap="xs" wrap>
          {weekNumbers(plan.weeks).map((number) => (
            <WeekChip
              key={number}
              week={number}
              isDone={isWeekDone?.(number)}
              selected={number === week}
              onChoose={setChosen}
            />
          ))}
        </Row>
      )}
      {daysOfWeek(plan.days, week).map((day) => (
        <Fragment key={`${week}/${day.id}`}>
          {renderDay?.(day, week) ?? <DayCard day={day} library={plan.library} />}
        </Fragment>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ chip: { paddingHorizontal: 10, gap: 2 } });
