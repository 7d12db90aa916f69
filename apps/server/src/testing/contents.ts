import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { listTables } from '../backup/catalogue';
import { rowsOf } from '../db/database';
import type { Deps } from '../deps';
import { filesDir } from '../features/uploads/disk';

/** Every row of every table as JSON text, sorted. */
export async function allRows({ db }: Deps) {
  const tables: Record<string, string[]> = {};
  await db.transaction(async (tx) => {
    await tx.execute(sql`set local timezone = 'UTC'`);
    for (const { name } of await listTables(tx)) {
      const rows = await rowsOf<{ line: string }>(
        tx,
        sql`select to_jsonb(t.*)::text as line from ${sql.identifier(name)} t`,
      );
      tables[name] = rows.map(({ line }) => line).sort();
    }
  });
  return tables;
}

/** Every stored file's hash, by the file's name. */
export async function allFiles(deps: Deps) {
  const dir = filesDir(deps);
  const entries = existsSync(dir) ? await readdir(dir, { recursive: true, withFileTypes: true }) : [];
  const hashes: Record<string, string> = {};
  for (const { name, parentPath } of entries.filter((entry) => entry.isFile())) {
    hashes[name] = createHash('sha1')
      .update(await readFile(join(parentPath, name)))
      .digest('hex');
  }
  return hashes;
}
