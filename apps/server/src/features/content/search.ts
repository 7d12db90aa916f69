import { fold } from '@coaching/core/text/fold';

const SHORTEST = 3;
const LONGEST = 6;

const wordsOf = (text: string): string[][] =>
  fold(text)
    .split(' ')
    .filter(Boolean)
    .map((word) => [...word]);

/**
 * Every run of three to six letters within a word. Indexed, they find a rare word without reading each title.
 * A searched word is then one key, so the planner knows how common it is; from several trigrams it would not.
 */
export function fragmentsOf(title: string): string[] {
  const fragments = new Set<string>();
  for (const letters of wordsOf(title)) {
    for (let length = SHORTEST; length <= LONGEST; length++) {
      for (let start = 0; start + length <= letters.length; start++)
        fragments.add(letters.slice(start, start + length).join(''));
    }
  }
  return [...fragments];
}

export interface Search {
  fragments?: string[];
  /** For words that are too short or too long for a fragment to decide. */
  patterns?: string[];
}

const unlessEmpty = (list: string[]): string[] | undefined => (list.length > 0 ? list : undefined);

/** Every word must be somewhere in the title, in any order. */
export function searchOf(typed: string | undefined): Search {
  if (!typed) return {};
  const words = wordsOf(typed);
  const fragments = words
    .filter(({ length }) => length >= SHORTEST)
    .map((letters) => letters.slice(0, LONGEST).join(''));
  const patterns = words
    .filter(({ length }) => length < SHORTEST || length > LONGEST)
    .map((letters) => `%${letters.join('').replace(/[\\%_]/g, '\\$&')}%`);
  return { fragments: unlessEmpty(fragments), patterns: unlessEmpty(patterns) };
}
