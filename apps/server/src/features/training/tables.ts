import { LOG_STATUSES, type LoggedSet } from '@coaching/core/training/contract';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { ownedByUser } from '../account/tables';

// Neither table references a plan: history outlives it.

/** One row for each plan that a user has started, with the number of the latest run through it. */
export const planRuns = pgTable(
  'plan_runs',
  {
    userId: ownedByUser(),
    planId: uuid().notNull(),
    run: integer().notNull(),
    following: boolean().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ name: 'plan_runs_pk', columns: [table.userId, table.planId] }),
    index().on(table.planId),
  ],
);

/** One row for each day of a run. A day is behind the member when its status is `done` or `skipped`. */
export const workoutLogs = pgTable(
  'workout_logs',
  {
    userId: ownedByUser(),
    id: uuid().notNull(),
    planId: uuid().notNull(),
    run: integer().notNull(),
    week: integer().notNull(),
    day: integer().notNull(),
    dayId: uuid().notNull(),
    planTitle: text().notNull(),
    dayTitle: text().notNull(),
    status: text({ enum: LOG_STATUSES }).notNull(),
    doneAt: instant().notNull(),
    changedAt: instant().notNull(),
    sets: jsonb().$type<LoggedSet[]>().notNull(),
    /** The server's own time of the last change, which other devices catch up by. */
    savedAt: instant().notNull(),
    /** Lets a merge notice that another one got there first. */
    revision: integer().notNull(),
  },
  (table) => [
    primaryKey({ name: 'workout_logs_pk', columns: [table.userId, table.id] }),
    uniqueIndex('workout_logs_slot').on(table.planId, table.userId, table.run, table.week, table.dayId),
    index().on(table.userId, table.doneAt, table.id),
    index().on(table.userId, table.savedAt, table.id),
  ],
);
