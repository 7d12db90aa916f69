import fc from 'fast-check';
import { expect, test } from 'vitest';
import { supersetsOf } from '../training/steps';
import { addExercises, changeExercise, linkSuperset, moveExercise, removeExercise } from './edit-exercises';
import type { PlanExercise } from './plan';
import { PLAN_LIMITS } from './plan-input';
import { anyRows } from './testing/arbitrary-plan';
import { CONTENT_IDS, newId, row } from './testing/parts';

const SEEDED = { seed: 5 };

const rowsAndOne = fc
  .tuple(
    anyRows.filter((rows) => rows.length > 0),
    fc.nat(),
  )
  .map(([rows, choice]) => ({ rows, id: rows[choice % rows.length]!.id }));

const partners = (rows: PlanExercise[]) =>
  supersetsOf(rows)
    .map((group) => group.map(({ id }) => id).sort())
    .sort();

/** `a+b c` is a superset of a and b, then c alone. */
const read = (text: string) =>
  [...text.matchAll(/(\w)(\+?)/g)].map(([, id, link]) => row({ id, supersetWithNext: link === '+' }));
const show = (rows: PlanExercise[]) =>
  rows
    .map((each) => each.id + (each.supersetWithNext ? '+' : ' '))
    .join('')
    .trim();

test('moving a row keeps every row and every superset', () => {
  fc.assert(
    fc.property(rowsAndOne, fc.constantFrom(-1 as const, 1 as const), ({ rows, id }, step) => {
      expect(partners(moveExercise(rows, id, step))).toEqual(partners(rows));
    }),
    SEEDED,
  );
});

test.each([
  ['a b c', 'b', -1, 'b a c'],
  ['a b c', 'a', -1, 'a b c'],
  ['a b+c', 'a', 1, 'b+c a'],
  ['a b+c', 'b', -1, 'b+c a'],
  ['a b+c', 'b', 1, 'a c+b'],
  ['a b+c', 'c', 1, 'a b+c'],
] as const)('in "%s", %s moved by %i gives "%s"', (before, id, step, after) => {
  expect(show(moveExercise(read(before), id, step))).toBe(after);
});

test('removing a row never joins its neighbours into a new superset', () => {
  fc.assert(
    fc.property(rowsAndOne, ({ rows, id }) => {
      const rest = partners(rows).map((group) => group.filter((each) => each !== id));
      expect(partners(removeExercise(rows, id))).toEqual(rest.filter((group) => group.length > 0).sort());
    }),
    SEEDED,
  );
});

test('changing one row leaves the others as they were', () => {
  fc.assert(
    fc.property(rowsAndOne, ({ rows, id }) => {
      expect(changeExercise(rows, id, { sets: 7 })).toEqual(
        rows.map((each) => (each.id === id ? { ...each, sets: 7 } : each)),
      );
    }),
    SEEDED,
  );
});

test('the last row has nothing to be a superset with', () => {
  expect(show(changeExercise(read('a b'), 'b', { supersetWithNext: true }))).toBe('a b');
  expect(addExercises(read('a+'), [CONTENT_IDS[1]!], newId)[0]?.supersetWithNext).toBe(false);
});

test('a new superset has no rest between its exercises, and keeps the one after the round', () => {
  expect(linkSuperset(read('a b'), 'a', true)).toMatchObject([
    { supersetWithNext: true, restSeconds: null },
    { restSeconds: 60 },
  ]);
});

test('an exercise is no substitute for itself, and none is listed twice', () => {
  const [own, other] = CONTENT_IDS as [string, string];
  const [changed] = changeExercise([row({ id: 'a', contentId: own })], 'a', {
    substituteIds: [other, own, other],
  });
  expect(changed?.substituteIds).toEqual([other]);
});

test('a new row takes over the sets, reps and rest of the one above, but not its note', () => {
  const above = row({ sets: 5, reps: '5', restSeconds: 180, note: 'Pomaly' });
  expect(addExercises([above], [CONTENT_IDS[1]!], newId)[1]).toMatchObject({
    sets: 5,
    reps: '5',
    restSeconds: 180,
    note: '',
  });
});

test('a day takes no more rows than its limit', () => {
  expect(addExercises([], Array.from({ length: 99 }, newId), newId)).toHaveLength(
    PLAN_LIMITS.exercisesPerDay,
  );
});
