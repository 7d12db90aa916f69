import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import type { Action } from './button';
import { Card } from './card';
import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

type Props = Action & { icon: IconName; value?: string; badge?: number; danger?: boolean };

export function MenuRow({ icon, label, value, badge = 0, danger, onPress }: Props) {
  return (
    <Card onPress={onPress} style={styles.row}>
      <Icon name={icon} tone={danger ? 'error' : 'secondary'} />
      <Row grow wrap between gap="none" style={styles.words}>
        <Text tone={danger ? 'error' : 'default'}>{label}</Text>
        {value ? <Text variant="meta">{value}</Text> : null}
      </Row>
      <CountBadge count={badge} />
      {!danger && <Icon name="chevron-forward" size={20} tone="muted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { columnGap: spacing.sm },
});
