import { ACTIVITIES, SEXES } from '@coaching/core/calculator/inputs';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Choice } from '@/components/ui/choice';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radius } from '@/constants/theme';
import { useFormPart } from '@/hooks/calculator/use-form-part';
import type { CalculatorForm } from '@/services/calculator/form';
import { describeActivity } from './words';

type Props = { form: CalculatorForm };

export const SexChoice = memo(function SexChoice({ form }: Props) {
  const value = useFormPart(form, ({ typed }) => typed.sex);
  const { t } = useTranslation('calculator');
  return (
    <Row role="radiogroup" aria-label={t('fields.sex')}>
      {SEXES.map((sex) => (
        <Chip
          key={sex}
          role="radio"
          label={t(`sex.${sex}`)}
          selected={sex === value}
          onPress={() => form.change('sex', sex)}
          style={styles.half}
        />
      ))}
    </Row>
  );
});

/** A prefilled level is folded into one row, so that a returning user sees the whole form at once. */
export const ActivityChoice = memo(function ActivityChoice({ form }: Props) {
  const value = useFormPart(form, ({ typed }) => typed.activity);
  const { t } = useTranslation('calculator');
  const [unfolded, setUnfolded] = useState(false);

  if (value && !unfolded) {
    const { label, description } = describeActivity(value);
    return (
      <Stack gap="sm">
        <Text variant="label" tone="secondary">
          {t('fields.activity')}
        </Text>
        <Card
          label={t('activity.change', { level: label })}
          aria-expanded={false}
          onPress={() => setUnfolded(true)}
          style={styles.folded}
        >
          <Stack gap="none" grow>
            <Text style={styles.level}>{label}</Text>
            <Text variant="meta" tone="secondary">
              {description}
            </Text>
          </Stack>
          <Icon name="chevron-down" size={20} tone="primary" />
        </Card>
      </Stack>
    );
  }
  return (
    <Choice
      label={t('fields.activity')}
      layout="cards"
      options={ACTIVITIES.map((factor) => ({ value: factor, ...describeActivity(factor) }))}
      value={value}
      onChange={(factor) => {
        setUnfolded(true);
        form.change('activity', factor);
      }}
    />
  );
});

const styles = StyleSheet.create({
  half: { flex: 1 },
  folded: { flexDirection: 'row', alignItems: 'center', padding: 12, borderRadius: radius.control },
  level: { fontWeight: '600' },
});
