import type { Nutrition } from '@coaching/core/meals/contract';
import { formatAmount } from '@coaching/core/text/numbers';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

type Props = { name: string; nutrition: Nutrition; isTotal?: boolean };

export function NutritionLine({ name, nutrition: { kcal, proteinG, carbsG, fatG }, isTotal }: Props) {
  const { t } = useTranslation('meals');
  const grams = (amount: number) => formatAmount(amount, 'g');
  return (
    <Stack accessible gap="xs">
      <Row between gap="md" align="baseline">
        <Text variant={isTotal ? 'cardTitle' : 'body'}>{name}</Text>
        <Text
          variant={isTotal ? 'cardTitle' : 'label'}
          tone={isTotal ? 'primary' : 'default'}
          style={styles.energy}
        >
          {formatAmount(kcal, 'kcal')}
        </Text>
      </Row>
      <Text variant="meta">
        {t('macros', { proteinG: grams(proteinG), carbsG: grams(carbsG), fatG: grams(fatG) })}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ energy: { flexShrink: 0 } });
