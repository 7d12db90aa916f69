/** `3x8`, `3 X 8`, `2–3×10`, `3xmax`, `3 série po 10`; up to where the reps begin. */
const SETS_TIMES =
  /(?<![\d.,])(\d\d?(?: ?[-–—] ?\d\d?)?) ?(?:[x×*х] ?|(?:s[ée]ri[aeí]|sets?) (?:po|of|x|×) )(?=\d|max|amrap|do zlyhania)/giu;
const REMARK = /\s*(?:@|\(|,\s(?=\D)|\s[-–—]\s(?=\D))/;

export interface Scheme {
  before: string;
  sets: string;
  /** The reps, and whatever follows them. */
  after: string;
}

export function countSchemes(text: string): number {
  return text.match(SETS_TIMES)?.length ?? 0;
}

export function findScheme(text: string): Scheme | null {
  const [found] = text.matchAll(SETS_TIMES);
  if (!found) return null;
  return {
    before: text.slice(0, found.index).replace(/[\s:,(–—-]{1,9}$/, ''),
    sets: found[1] ?? '',
    after: text.slice(found.index + found[0].length).replace(/^([^(]*)\)$/, '$1'),
  };
}

/** `8-12 @ 60 kg` and `10 (pomaly)` as the reps and the remark. */
export function splitRemark(after: string): { reps: string; remark: string } {
  const at = after.search(REMARK);
  if (at < 0) return { reps: after, remark: '' };
  const remark = after.slice(at).replace(/^[\s,–—-]+/, '');
  return { reps: after.slice(0, at), remark: remark.replace(/^\(([^()]*)\)$/, '$1') };
}
