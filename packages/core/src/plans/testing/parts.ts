import type { PlanDay, PlanExercise } from '../plan';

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
