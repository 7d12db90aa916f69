import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** One row: what kind of installation this database belongs to, and the secret that its keys come from. */
export const installation = pgTable('installation', {
  id: integer().primaryKey().default(1),
  demo: boolean().notNull(),
  secret: text().notNull(),
});
