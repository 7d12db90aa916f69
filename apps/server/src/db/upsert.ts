import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/** The `set` of an upsert of many rows: each named column takes the value of the row that was being inserted. */
export function incoming<Table extends PgTable>(
  _table: Table,
  columns: readonly (keyof Table['$inferSelect'] & string)[],
): Record<string, SQL> {
  return Object.fromEntries(
    columns.map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
  );
}
