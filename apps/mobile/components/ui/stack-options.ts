import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

/** iOS 26 goes back on a swipe from anywhere, which would take over a drag along a video's timeline. */
export const STACK_OPTIONS = {
  headerShown: false,
  fullScreenGestureEnabled: false,
} satisfies ComponentProps<typeof Stack>['screenOptions'];
