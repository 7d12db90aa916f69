import { ACTIVITIES, SEXES, type Activity, type Sex } from '@coaching/core/calculator/inputs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Choice } from '@/components/ui/choice';
import { Row } from '@/components/ui/stack';
import type { CalculatorForm } from '@/hooks/calculator/use-calculator-form';
import { describeActivity } from './words';

type Props<Value> = { value?: Value; change: CalculatorForm['change'] };

export const SexChoice = memo(function SexChoice({ value, change }: Props<Sex>) {
  const { t } = useTranslation('calculator');
  return (
    <Row role="radiogroup" aria-label={t('fields.sex')}>
      {SEXES.map((sex) => (
        <Chip
          key={sex}
          role="radio"
          label={t(`sex.${sex}`)}
          selected={sex === value}
          onPress={() => change('sex', sex)}
          style={styles.half}
        />
      ))}
    </Row>
  );
});

export const ActivityChoice = memo(function ActivityChoice({ value, change }: Props<Activity>) {
  const { t } = useTranslation('calculator');
  return (
    <Choice
      label={t('fields.activity')}
      layout="cards"
      options={ACTIVITIES.map((factor) => ({ value: factor, ...describeActivity(factor) }))}
      value={value}
      onChange={(factor) => change('activity', factor)}
    />
  );
});

const styles = StyleSheet.create({ half: { flex: 1 } });
