import { LEVELS } from '@coaching/core/content/traits';
import type { SheetPlan } from '@coaching/core/imports/plans/sheet-plan';
import { TEMPLATE_PLAN } from '@coaching/core/imports/plans/template';
import { writePlan } from '@coaching/core/imports/plans/write-plan';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readPlanFile } from './read-files';
import { csv } from './testing/files';

/** Pieces that mean something to the import, to CSV or to Excel. */
const PIECES = [
  'Drep',
  'ťah',
  'Cvik',
  'Série',
  'Deň',
  'Týždeň 2',
  'Spolu',
  'Pondelok',
  'A1.',
  '3x8',
  '8-12',
  '8–12',
  '8.12',
  '4.0',
  '1',
  '10/noha',
  ...'=+-–@\'";,|#💪 ',
  'sep=;',
  '```',
];

const textOf = (pieces: string[]) =>
  fc
    .array(fc.constantFrom(...pieces), { maxLength: 4 })
    .map((parts) => parts.join('').replace(/ +/g, ' ').trim());
const line = textOf(PIECES);
const name = line.filter(Boolean);
const note = textOf([...PIECES, '\n']);

const exercise = fc.record({
  name,
  sets: fc.integer({ min: 1, max: 30 }),
  reps: line,
  restSeconds: fc.option(fc.oneof(fc.nat(6), fc.nat(1800))),
  note,
  supersetWithNext: fc.boolean(),
  substitutes: fc.array(name, { maxLength: 3 }),
});

const day = fc.record({
  week: fc.option(fc.integer({ min: 1, max: 4 })),
  day: fc.integer({ min: 1, max: 7 }),
  title: line,
  note,
  exercises: fc
    .array(exercise, { maxLength: 5 })
    .map((all) =>
      all.map((one, index) => ({ ...one, supersetWithNext: one.supersetWithNext && index < all.length - 1 })),
    ),
});

const plan = fc.record({
  title: name,
  description: note,
  level: fc.constantFrom(...LEVELS),
  weeks: fc.integer({ min: 4, max: 52 }),
  days: fc
    .uniqueArray(day, { selector: (one) => `${one.week} ${one.day}`, maxLength: 6 })
    .filter((days) => days.some(({ exercises }) => exercises.length > 0))
    .map((days) => days.sort((a, b) => Number(a.week) - Number(b.week) || a.day - b.day)),
});

const readBack = (written: SheetPlan) => readPlanFile(csv(writePlan(written)));

it('reads back any exported plan as the same plan', async () => {
  const sameAgain = fc.asyncProperty(plan, async (written) => {
    expect((await readBack(written)).plan).toEqual(written);
  });
  await fc.assert(sameAgain, { seed: 5, numRuns: 300 });
});

it('reads the template with nothing to report', async () => {
  expect(await readBack(TEMPLATE_PLAN)).toEqual({
    plan: TEMPLATE_PLAN,
    problems: [],
    ignoredColumns: [],
    ignoredSheets: [],
  });
});

it('writes nothing that Excel would run, or turn into a date', () => {
  const text = writePlan({ ...TEMPLATE_PLAN, title: '=1+1' });
  expect(text).toContain("'=1+1");
  expect(text).toContain(';8–12;');
});
