import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Card } from './card';
import { Text } from './text';

type Props = { label: string; value: string | number; hint?: string; tone?: Tone };

/** One figure. Put two or three in a `Row wrap`. */
export function Tile({ label, value, hint, tone = 'default' }: Props) {
  return (
    <Card accessible style={styles.tile}>
      <Text variant="meta">{label}</Text>
      <Text variant="number" tone={tone} style={styles.value}>
        {value}
      </Text>
      {hint ? <Text variant="meta">{hint}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, minWidth: '30%', alignSelf: 'stretch', gap: 2, padding: 12 },
  value: { fontSize: 22, lineHeight: 28 },
});
