import { expect, test } from 'vitest';
import { parseReps } from './reps';

test.each([
  ['8', 'reps', 8, 8, false],
  ['8-12', 'reps', 8, 12, false],
  [' 8 – 12 ', 'reps', 8, 12, false],
  ['8 až 12 opakovaní', 'reps', 8, 12, false],
  ['10x', 'reps', 10, 10, false],
  ['8+', 'reps', 8, null, false],
  ['10/noha', 'reps', 10, 10, true],
  ['8-10 na každú stranu', 'reps', 8, 10, true],
  ['12 each leg', 'reps', 12, 12, true],
  ['45 s', 'seconds', 45, 45, false],
  ['30-45 sekúnd', 'seconds', 30, 45, false],
  ['30s/strana', 'seconds', 30, 30, true],
  ['1,5 min', 'seconds', 90, 90, false],
  ['2-3 min.', 'seconds', 120, 180, false],
  ['1:30', 'seconds', 90, 90, false],
  ['max', 'reps', null, null, false],
  ['MAX/ruka', 'reps', null, null, true],
  ['400 m', 'reps', null, null, false],
  ['8.12', 'reps', null, null, false],
  ['podľa pocitu', 'reps', null, null, false],
  ['', 'reps', null, null, false],
])('reads %j', (text, unit, low, high, perSide) => {
  expect(parseReps(text)).toEqual({ unit, low, high, perSide });
});

test('a pyramid gives each set its own step, and an added set the last one', () => {
  expect([0, 1, 2, 3].map((set) => parseReps('12, 10, 8', set).high)).toEqual([12, 10, 8, 8]);
});
