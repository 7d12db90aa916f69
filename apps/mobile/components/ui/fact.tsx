import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Row } from './stack';
import { Text } from './text';

export function Fact({ label, value }: { label: string; value: string | number }) {
  return (
    <Row accessible between wrap gap="none" style={styles.fact}>
      <Text tone="muted">{label}</Text>
      <Text style={styles.value}>{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { columnGap: spacing.md, paddingVertical: 2 },
  value: { fontWeight: '600' },
});
