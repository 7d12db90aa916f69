import { useSelector } from '@legendapp/state/react';
import { catchUp, type CatchUpState } from '@/services/training/catch-up';
import { logStore, type Logbook } from '@/services/training/logbook';
import { useFreshWhileShown } from '../use-fresh-while-shown';
import { useWhileFocused } from '../use-while-focused';

export function useLogbook(): Logbook {
  const { peek, onChange } = logStore().book;
  return useWhileFocused(peek, onChange);
}

/** For a screen that should also show what was done on other phones. */
export function useCatchUp(): CatchUpState & { refresh(): Promise<void> } {
  const resource = catchUp();
  useFreshWhileShown(resource);
  return { ...useSelector(resource.state.get), refresh: resource.refresh };
}
