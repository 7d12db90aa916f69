import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, type Tone } from '@/constants/theme';
import { usePaint } from '@/hooks/use-paint';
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

export const IconButton = memo(function IconButton({
  icon,
  label,
  tone,
  size = 24,
  variant = 'plain',
  style,
  ...rest
}: Props) {
  const { ground, edge } = usePaint();
  const paint = {
    plain: null,
    outline: [ground.card, edge.divider, styles.outline],
    filled: ground.primary,
  }[variant];
  return (
    <Touchable {...rest} aria-label={label} style={[styles.button, paint, style]}>
      <Icon name={icon} size={size} tone={tone ?? (variant === 'filled' ? 'onPrimary' : 'default')} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  outline: { borderWidth: 1 },
});
