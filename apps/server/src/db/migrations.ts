import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { MIGRATIONS_DIR } from '../paths';
import { rowsOf, type Db } from './database';

const JOURNAL = 'meta/_journal.json';

/** A schema's version is the time stamp of its newest migration. */
export async function schemaVersion(db: Db): Promise<number> {
  const [row] = await rowsOf<{ version: string }>(
    db,
    sql`select max(created_at)::text as version from drizzle.__drizzle_migrations`,
  );
  return Number(row?.version);
}

/** Copies into `folder` the migrations that lead to a version. False when this release does not know it. */
export async function copyMigrationsUpTo(version: number, folder: string): Promise<boolean> {
  const journal = JSON.parse(await readFile(join(MIGRATIONS_DIR, JOURNAL), 'utf8')) as {
    entries: { when: number }[];
  };
  const entries = journal.entries.filter(({ when }) => when <= version);
  await cp(MIGRATIONS_DIR, folder, { recursive: true });
  await writeFile(join(folder, JOURNAL), JSON.stringify({ ...journal, entries }));
  return entries.at(-1)?.when === version;
}
