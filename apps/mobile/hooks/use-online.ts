import { useSelector } from '@legendapp/state/react';
import { online } from '@/services/connection';

export function useOnline(): boolean {
  return useSelector(online.get);
}
