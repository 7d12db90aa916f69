import { calculate, type Figures } from '@coaching/core/calculator/energy';
import { macroShares } from '@coaching/core/calculator/macros';
import { formatNumber } from '@coaching/core/text/numbers';
import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radius, spacing } from '@/constants/theme';
import type { CalculatorForm, FieldName } from '@/services/calculator/form';
import { usePaint } from '@/hooks/use-paint';
import { AMOUNTS } from '@/services/calculator/draft';
import { MACRO_COLORS } from './words';

/** The card is pinned, so at the system's largest text it would leave the form no room. */
const MOST_SCALE = 1.3;

type Props = { form: CalculatorForm };

export function LiveResult({ form }: Props) {
  return (
    <Card accessible role="status" aria-live="polite" testID="live-result" style={styles.card}>
      <ResultOrHint form={form} />
    </Card>
  );
}

function ResultOrHint({ form }: Props) {
  const inputs = useSelector(() => form.read().inputs);
  return inputs ? <Headline figures={calculate(inputs)} /> : <Hint form={form} />;
}

function Hint({ form }: Props) {
  const { t } = useTranslation('calculator');
  const hint = useSelector(() => {
    const { typed, errors } = form.read();
    if (!AMOUNTS.some((name) => typed[name])) return t('result.start');
    const names = (Object.keys(errors) as FieldName[]).map((name) => t(`fields.${name}`).toLowerCase());
    return t('result.missing', { fields: names.join(', ') });
  });
  return (
    <Row gap="md">
      <Icon name="calculator-outline" size={32} tone="primary" />
      <Stack gap="none" grow>
        <Text variant="cardTitle" maxFontSizeMultiplier={MOST_SCALE}>
          {t('result.incomplete')}
        </Text>
        <Text variant="meta" maxFontSizeMultiplier={MOST_SCALE}>
          {hint}
        </Text>
      </Stack>
    </Row>
  );
}

function Headline({ figures }: { figures: Figures }) {
  const { t } = useTranslation('calculator');
  const { ground } = usePaint();
  return (
    <>
      <View style={styles.figures}>
        <View>
          <Text variant="meta" maxFontSizeMultiplier={MOST_SCALE}>
            {t('result.target')}
          </Text>
          <Text variant="number" tone="primary" maxFontSizeMultiplier={MOST_SCALE}>
            {formatNumber(figures.targetKcal)}
            <Text variant="cardTitle" tone="muted" maxFontSizeMultiplier={MOST_SCALE}>
              {' kcal'}
            </Text>
          </Text>
        </View>
        <View style={styles.bases}>
          {(['bmr', 'tdee'] as const).map((name) => (
            <Text key={name} variant="cardTitle" maxFontSizeMultiplier={MOST_SCALE} style={styles.figure}>
              <Text variant="meta" maxFontSizeMultiplier={MOST_SCALE} style={styles.name}>
                {`${t(`result.${name}`)} `}
              </Text>
              {formatNumber(figures[name])}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.bar}>
        {macroShares(figures).map(({ macro, percent }) => (
          <View key={macro} style={[ground[MACRO_COLORS[macro]], { flexGrow: percent }]} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The form slides under it. It has one height with and without a result, so that the field being typed in stays put.
  card: {
    minHeight: 102,
    justifyContent: 'center',
    paddingVertical: 12,
    gap: spacing.xs,
    zIndex: 1,
    boxShadow: '0 6px 14px -4px rgba(15, 23, 42, 0.22)',
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  bases: { alignItems: 'flex-end', paddingBottom: 6 },
  name: { fontWeight: '400' },
  figure: { fontVariant: ['tabular-nums'] },
  bar: { flexDirection: 'row', gap: 2, height: spacing.sm, borderRadius: radius.pill, overflow: 'hidden' },
});
