import { sql } from 'drizzle-orm';
import type { Db } from './database';

/** Every advisory lock, in one place so that no two share a number. */
export const LOCKS = { migrations: 7_461_001, ledger: 7_461_002, admins: 7_461_003 } as const;

/** Waits for the lock, and holds it until the transaction ends. */
export async function takeLock(tx: Db, name: keyof typeof LOCKS): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${LOCKS[name]})`);
}
