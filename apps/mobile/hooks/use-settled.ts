import { useEffect, useState } from 'react';

const PAUSE = 200;

/** The text once the typing has paused, so that a search asks once for a word. An emptied field counts at once. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text ? PAUSE : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}
