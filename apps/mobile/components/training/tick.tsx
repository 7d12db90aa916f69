import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radius } from '@/constants/theme';
import { usePaint } from '@/hooks/use-paint';

export function Tick({ label, checked, onPress }: { label: string; checked: boolean; onPress: () => void }) {
  const { ground, edge } = usePaint();
  const paint = checked ? [ground.success, edge.success] : edge.inputBorder;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.centre}
    >
      <View style={[styles.centre, styles.ring, paint]}>
        <Icon name="checkmark" size={20} tone={checked ? 'onPrimary' : 'divider'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  ring: { width: 32, height: 32, borderWidth: 2, borderRadius: radius.pill },
});
