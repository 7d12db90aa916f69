import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/constants/theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** react-native-web delays the pressed look, and answers the space bar only on buttons. */
function browserProps({ role, disabled, onPress }: TouchableProps): object {
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return { delayPressIn: 0, onKeyDown };
}

/** The base of every control: a role, a thumb-sized target, and a pressed and a disabled look. */
export function Touchable({ role = 'button', style, onPress, ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      {...(Platform.OS === 'web' && browserProps({ role, onPress, disabled: rest.disabled }))}
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.target,
        rest.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  disabled: { opacity: 0.5 },
  pressed: { opacity: 0.65 },
});
