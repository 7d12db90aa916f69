import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export function Tick({ label, checked, onPress }: { label: string; checked: boolean; onPress: () => void }) {
  const colors = useColors();
  const paint = checked
    ? { backgroundColor: colors.success, borderColor: colors.success }
    : { borderColor: colors.inputBorder };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.centre}
    >
      <View style={[styles.centre, styles.ring, paint]}>
        <Icon name="checkmark" size={20} color={checked ? colors.onPrimary : colors.divider} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  ring: { width: 32, height: 32, borderWidth: 2, borderRadius: radius.pill },
});
