import { plansApi, type CoachPlan } from '@coaching/core/plans/contract';
import { weekNumbers } from '@coaching/core/plans/outline';
import type { PlanInput } from '@coaching/core/plans/plan-input';
import { day, row } from '@coaching/core/plans/testing/parts';
import { randomUUID } from 'node:crypto';
import type { Client } from '../../../testing/client';
import { makeExercise } from '../../content/testing/builders';

export { day, row };

/** Unless said otherwise: published, two weeks long, with days 1 and 3 repeating and one new exercise in each. */
export async function makePlan(coach: Client, fields: Partial<PlanInput> = {}) {
  const dayWith = async (number: number, title: string) =>
    day(null, number, { exercises: [row({ contentId: (await makeExercise(coach, { title })).id })] });
  const days = fields.days ?? [await dayWith(1, 'Drep'), await dayWith(3, 'Kľuk')];
  const body = { title: 'Silový základ', weeks: 2, status: 'published' as const, ...fields, days };
  return coach.call(plansApi.save, { params: { id: randomUUID() }, body });
}

export function editPlan(coach: Client, plan: CoachPlan, change: Partial<PlanInput>) {
  return coach.call(plansApi.save, { params: { id: plan.id }, body: { ...plan, ...change } });
}

/** Every week has four days of its own, with eight exercises each. */
export async function makeLongPlan(coach: Client, weeks: number) {
  const exercises = await Promise.all(
    weekNumbers(8).map((number) => makeExercise(coach, { title: `Cvik ${number}` })),
  );
  const days = weekNumbers(weeks).flatMap((week) =>
    [1, 2, 4, 5].map((number) =>
      day(week, number, { exercises: exercises.map(({ id }) => row({ contentId: id })) }),
    ),
  );
  return makePlan(coach, { weeks, days });
}
