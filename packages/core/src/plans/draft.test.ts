import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstProblem, readsTheSame } from './draft';
import { anyPlan } from './testing/arbitrary-plan';
import { day, row } from './testing/parts';

test('a problem is traced to its day', () => {
  const wordy = day(2, 1, { exercises: [row({ note: 'a'.repeat(1001) })] });
  const plan = {
    title: 'Plán',
    description: '',
    level: 'beginner' as const,
    weeks: 2,
    days: [day(null, 1), wordy],
  };
  expect(firstProblem(plan)).toEqual({ day: wordy, message: expect.stringContaining('najviac') });
  expect(firstProblem({ ...plan, title: '' })).toEqual({ day: undefined, message: 'Zadajte názov plánu.' });
  expect(firstProblem({ ...plan, days: [] })).toBeUndefined();
});

test('stray spaces and the order of storing make no difference, but any word does', () => {
  fc.assert(
    fc.property(anyPlan, (plan) => {
      expect(readsTheSame(plan, { ...plan, title: ` ${plan.title} `, days: [...plan.days].reverse() })).toBe(
        true,
      );
      expect(readsTheSame(plan, { ...plan, description: 'Nový opis' })).toBe(false);
    }),
    { seed: 5 },
  );
});
