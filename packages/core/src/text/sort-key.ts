import { fold } from './fold';

/** Letters with a place of their own. Other accents (á, ď, ľ…) sort with the plain letter. */
const ALPHABET = 'a ä b c č d e f g h ch i j k l m n o ô p q r s š t u v w x y z ž'.split(' ');
const PLACES = new Map(ALPHABET.map((letter, index) => [letter, String(20 + index)]));
const GAP = '10';
const NUMBER = '11';
const OTHER_LETTER = '99';

function codeOf(piece: string): string {
  if (/^\d/.test(piece)) {
    const digits = piece.replace(/^0+/, '');
    return NUMBER + String(digits.length).padStart(3, '0') + digits;
  }
  return PLACES.get(piece) ?? PLACES.get(fold(piece)) ?? OTHER_LETTER;
}

/**
 * A key that sorts as Slovak does (cvik, činka, hrudník, chrbát), with numbers by value.
 * It is all digits, so every database collation orders it alike.
 */
export function sortKey(text: string): string {
  const words =
    text
      .normalize('NFC')
      .toLowerCase()
      .match(/[\p{L}\d]+/gu) ?? [];
  return words.map((word) => (word.match(/\d+|ch|./gu) ?? []).map(codeOf).join('')).join(GAP);
}
