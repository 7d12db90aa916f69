import { StyleSheet } from 'react-native';
import { radius, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type Props = TouchableProps & {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: number;
  variant?: 'plain' | 'outline' | 'filled';
};

export function IconButton({ icon, label, tone, size = 24, variant = 'plain', style, ...rest }: Props) {
  const colors = useColors();
  const paint = {
    plain: null,
    outline: { backgroundColor: colors.card, borderColor: colors.divider, borderWidth: 1 },
    filled: { backgroundColor: colors.primary },
  }[variant];
  return (
    <Touchable {...rest} aria-label={label} style={[styles.button, paint, style]}>
      <Icon name={icon} size={size} tone={tone ?? (variant === 'filled' ? 'onPrimary' : 'default')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
