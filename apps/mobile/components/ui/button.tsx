import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, sizes, spacing, type Colors } from '@/constants/theme';
import { usePaint } from '@/hooks/use-paint';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { ground: 'primary', edge: 'primary', ink: 'onPrimary' },
  secondary: { ground: 'text', edge: 'text', ink: 'onPrimary' },
  outline: { ground: 'card', edge: 'primary', ink: 'primary' },
  ghost: { ground: 'primaryTint', edge: 'divider', ink: 'onPrimaryTint' },
  danger: { ground: 'error', edge: 'error', ink: 'onPrimary' },
} satisfies Record<string, Record<string, keyof Colors>>;

export type ButtonVariant = keyof typeof VARIANTS;
/** What a banner, a notice or a section offers to do. */
export type Action = { label: string; onPress: () => void };

type Props = TouchableProps &
  Action & { variant?: ButtonVariant; size?: 'sm' | 'md' | 'lg'; icon?: IconName; busy?: boolean };

export const Button = memo(function Button({
  label,
  variant = 'primary',
  size = 'md',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const paint = usePaint();
  const { ground, edge, ink } = VARIANTS[variant];
  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        styles[size],
        paint.ground[ground],
        paint.edge[edge],
        busy && styles.busy,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={paint.ink[ink].color} />
      ) : (
        icon && <Icon name={icon} size={20} tone={ink} />
      )}
      <Text variant={size === 'sm' ? 'label' : 'body'} tone={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
  sm: { minHeight: sizes.target, paddingHorizontal: 12 },
  md: { minHeight: sizes.control },
  lg: { minHeight: 56 },
  busy: { opacity: 0.85 },
  label: { fontWeight: '600' },
});
