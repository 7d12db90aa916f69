import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../db/database';

/** Asked of the database, so that a new table is backed up without anyone remembering to add it. */
export function listTables(db: Db): Promise<{ name: string; columns: string }[]> {
  return rowsOf(
    db,
    sql`select relname as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
        from pg_class join pg_attribute on attrelid = pg_class.oid
        where relnamespace = 'public'::regnamespace and relkind = 'r'
          and attnum > 0 and not attisdropped and attgenerated = ''
        group by relname order by relname`,
  );
}

/** Tables refer to each other in circles, so no order of loading satisfies every key on the way. */
export async function withoutForeignKeys(tx: Db, work: () => Promise<void>): Promise<void> {
  const keys = await rowsOf<{ drop: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const key of keys) await tx.execute(sql.raw(key.drop));
  await work();
  for (const key of keys) await tx.execute(sql.raw(key.add));
}

export function readSequences(db: Db): Promise<{ name: string; value: string }[]> {
  return rowsOf(
    db,
    sql`select sequencename as name, last_value::text as value from pg_sequences
        where schemaname = 'public' and last_value is not null`,
  );
}
