import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import type { CachedResource } from '@/services/offline/resources';
import { show } from '@/services/offline/shown';
import { afterPaint } from '@/utils/after-paint';

/** Fetches on mounting, on focus, on reconnecting and after a save. */
export function useFreshWhileShown(
  resource: Pick<CachedResource<unknown>, 'path' | 'load' | 'refresh' | 'hasCopy'>,
  active = true,
): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!active) return;
    // With something to show, the request waits until that is drawn.
    if (resource.hasCopy()) afterPaint(resource.load);
    else void resource.load();
    const stopListening = navigation?.addListener('focus', () => afterPaint(resource.load));
    const hide = show({ resource, isFocused: () => navigation?.isFocused() ?? true });
    return () => {
      stopListening?.();
      hide();
    };
  }, [resource, active, navigation]);
}
