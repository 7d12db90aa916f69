import { useSyncExternalStore } from 'react';
import { palettes, type Colors, type Scheme } from '@/constants/theme';
import { scheme$ } from '@/services/theme';

const subscribe = (notify: () => void) => scheme$.onChange(notify);
const read = () => scheme$.peek();

export function useScheme(): Scheme {
  return useSyncExternalStore(subscribe, read);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}
