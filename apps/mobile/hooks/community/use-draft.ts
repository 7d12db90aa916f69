import { kept } from '@/services/offline/kept';
import { useKept } from '../use-kept';

/** What is typed in a thread, kept on the device until it is sent. */
export function useDraft(threadId: string): [string, (text: string) => void] {
  const stored = kept(`chat-draft/${threadId}`, '');
  return [useKept(stored), stored.jot];
}
