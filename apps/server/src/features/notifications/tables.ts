import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';
import { ownedByUser } from '../account/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: randomId(),
    userId: ownedByUser(),
    text: text().notNull(),
    path: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id)],
);
