import { createContext, useCallback, useContext, useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type HostInstance,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { spacing } from '@/constants/theme';

type Target = RefObject<HostInstance | null> | HostInstance | null;
type Scrollable = Pick<ScrollView, 'scrollTo'>;
type Scroller = {
  /** For the one view inside the scroll view, which positions are measured from. */
  contentRef: RefObject<View | null>;
  scrollTo: (view: HostInstance) => void;
  handlers: Pick<ScrollViewProps, 'onScroll' | 'onLayout'>;
};

/** Room for a field's label above it, or for its error below. */
const MARGIN = spacing.xxl;

export const ScrollContext = createContext<Scroller['scrollTo'] | null>(null);

/** Scrolls the enclosing screen or sheet to a view. */
export function useScrollIntoView(): (target: Target) => void {
  const scrollTo = useContext(ScrollContext);
  return useCallback(
    (target) => {
      const view = target && 'current' in target ? target.current : target;
      if (!view) return;
      if (Platform.OS === 'web') (view as unknown as HTMLElement).scrollIntoView({ block: 'center' });
      else scrollTo?.(view);
    },
    [scrollTo],
  );
}

/** Drives a scroll view: to a given view, and to the focused field when the keyboard takes its room. */
export function useScroller(scrollRef: RefObject<Scrollable | null>): Scroller {
  const contentRef = useRef<View>(null);
  const offset = useRef(0);

  const scrollTo = useCallback(
    (view: HostInstance) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_x, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - MARGIN) }),
      );
    },
    [scrollRef],
  );

  const revealFocusedField = (viewport: number) => {
    if (Platform.OS === 'web' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const y = Math.min(top, top + height + MARGIN - viewport);
      if (y > offset.current) scrollRef.current?.scrollTo({ y });
    });
  };

  const handlers: Scroller['handlers'] = {
    onScroll: ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => revealFocusedField(nativeEvent.layout.height),
  };
  return { contentRef, scrollTo, handlers };
}
