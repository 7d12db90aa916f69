import type { PlanContent } from '../../plans/plan-input';
import type { SheetPlan } from './sheet-plan';

/** The sheet's plan with ids in place of names. */
export function linkedPlan(
  plan: SheetPlan,
  idOf: (name: string) => string,
  newId: () => string,
): PlanContent {
  const days = plan.days.map((day) => ({
    ...day,
    id: newId(),
    exercises: day.exercises.map(({ name, substitutes, ...exercise }) => ({
      ...exercise,
      id: newId(),
      contentId: idOf(name),
      // Two names may have been matched to one exercise.
      substituteIds: [...new Set(substitutes.map(idOf))].filter((id) => id !== idOf(name)),
    })),
  }));
  return { ...plan, days };
}

/** A stored plan with names in place of ids. */
export function namedPlan(plan: PlanContent, nameOf: (id: string) => string): SheetPlan {
  const { title, description, level, weeks } = plan;
  const days = plan.days.map((day) => ({
    ...day,
    exercises: day.exercises.map((exercise) => ({
      ...exercise,
      name: nameOf(exercise.contentId),
      substitutes: exercise.substituteIds.map(nameOf),
    })),
  }));
  days.sort((a, b) => Number(a.week) - Number(b.week) || a.day - b.day);
  return { title, description, level, weeks, days };
}
