import type { Course, WeighDay } from '@coaching/core/calculator/course';
import { formatAmount, formatChange, formatNumber } from '@coaching/core/text/numbers';
import { dayOf } from '@coaching/core/time/calendar';
import { formatDay, formatShortDayAndYear } from '@coaching/core/time/format';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TrendChart } from '@/components/ui/trend-chart';

export const MEASURES = ['weightKg', 'targetKcal'] as const;

export type Measure = (typeof MEASURES)[number];

const SCALES = { weightKg: { unit: 'kg', decimals: 1 }, targetKcal: { unit: 'kcal', decimals: 0 } };

type Props = { days: readonly WeighDay[]; measure: Measure; trend?: Course };

export function MeasureChart({ days, measure, trend }: Props) {
  const { t } = useTranslation('calculator');
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return null;

  const { unit, decimals } = SCALES[measure];
  const amount = (value: number) => formatAmount(value, unit, decimals);
  const values = days.map((day) => day[measure]);
  const summary = t(first === last ? 'chart.single' : 'chart.summary', {
    measure: t(`chart.${measure}`),
    from: formatDay(first.day),
    to: formatDay(last.day),
    first: amount(first[measure]),
    last: amount(last[measure]),
    low: amount(Math.min(...values)),
    high: amount(Math.max(...values)),
  });
  // A trend that reaches back past the period would stretch the chart beyond it.
  const dashed =
    trend && trend.from >= first.day
      ? [
          { x: Date.parse(trend.from), y: trend.fromKg },
          { x: Date.parse(trend.to), y: trend.toKg },
        ]
      : undefined;

  return (
    <Stack gap="sm">
      <Stack gap="none">
        <Text variant="number" tone="primary">
          {formatNumber(last[measure])}
          <Text variant="cardTitle" tone="muted">{` ${unit}`}</Text>
        </Text>
        {first !== last && (
          <Text variant="meta">
            {t('chart.change', {
              change: formatChange(last[measure] - first[measure], unit),
              date: formatDay(first.day),
            })}
          </Text>
        )}
      </Stack>
      <TrendChart
        points={days.map((day) => ({ x: Date.parse(day.day), y: day[measure] }))}
        dashed={dashed}
        formatX={(x) => formatShortDayAndYear(dayOf(x))}
        formatY={(y) => formatNumber(y, decimals)}
        summary={summary}
      />
      {dashed && <Text variant="meta">{t('chart.trend')}</Text>}
    </Stack>
  );
}
