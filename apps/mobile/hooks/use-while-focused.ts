import { useSelector } from '@legendapp/state/react';
import { useIsFocused } from '@react-navigation/native';
import type { Cell } from '@/utils/cell';

/** Follows a value only on the front screen, so that a change does not also redraw the screens under it. */
export function useWhileFocused<Value>(source: () => Pick<Cell<Value>, 'get' | 'peek'>): Value {
  const isFocused = useIsFocused();
  return useSelector(() => (isFocused ? source().get() : source().peek()));
}
