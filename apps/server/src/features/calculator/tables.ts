import { GOALS, SEXES, type Activity } from '@coaching/core/calculator/inputs';
import { date, doublePrecision, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { ownedByUser } from '../account/tables';

export const calcResults = pgTable(
  'calc_results',
  {
    userId: ownedByUser(),
    id: uuid().notNull(),
    createdAt: instant().notNull(),
    /** The day of `createdAt` in Bratislava. */
    day: date().notNull(),
    sex: text({ enum: SEXES }).notNull(),
    age: integer().notNull(),
    heightCm: doublePrecision().notNull(),
    weightKg: doublePrecision().notNull(),
    activity: doublePrecision().$type<Activity>().notNull(),
    goal: text({ enum: GOALS }).notNull(),
    bmr: integer().notNull(),
    tdee: integer().notNull(),
    targetKcal: integer().notNull(),
    proteinG: integer().notNull(),
    fatG: integer().notNull(),
    carbsG: integer().notNull(),
  },
  (table) => [
    primaryKey({ name: 'calc_results_pk', columns: [table.userId, table.id] }),
    index().on(table.userId, table.day, table.createdAt, table.id),
  ],
);

export type ResultRow = typeof calcResults.$inferSelect;
