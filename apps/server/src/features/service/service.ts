import { sql } from 'drizzle-orm';
import type { Deps } from '../../deps';

export async function pingDatabase({ db }: Deps): Promise<{ ready: true }> {
  await db.execute(sql`select 1`);
  return { ready: true };
}
