import * as v from 'valibot';
import { listOf, requiredText } from '../../http/fields';
import { PLAN_LIMITS, planDayInput, planDetails, planExerciseInput } from '../../plans/plan-input';
import { fold } from '../../text/fold';

export const exerciseName = requiredText(PLAN_LIMITS.titleLength, 'Zadajte názov cviku.');

const sheetExercise = v.object({
  name: exerciseName,
  ...v.omit(planExerciseInput, ['id', 'contentId', 'substituteIds']).entries,
  substitutes: listOf(exerciseName, PLAN_LIMITS.substitutes),
});

const sheetDay = v.object({
  ...v.omit(planDayInput, ['id', 'exercises']).entries,
  exercises: listOf(sheetExercise, PLAN_LIMITS.exercisesPerDay),
});

/** A plan as a sheet holds it: exercises go by name, and nothing has an id. */
export const sheetPlanInput = v.object({
  ...planDetails.entries,
  days: listOf(sheetDay, (PLAN_LIMITS.weeks + 1) * PLAN_LIMITS.daysPerWeek),
});

export type SheetPlan = v.InferOutput<typeof sheetPlanInput>;
export type SheetDay = SheetPlan['days'][number];
export type SheetExercise = SheetDay['exercises'][number];

/** Every exercise and substitute once, as first spelled. */
export function namesIn(plan: SheetPlan): string[] {
  const names = new Map<string, string>();
  for (const exercise of plan.days.flatMap((day) => day.exercises)) {
    for (const name of [exercise.name, ...exercise.substitutes]) {
      if (!names.has(fold(name))) names.set(fold(name), name);
    }
  }
  return [...names.values()];
}
