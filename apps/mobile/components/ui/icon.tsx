import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { toneColor, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export type IconName = keyof typeof Ionicons.glyphMap;
type Props = { name: IconName; size?: number; tone?: Tone; color?: string; label?: string };

/** Decoration unless it has a `label`. The box holds its place while the font loads. */
export function Icon({ name, size = 22, tone = 'default', color, label }: Props) {
  const colors = useColors();
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={[styles.box, { width: size, height: size }]}
    >
      <Ionicons name={name} size={size} color={color ?? toneColor(colors, tone)} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
