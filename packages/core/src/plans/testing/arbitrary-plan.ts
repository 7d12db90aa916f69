import fc from 'fast-check';
import { DAY_NUMBERS } from '../edit-days';
import { weekNumbers } from '../outline';
import type { PlanDay, PlanExercise } from '../plan';
import type { PlanContent } from '../plan-input';

let made = 0;

export const newId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

export const CONTENT_IDS = Array.from({ length: 8 }, newId);

export function row(change: Partial<PlanExercise> = {}): PlanExercise {
  const prescription = { sets: 3, reps: '10', restSeconds: 60, note: '', supersetWithNext: false };
  return { id: newId(), contentId: CONTENT_IDS[0]!, substituteIds: [], ...prescription, ...change };
}

export function day(week: number | null, number: number, change: Partial<PlanDay> = {}): PlanDay {
  return { id: newId(), week, day: number, title: '', note: '', exercises: [row()], ...change };
}

export const anyRows = fc
  .array(fc.record({ contentId: fc.constantFrom(...CONTENT_IDS), supersetWithNext: fc.boolean() }), {
    maxLength: 6,
  })
  .map((rows) =>
    rows.map((each, index) =>
      row({ ...each, supersetWithNext: each.supersetWithNext && index < rows.length - 1 }),
    ),
  );

const anyWeek = (week: number | null) =>
  fc
    .subarray(DAY_NUMBERS)
    .chain((numbers) =>
      fc.tuple(...numbers.map((number) => anyRows.map((exercises) => day(week, number, { exercises })))),
    );

export const anyPlan = fc.integer({ min: 1, max: 4 }).chain((weeks) =>
  fc
    .subarray([null, ...weekNumbers(weeks)])
    .chain((filled) => fc.tuple(...filled.map(anyWeek)))
    .map((days): PlanContent => ({
      title: 'Plán',
      description: '',
      level: 'beginner',
      weeks,
      days: days.flat(),
    })),
);
