import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useDeferredValue, useRef, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/constants/theme';
import { usePaint } from '@/hooks/use-paint';
import { useDocumentTitle } from '@/hooks/use-document-title';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { ScrollContext, useScroller } from '@/hooks/use-scroller';
import { KeyboardClear } from './keyboard-clear';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { Stack } from './stack';

export { useScrollIntoView } from '@/hooks/use-scroller';

export type ScreenProps = ScreenHeaderProps & {
  /** False where the content scrolls itself, as a `List` does. */
  scroll?: boolean;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  wide?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  children?: ReactNode;
};

export function Screen({ scroll = true, footer, wide, scrollRef, children, ...header }: ScreenProps) {
  'use memo';
  const { ground, edge } = usePaint();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const homeBar = useKeyboardOpen() || aboveTabs ? 0 : insets.bottom;
  const ownRef = useRef<ScrollView>(null);
  const { contentRef, scrollTo, handlers } = useScroller(scrollRef ?? ownRef);
  useDocumentTitle(header.title);
  // The header answers the tap at once, and the rest is drawn after it without holding up another tap.
  const isFilled = useDeferredValue(true, false);

  const column = [styles.column, wide && styles.wide];
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: homeBar,
  };
  return (
    <KeyboardClear style={[ground.page, styles.contained]}>
      <ScrollContext value={scrollTo}>
        <View role="main" style={[styles.fill, safeArea]}>
          <View style={column}>
            <ScreenHeader {...header} />
          </View>
          {!isFilled ? null : scroll ? (
            <ScrollView
              ref={scrollRef ?? ownRef}
              {...handlers}
              scrollEventThrottle={100}
              keyboardShouldPersistTaps="handled"
              tabIndex={Platform.OS === 'web' ? 0 : undefined}
              contentContainerStyle={styles.grow}
            >
              <Stack ref={contentRef} collapsable={false} style={[column, styles.body, styles.scrolled]}>
                {children}
              </Stack>
            </ScrollView>
          ) : (
            <Stack grow style={[column, styles.body]}>
              {children}
            </Stack>
          )}
          {isFilled && footer ? (
            <View style={[styles.footer, edge.divider]}>
              <Stack gap="sm" style={[column, styles.footerContent]}>
                {footer}
              </Stack>
            </View>
          ) : null}
        </View>
      </ScrollContext>
    </KeyboardClear>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Keeps a browser from laying out the navigators again for a change inside the screen.
  contained: Platform.select<object>({
    web: { position: 'absolute', inset: 0, contain: 'strict' },
    default: {},
  }),
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  wide: { maxWidth: sizes.wideColumn },
  body: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  scrolled: { flexGrow: 1, paddingBottom: spacing.lg },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: { paddingHorizontal: spacing.md, paddingVertical: 12 },
});
