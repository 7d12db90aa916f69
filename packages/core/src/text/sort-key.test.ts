import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sortKey } from './sort-key';

const order = (a: string, b: string) => Number(sortKey(a) > sortKey(b)) - Number(sortKey(a) < sortKey(b));

test.each([
  [['cvik', 'Činka', 'hrudník', 'Chrbát', 'izometria']],
  [['Drep', 'Drep s činkou', 'Drepy']],
  [['Deň 2', 'Deň 10', 'Deň A']],
  [['tlak', 'Ťukanie', 'zhyb', 'žabák']],
])('sorts %j', (sorted) => {
  expect(sorted.toReversed().sort(order)).toEqual(sorted);
});

test('agrees with the Unicode collation for Slovak', () => {
  const slovak = new Intl.Collator('sk', { sensitivity: 'base', numeric: true });
  const word = fc.string({ unit: fc.constantFrom(...'aáäbcčČdďeéhiíkľlĺňoóôŕsšŠťuúýzž129'), maxLength: 6 });
  fc.assert(
    fc.property(word, word, (a, b) => order(a, b) === slovak.compare(a, b)),
    { seed: 1, numRuns: 3000 },
  );
});

test('reads a letter and its accent alike, joined or apart', () => {
  expect(sortKey('činka'.normalize('NFD'))).toBe(sortKey('činka'));
});
