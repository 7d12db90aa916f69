import type { Course, Shortfall, WeighDay } from '@coaching/core/calculator/course';
import { daysBetween } from '@coaching/core/time/calendar';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/data/loaded';
import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/choice';
import { Segments } from '@/components/ui/segments';
import { PERIOD_DAYS, useChartDays, type Period } from '@/hooks/calculator/use-chart-days';
import { MeasureChart, MEASURES, type Measure } from './measure-chart';

type Props = { recent: readonly WeighDay[]; course: Course | Shortfall };

const PERIODS = Object.keys(PERIOD_DAYS) as Period[];

export const ProgressChart = memo(function ProgressChart({ recent, course }: Props) {
  const { t } = useTranslation('calculator');
  const [measure, setMeasure] = useState<Measure>('weightKg');
  const [period, setPeriod] = useState<Period>('quarter');
  const chartDays = useChartDays(recent, period);
  const [first, last] = [recent[0], recent.at(-1)];
  const hasOlder = first && last && daysBetween(first.day, last.day) > PERIOD_DAYS.quarter;
  const trend = measure === 'weightKg' && 'verdict' in course ? course : undefined;

  return (
    <Card gap="md">
      <Segments
        label={t('chart.measure')}
        options={MEASURES.map((value) => ({ value, label: t(`chart.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
      <Loaded resource={chartDays}>
        {(days) => <MeasureChart days={days} measure={measure} trend={trend} />}
      </Loaded>
      {hasOlder && (
        <Choice
          label={t('chart.period')}
          hideLabel
          options={PERIODS.map((value) => ({ value, label: t(`chart.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      )}
    </Card>
  );
});
