import { formatAmount } from '@coaching/core/text/numbers';
import { formatDateTime } from '@coaching/core/time/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PendingMark } from '@/components/data/pending-mark';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ShownResult } from '@/hooks/calculator/use-unsent-results';

export function ResultRow({ result, onPress }: { result: ShownResult; onPress: () => void }) {
  const { t } = useTranslation('calculator');
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.body}>
        <Row between wrap>
          <Text variant="cardTitle">{formatAmount(result.weightKg, 'kg')}</Text>
          <Text variant="cardTitle" tone="primary">
            {formatAmount(result.targetKcal, 'kcal')}
          </Text>
        </Row>
        <Row between wrap>
          <Text variant="meta">{formatDateTime(result.createdAt)}</Text>
          <Text variant="meta">{t(`goal.${result.goal}`)}</Text>
        </Row>
      </Touchable>
      {result.unsent && (
        <Stack style={styles.mark}>
          <PendingMark entry={result.unsent} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { paddingHorizontal: 16, paddingVertical: 12, gap: 2 },
  mark: { paddingHorizontal: 16, paddingBottom: 12 },
});
