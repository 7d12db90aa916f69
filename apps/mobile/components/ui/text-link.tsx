import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import type { Action } from './button';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type Props = TouchableProps & Action & { tone?: Tone; center?: boolean };

/** A button that looks like a link: react-native-web does not answer Enter on a link without an address. */
export const TextLink = memo(function TextLink({ label, tone = 'primary', center, style, ...rest }: Props) {
  return (
    <Touchable {...rest} style={[styles.link, style]}>
      <Text variant="label" tone={tone} center={center}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({ link: { justifyContent: 'center', maxWidth: '100%' } });
