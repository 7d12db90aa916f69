import type { PlanRun, WorkoutLog } from '@coaching/core/training/contract';
import type { Slot } from '@coaching/core/training/log';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { paged } from '../../db/paged';
import { prepared, type Params } from '../../db/prepared';
import { planRuns, workoutLogs as logs } from './tables';

type Owner = { userId: string };

export type LogRow = typeof logs.$inferSelect;

/** The log with this id, or else the one that the day already has. */
export const selectLog = prepared((db, given: Params<Owner & Slot & { id: string }>) => {
  const isOwn = eq(logs.userId, given.userId);
  const inSlot = and(
    eq(logs.planId, given.planId),
    eq(logs.run, given.run),
    eq(logs.week, given.week),
    eq(logs.dayId, given.dayId),
  );
  return db
    .select()
    .from(logs)
    .where(and(isOwn, eq(logs.id, given.id)))
    .unionAll(db.select().from(logs).where(and(isOwn, inSlot)))
    .limit(1);
});

/** False when another request has written this log since it was read at `revision` (0 if there was none). */
export async function writeLog(
  db: Db,
  log: WorkoutLog & Owner,
  revision: number,
  savedAt: Date,
): Promise<boolean> {
  const { status, sets, userId, id } = log;
  const change = {
    status,
    sets,
    savedAt,
    doneAt: new Date(log.doneAt),
    changedAt: new Date(log.changedAt),
    revision: revision + 1,
  };
  const write =
    revision === 0
      ? db
          .insert(logs)
          .values({ ...log, ...change })
          .onConflictDoNothing()
          .returning({ id: logs.id })
      : db
          .update(logs)
          .set(change)
          .where(and(eq(logs.userId, userId), eq(logs.id, id), eq(logs.revision, revision)))
          .returning({ id: logs.id });
  return (await write).length > 0;
}

export const pageOfFinished = paged({
  order: 'desc',
  by: [logs.doneAt, logs.id],
  select: (db, { userId }: Params<Owner>, after) =>
    db
      .select()
      .from(logs)
      .where(and(eq(logs.userId, userId), eq(logs.status, 'done'), after))
      .$dynamic(),
  key: (row) => [row.doneAt, row.id],
});

/** Newest first, so that a new phone has the recent workouts after one page. */
export const pageOfChanges = paged({
  order: 'desc',
  by: [logs.savedAt, logs.id],
  select: (db, { userId, since }: Params<Owner & { since: string | undefined }>, after) =>
    db
      .select()
      .from(logs)
      .where(and(eq(logs.userId, userId), since && gte(logs.savedAt, since), after))
      .$dynamic(),
  key: (row) => [row.savedAt, row.id],
});

export const pageOfRuns = paged({
  order: 'asc',
  by: [planRuns.planId],
  select: (db, { userId }: Params<Owner>, after) =>
    db
      .select()
      .from(planRuns)
      .where(and(eq(planRuns.userId, userId), after))
      .$dynamic(),
  key: (row) => [row.planId],
});

/** `mergeRuns`, done by the database so that two requests cannot overwrite each other. */
export async function upsertRun(db: Db, run: PlanRun & Owner): Promise<void> {
  const isLater = sql`(excluded.changed_at, excluded.following) > (${planRuns.changedAt}, ${planRuns.following})`;
  await db
    .insert(planRuns)
    .values({ ...run, changedAt: new Date(run.changedAt) })
    .onConflictDoUpdate({
      target: [planRuns.userId, planRuns.planId],
      set: {
        run: sql`greatest(excluded.run, ${planRuns.run})`,
        following: sql`case when ${isLater} then excluded.following else ${planRuns.following} end`,
        changedAt: sql`greatest(excluded.changed_at, ${planRuns.changedAt})`,
      },
    });
}
