import fc from 'fast-check';
import { DAY_NUMBERS } from '../edit-days';
import { weekNumbers } from '../outline';
import type { PlanContent } from '../plan-input';
import { CONTENT_IDS, day, row } from './parts';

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
