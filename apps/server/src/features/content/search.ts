import { fold } from '@coaching/core/text/fold';

const wordsOf = (text: string): string[] => fold(text).split(' ').filter(Boolean);

/** Every run of three letters within a word. Indexed, they find a rare word without reading each title. */
export function trigramsOf(text: string): string[] {
  const runs = wordsOf(text).flatMap((word) => {
    const letters = [...word];
    return letters.slice(2).map((_, start) => letters.slice(start, start + 3).join(''));
  });
  return [...new Set(runs)];
}

export interface Search {
  patterns?: string[];
  trigrams?: string[];
}

/** Every word must be somewhere in the title, in any order. */
export function searchOf(typed: string | undefined): Search {
  if (!typed) return {};
  const patterns = wordsOf(typed).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const trigrams = trigramsOf(typed);
  return { patterns, trigrams: trigrams.length > 0 ? trigrams : undefined };
}
