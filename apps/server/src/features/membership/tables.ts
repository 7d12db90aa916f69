import { PLAN_IDS, SOURCES, STATUSES } from '@coaching/core/membership/contract';
import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { ownedByUser } from '../account/tables';

/** Each account's sources merged into one row, which is all that a request has to read. */
export const memberships = pgTable('memberships', {
  userId: ownedByUser().primaryKey(),
  source: text({ enum: SOURCES }).notNull(),
  plan: text({ enum: PLAN_IDS }),
  status: text({ enum: STATUSES }).notNull(),
  expiresAt: instant().notNull(),
  autoRenew: boolean().notNull(),
});
