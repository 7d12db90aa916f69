import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Stack } from './stack';

export type ListProps<T> = FlashListProps<T> & {
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlashListRef<T>>;
};

// FlashList anchors the first visible row by default, which would hide a row added above it.
const UNANCHORED = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

/** Fills a `Screen` that has `scroll={false}`. */
export function List<T>({ header, empty, footer, ...rest }: ListProps<T>) {
  return (
    <FlashList
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={empty ? <>{empty}</> : null}
      ListFooterComponent={footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={UNANCHORED}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  separator: { height: spacing.sm },
});
