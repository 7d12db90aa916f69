import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { cell } from '@/utils/cell';

export const online = cell(true);

// Reachability would have the phone ping a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => online.set(isConnected !== false));

/** Calls when the network comes back or the app returns to the foreground. Gives the way to stop. */
export function onWake(listener: () => void): () => void {
  const stopNetwork = online.onChange((isOnline) => isOnline && listener());
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopNetwork();
    foreground?.remove();
  };
}
