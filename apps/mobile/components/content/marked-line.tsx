import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

/** An item of a list, with its bullet, number or icon beside the first line. */
export function MarkedLine({ mark, text }: { mark: ReactNode; text: string }) {
  return (
    <Row align="start" style={styles.line}>
      <View style={styles.mark}>{mark}</View>
      <Text tone="secondary">{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: 12 },
  mark: { minHeight: 23, justifyContent: 'center' },
});
