import type { StoreEvent } from '@coaching/core/membership/events';
import { PURCHASE_OUTCOMES } from '@coaching/core/membership/local-store-contract';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../../db/columns';
import { ownedByUser, users } from '../../account/tables';

/** One row. These tables stay empty outside the demo. */
export const localStoreKeys = pgTable('local_store_keys', {
  only: boolean().primaryKey().default(true),
  privateKey: text().notNull(),
});

export const localStoreOrders = pgTable(
  'local_store_orders',
  {
    id: randomId(),
    /** Stands for the store account on the phone, which outlives the app's accounts. */
    customerId: uuid().notNull(),
    accountId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Periods are counted in months from here. */
    startedAt: instant().notNull(),
    monthsPaid: integer().notNull(),
    renewsAt: instant(),
    /** Oldest first, with the account left blank until an event is signed. */
    events: jsonb().$type<StoreEvent[]>().notNull(),
  },
  (table) => [index().on(table.customerId), index().on(table.accountId), index().on(table.renewsAt)],
);

export const localStoreOutcomes = pgTable('local_store_outcomes', {
  accountId: ownedByUser().primaryKey(),
  nextPurchase: text({ enum: PURCHASE_OUTCOMES }).notNull(),
});

export type Order = typeof localStoreOrders.$inferSelect;
