import { expect, test } from 'vitest';
import { row } from '../plans/testing/parts';
import { restSecondsBetween, secondsLeft, stepAfter, stepsOf, type Step } from './steps';
import { aSet } from './testing/samples';

const entries = [
  row({ id: 'a', sets: 2, restSeconds: 120 }),
  row({ id: 'b', sets: 2, restSeconds: null, supersetWithNext: true }),
  row({ id: 'c', sets: 3, restSeconds: null }),
];
const after = (done: string, counts = {}) =>
  stepsOf(
    entries,
    [...done].map((entryId) => aSet({ entryId })),
    counts,
  );
const nameOf = (step?: Step) => step && `${step.entry.id}${step.index + 1}`;

test('the exercises of a superset take turns', () => {
  expect(after('').map(nameOf)).toEqual(['a1', 'a2', 'b1', 'c1', 'b2', 'c2', 'c3']);
  expect(nameOf(stepAfter(after('aab'), 'b'))).toBe('c1');
  expect(nameOf(stepAfter(after('aabc'), 'c'))).toBe('b2');
});

test('an exercise that was passed over comes last', () => {
  expect(nameOf(stepAfter(after('bc'), 'c'))).toBe('b2');
  expect(nameOf(stepAfter(after('bcbcc'), 'c'))).toBe('a1');
  expect(stepAfter(after('bcbccaa'), 'a')).toBeUndefined();
});

test('sets can be added and dropped, and none that was logged is hidden', () => {
  expect(after('aaa', { a: 1, b: 3, c: 0 }).map(nameOf)).toEqual(['a1', 'a2', 'a3', 'b1', 'b2', 'b3']);
});

test('rest follows the coach, skips the middle of a superset, and ends with the workout', () => {
  const steps = after('');
  expect(steps.map((step, index) => restSecondsBetween(step, steps[index + 1]))).toEqual([
    120, 120, 0, 90, 0, 90, 0,
  ]);
});

test('a 90 s rest has 30 s left after the phone was locked for 60 s', () => {
  expect([60_000, 89_500, 200_000].map((now) => secondsLeft(90_000, now))).toEqual([30, 1, 0]);
});
