import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { palettes, typography, type Colors, type Tone } from '@/constants/theme';
import { useScheme } from '@/hooks/use-colors';

export type TextVariant = keyof typeof typography;
export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  center?: boolean;
  'aria-level'?: number;
};

// Display sizes are large already; at the system's full scale one Slovak word would not fit a line.
const BY_VARIANT: Partial<Record<TextVariant, TextProps>> = {
  title: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: 1.5 },
  heading: { role: 'heading', 'aria-level': 2 },
  number: { maxFontSizeMultiplier: 1.5 },
  meta: { tone: 'muted' },
};

export function Text({ variant = 'body', ...props }: TextProps) {
  const inks = INKS[useScheme()];
  const { tone = 'default', center, style, ...rest } = { ...BY_VARIANT[variant], ...props };
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        styles[variant],
        inks[tone === 'default' ? 'text' : tone],
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
});

// Registered styles cost far less to apply in a browser than ones made while rendering.
const inksOf = (colors: Colors) =>
  StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])));
const INKS = { light: inksOf(palettes.light), dark: inksOf(palettes.dark) };
