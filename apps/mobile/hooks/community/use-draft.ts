import { useState } from 'react';
import { kept } from '@/services/offline/kept';

/** What is typed in a thread, kept on the device until it is sent. The field never waits for the storage. */
export function useDraft(threadId: string): [string, (text: string) => void] {
  const stored = kept(`chat-draft/${threadId}`, '');
  const [text, setText] = useState(stored.get);
  return [
    text,
    (typed) => {
      setText(typed);
      stored.set(typed).catch(() => undefined);
    },
  ];
}
