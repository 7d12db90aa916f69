import { LEVELS } from '@coaching/core/content/traits';
import type { PlanFigures } from '@coaching/core/plans/contract';
import type { PlanDay } from '@coaching/core/plans/plan';
import { PLAN_STATUSES } from '@coaching/core/plans/plan-input';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';

export const trainingPlans = pgTable(
  'training_plans',
  {
    id: uuid().primaryKey(),
    title: text().notNull(),
    description: text().notNull(),
    level: text({ enum: LEVELS }).notNull(),
    weeks: integer().notNull(),
    /** One document, because a plan is always read and saved whole. */
    days: jsonb().$type<PlanDay[]>().notNull(),
    /** This and the next are worked out from `days`, so that a list need not read them. */
    daysPerWeek: integer().notNull(),
    /** The exercises in order of first use, without the substitutes. */
    contentIds: uuid().array().notNull(),
    /** A removed plan keeps its row, so that a workout sent late still finds its plan. */
    status: text({ enum: [...PLAN_STATUSES, 'removed'] }).notNull(),
    version: integer().notNull(),
    /** When it was first published. */
    publishedAt: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.status, table.publishedAt, table.id), index().on(table.updatedAt, table.id)],
);

/** The coach's figures of the plans that too many members follow to count them on each request. */
export const planFigures = pgTable('plan_figures', {
  planId: uuid()
    .primaryKey()
    .references(() => trainingPlans.id),
  figures: jsonb().$type<PlanFigures>().notNull(),
  countedAt: instant().notNull(),
});

export type PlanRow = typeof trainingPlans.$inferSelect;
