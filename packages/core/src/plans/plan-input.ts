import * as v from 'valibot';
import { LEVELS } from '../content/traits';
import { anyText, id, listOf, requiredText, typedNumber } from '../http/fields';
import { formatNumber } from '../text/numbers';

export const PLAN_LIMITS = {
  weeks: 52,
  daysPerWeek: 7,
  exercisesPerDay: 40,
  /** Rows in the whole plan. A repeating day counts once. */
  exercises: 5000,
  sets: 30,
  restSeconds: 1800,
  substitutes: 5,
  titleLength: 120,
  descriptionLength: 4000,
  repsLength: 60,
  noteLength: 1000,
} as const;

export const PLAN_STATUSES = ['draft', 'published'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

/** The field under which publishing is refused for exercises that are still drafts. */
export const DRAFT_EXERCISES = 'draftExercises';

const note = v.optional(anyText(PLAN_LIMITS.noteLength), '');
const week = typedNumber({ min: 1, max: PLAN_LIMITS.weeks });
const restSeconds = typedNumber({
  min: 0,
  max: PLAN_LIMITS.restSeconds,
  message: `Zadajte prestávku v sekundách, od 0 do ${formatNumber(PLAN_LIMITS.restSeconds)}.`,
});

function areDistinct(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}

export const planExerciseInput = v.object({
  id,
  contentId: id,
  sets: typedNumber({
    min: 1,
    max: PLAN_LIMITS.sets,
    message: `Zadajte počet sérií od 1 do ${PLAN_LIMITS.sets}.`,
  }),
  reps: v.optional(anyText(PLAN_LIMITS.repsLength), ''),
  restSeconds: v.optional(v.nullable(restSeconds), null),
  note,
  supersetWithNext: v.optional(v.boolean(), false),
  substituteIds: v.optional(
    listOf(id, PLAN_LIMITS.substitutes, `Cvik môže mať najviac ${PLAN_LIMITS.substitutes} náhrad.`),
    [],
  ),
});

export const planDayInput = v.object({
  id,
  week: v.optional(v.nullable(week), null),
  day: typedNumber({ min: 1, max: PLAN_LIMITS.daysPerWeek }),
  title: v.optional(anyText(PLAN_LIMITS.titleLength), ''),
  note,
  exercises: v.pipe(
    listOf(
      planExerciseInput,
      PLAN_LIMITS.exercisesPerDay,
      `Deň môže mať najviac ${PLAN_LIMITS.exercisesPerDay} cvikov.`,
    ),
    v.check(
      (rows) => areDistinct(rows.map((row) => row.id)),
      'Dva cviky jedného dňa majú rovnaký identifikátor.',
    ),
  ),
});

const planDays = v.pipe(
  listOf(planDayInput, (PLAN_LIMITS.weeks + 1) * PLAN_LIMITS.daysPerWeek),
  v.check(
    (days) => days.reduce((sum, day) => sum + day.exercises.length, 0) <= PLAN_LIMITS.exercises,
    `Plán môže mať spolu najviac ${formatNumber(PLAN_LIMITS.exercises)} cvikov.`,
  ),
  v.check(
    (days) => areDistinct(days.map((day) => `${day.week} ${day.day}`)),
    'V jednom týždni je ten istý deň dvakrát.',
  ),
  v.check(
    (days) => areDistinct(days.map((day) => `${day.week} ${day.id}`)),
    'Dva dni jedného týždňa majú rovnaký identifikátor.',
  ),
);

export const planDetails = v.object({
  title: requiredText(PLAN_LIMITS.titleLength, 'Zadajte názov plánu.'),
  description: v.optional(anyText(PLAN_LIMITS.descriptionLength), ''),
  level: v.optional(v.picklist(LEVELS), 'beginner'),
  weeks: week,
});

export const planInput = v.pipe(
  v.object({
    ...planDetails.entries,
    days: planDays,
    status: v.optional(v.picklist(PLAN_STATUSES), 'draft'),
    /** The version that the editor started from: 0 for a new plan. */
    version: v.optional(typedNumber({ min: 0, max: 2_000_000_000 }), 0),
  }),
  v.forward(
    v.check(
      (plan) => plan.days.every((day) => (day.week ?? 1) <= plan.weeks),
      'Niektorý deň patrí do týždňa, ktorý je až za koncom plánu.',
    ),
    ['weeks'],
  ),
);

export type PlanInput = v.InferOutput<typeof planInput>;

/** All that the coach writes. */
export type PlanContent = Omit<PlanInput, 'status' | 'version'>;
