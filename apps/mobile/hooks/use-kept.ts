import { useSelector } from '@legendapp/state/react';
import type { Kept } from '@/services/offline/kept';

export function useKept<Value>(value: Kept<Value>): Value {
  return useSelector(value.get);
}
