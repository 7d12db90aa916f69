import { StyleSheet, View } from 'react-native';
import { radius, spacing, tintColors, type Tint } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export type BadgeTone = Tint;
export type BadgeProps = { label: string; tone?: BadgeTone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { ground, ink } = tintColors(useColors(), tone);
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: ground }]}>
        {icon && <Icon name={icon} size={14} color={ink} />}
        <Text style={[styles.label, { color: ink }]}>{label}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its label in a column, and leaves a row's alignment alone.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});
