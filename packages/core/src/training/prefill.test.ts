import { expect, test } from 'vitest';
import { prefill, suggestWeight } from './prefill';
import { parseReps } from './reps';
import { aSet } from './testing/samples';

const sets = (...pairs: [number | null, number][]) =>
  pairs.map(([weightKg, reps]) => aSet({ weightKg, reps }));
const offered = (reps: string, lastTime = sets(), today = sets()) =>
  prefill({ target: parseReps(reps), lastTime, today });

test('a first attempt starts at the foot of the range', () => {
  expect(offered('8-12')).toEqual({ weightKg: null, reps: 8, seconds: null });
  expect(offered('45 s')).toEqual({ weightKg: null, reps: null, seconds: 45 });
});

test('each set repeats its counterpart from last time', () => {
  const lastTime = sets([50, 12], [60, 10]);
  expect(offered('8-12', lastTime)).toMatchObject({ weightKg: 50, reps: 12 });
  expect(offered('8-12', lastTime, sets([50, 12]))).toMatchObject({ weightKg: 60, reps: 10 });
  expect(offered('8-12', lastTime, sets([50, 12], [60, 10]))).toMatchObject({ weightKg: 60, reps: 10 });
});

test('a weight changed today carries over to the next set', () => {
  expect(offered('8-12', sets([60, 12], [60, 12]), sets([62.5, 9]))).toMatchObject({
    weightKg: 62.5,
    reps: 9,
  });
});

test('the repetitions follow a changed range, and are free for max', () => {
  expect(offered('3-5', sets([60, 10])).reps).toBe(5);
  expect(offered('15', sets([60, 10])).reps).toBe(15);
  expect(offered('max', sets([null, 17])).reps).toBe(17);
});

const suggested = (
  lastTime: ReturnType<typeof sets>,
  reps = '8-12',
  equipment = 'barbell' as 'barbell' | 'dumbbell',
) => suggestWeight(lastTime, { target: parseReps(reps), sets: 3, equipment: [equipment] })?.weightKg;

test('suggests the next weight when every set reached the top of its range', () => {
  expect(suggested(sets([60, 12], [60, 13]))).toBe(62.5);
  expect(suggested(sets([6, 12], [6, 12]), '8-12', 'dumbbell')).toBe(7);
});

test('suggests nothing after a short set, a single set or bodyweight, or when more repetitions are due', () => {
  expect(suggested(sets([60, 12], [60, 11]))).toBeUndefined();
  expect(suggested(sets([60, 12]))).toBeUndefined();
  expect(suggested(sets([null, 12], [null, 12]))).toBeUndefined();
  expect(suggested(sets([60, 12], [60, 12]), '15-20')).toBeUndefined();
  expect(suggested([])).toBeUndefined();
});
