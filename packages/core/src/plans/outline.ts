import { EQUIPMENT, type Equipment } from '../content/traits';
import { daysOfWeek, type PlanDay } from './plan';
import type { PlanContent } from './plan-input';

type Schedule = Pick<PlanContent, 'weeks' | 'days'>;

export function weekNumbers(weeks: number): number[] {
  return Array.from({ length: weeks }, (_, index) => index + 1);
}

/** Repeating days drop out where every week has days of its own. */
function daysInUse({ weeks, days }: Schedule): PlanDay[] {
  return [...new Set(weekNumbers(weeks).flatMap((week) => daysOfWeek(days, week)))];
}

/** Workouts in the busiest week. A day without exercises is a rest day. */
export function daysPerWeek({ weeks, days }: Schedule): number {
  const workouts = (week: number) => daysOfWeek(days, week).filter((day) => day.exercises.length > 0);
  return Math.max(0, ...weekNumbers(weeks).map((week) => workouts(week).length));
}

/** What a member does who takes no substitute, in order of first use. */
export function mainExerciseIds(plan: Schedule): string[] {
  return [...new Set(daysInUse(plan).flatMap((day) => day.exercises.map((row) => row.contentId)))];
}

export function namedExerciseIds(days: PlanDay[]): string[] {
  const rows = days.flatMap((day) => day.exercises);
  return [...new Set(rows.flatMap((row) => [row.contentId, ...row.substituteIds]))];
}

/** `none` stands only alone: one barbell lift makes it a plan with equipment. */
export function equipmentOf(exercises: { equipment: Equipment[] }[]): Equipment[] {
  const used = new Set(exercises.flatMap((exercise) => exercise.equipment));
  const needed = EQUIPMENT.filter((item) => item !== 'none' && used.has(item));
  return needed.length === 0 && used.has('none') ? ['none'] : needed;
}

/** Only what the coach writes, with the days in order. */
export function contentOf({ title, description, level, weeks, days }: PlanContent): PlanContent {
  const ordered = [...days].sort((a, b) => (a.week ?? 0) - (b.week ?? 0) || a.day - b.day);
  return { title, description, level, weeks, days: ordered };
}
