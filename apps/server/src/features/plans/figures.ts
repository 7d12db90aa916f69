import type { PlanFigures } from '@coaching/core/plans/contract';
import { workoutsOf } from '@coaching/core/plans/outline';
import { dayOf, mondayOf, startOfDay } from '@coaching/core/time/calendar';
import { sql } from 'drizzle-orm';
import type { Deps } from '../../deps';
import { planRuns as runs, workoutLogs as logs } from '../training/tables';
import type { PlanRow } from './tables';

export const NO_FIGURES: PlanFigures = { started: 0, trainedThisWeek: 0, finished: 0 };

/**
 * A member has finished when, in any one of her runs, no workout of the plan as it is now is left.
 * The search goes from the last workout back, so that it mostly ends at the first look.
 */
const HAS_FINISHED = sql`cardinality(plan.weeks) > 0 and exists (
  select from generate_series(1, ${runs.run}) as taken(run)
  where not exists (
    select from unnest(plan.weeks, plan."dayIds") as workout(week, day_id)
    where (
      select ${logs.status} <> 'open' from ${logs}
      where (${logs.planId}, ${logs.userId}, ${logs.run}, ${logs.week}, ${logs.dayId})
        = (${runs.planId}, ${runs.userId}, taken.run, workout.week, workout.day_id)
    ) is not true
  )
)`;

/** One query for all the plans. One that nobody has started is left out. */
export async function figuresOf(
  deps: Deps,
  plans: Pick<PlanRow, 'id' | 'weeks' | 'days'>[],
): Promise<Map<string, PlanFigures>> {
  const monday = startOfDay(mondayOf(dayOf(deps.now())));
  const hasTrained = sql`(
    select true from ${logs}
    where ${logs.userId} = ${runs.userId} and ${logs.doneAt} >= ${monday.toISOString()}
      and ${logs.planId} = ${runs.planId} and ${logs.status} = 'done'
    limit 1
  )`;
  const schedules = plans.map((plan) => {
    const workouts = workoutsOf(plan).reverse();
    return {
      id: plan.id,
      weeks: workouts.map(({ week }) => week),
      dayIds: workouts.map(({ day }) => day.id),
    };
  });

  const rows = await deps.db
    .select({
      planId: runs.planId,
      started: sql<number>`count(*)::int`,
      trainedThisWeek: sql<number>`count(*) filter (where ${hasTrained})::int`,
      finished: sql<number>`count(*) filter (where ${HAS_FINISHED})::int`,
    })
    .from(runs)
    .innerJoin(
      sql`json_to_recordset(${JSON.stringify(schedules)}::text::json) as plan(id uuid, weeks int[], "dayIds" uuid[])`,
      sql`plan.id = ${runs.planId}`,
    )
    .groupBy(runs.planId);
  return new Map(rows.map(({ planId, ...figures }) => [planId, figures]));
}
