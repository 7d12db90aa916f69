import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type Gap } from '@/constants/theme';

const ALIGNMENTS = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: {},
});

// No style for `none`: in a browser even a gap of 0 would override a `columnGap` in the caller's style.
export const GAPS = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

type StackProps = ViewProps & {
  gap?: Gap | 'none';
  align?: keyof typeof ALIGNMENTS;
  grow?: boolean;
  ref?: Ref<View>;
};
type RowProps = StackProps & { wrap?: boolean; between?: boolean };

export function Stack({ gap = 'md', align = 'stretch', grow, style, ...rest }: StackProps) {
  return <View {...rest} style={[GAPS[gap], ALIGNMENTS[align], grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', align = 'center', wrap, between, style, ...rest }: RowProps) {
  const flow = [styles.row, wrap && styles.wrap, between && styles.between];
  // Called rather than nested, which saves a component for every row on the screen. `Stack` uses no hooks.
  return Stack({ ...rest, gap, align, style: [flow, style] });
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  between: { justifyContent: 'space-between' },
});
