import { calculate, type Figures } from '@coaching/core/calculator/energy';
import { macroShares } from '@coaching/core/calculator/macros';
import { formatNumber } from '@coaching/core/text/numbers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radius, spacing } from '@/constants/theme';
import type { CalculatorForm, FieldName } from '@/hooks/calculator/use-calculator-form';
import { useColors } from '@/hooks/use-colors';
import { AMOUNTS } from '@/services/calculator/draft';
import { MACRO_COLORS } from './words';

/** The card is pinned, so at the system's largest text it would leave the form no room. */
const MOST_SCALE = 1.3;

export function LiveResult({ form }: { form: CalculatorForm }) {
  const { t } = useTranslation('calculator');
  return (
    <Card accessible role="status" aria-live="polite" testID="live-result" style={styles.card}>
      {form.inputs ? (
        <Headline figures={calculate(form.inputs)} />
      ) : (
        <Row gap="md">
          <Icon name="calculator-outline" size={32} tone="primary" />
          <Stack gap="none" grow>
            <Text variant="cardTitle" maxFontSizeMultiplier={MOST_SCALE}>
              {t('result.incomplete')}
            </Text>
            <Text variant="meta" maxFontSizeMultiplier={MOST_SCALE}>
              {AMOUNTS.some((name) => form.typed[name])
                ? t('result.missing', {
                    fields: (Object.keys(form.errors) as FieldName[])
                      .map((name) => t(`fields.${name}`).toLowerCase())
                      .join(', '),
                  })
                : t('result.start')}
            </Text>
          </Stack>
        </Row>
      )}
    </Card>
  );
}

function Headline({ figures }: { figures: Figures }) {
  const { t } = useTranslation('calculator');
  const colors = useColors();
  return (
    <>
      <Row between wrap align="end">
        <View>
          <Text variant="meta" maxFontSizeMultiplier={MOST_SCALE}>
            {t('result.target')}
          </Text>
          <Text variant="number" tone="primary" maxFontSizeMultiplier={MOST_SCALE}>
            {formatNumber(figures.targetKcal)}
            <Text variant="cardTitle" tone="muted" maxFontSizeMultiplier={MOST_SCALE}>
              {' '}
              kcal
            </Text>
          </Text>
        </View>
        <Stack gap="none" style={styles.bases}>
          {(['bmr', 'tdee'] as const).map((name) => (
            <Row key={name} between align="baseline">
              <Text variant="meta" maxFontSizeMultiplier={MOST_SCALE}>
                {t(`result.${name}`)}{' '}
              </Text>
              <Text variant="cardTitle" maxFontSizeMultiplier={MOST_SCALE} style={styles.figure}>
                {formatNumber(figures[name])}
              </Text>
            </Row>
          ))}
        </Stack>
      </Row>
      <View style={styles.bar}>
        {macroShares(figures).map(({ macro, percent }) => (
          <View key={macro} style={{ flex: percent, backgroundColor: colors[MACRO_COLORS[macro]] }} />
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
  bases: { paddingBottom: 6 },
  figure: { fontVariant: ['tabular-nums'] },
  bar: { flexDirection: 'row', gap: 2, height: spacing.sm, borderRadius: radius.pill, overflow: 'hidden' },
});
