import { and, eq, lte, sql } from 'drizzle-orm';
import type { Deps } from '../../../deps';
import { uploads, type Upload } from '../tables';

/**
 * A conversion can take an hour, so a job queue's fixed time limit would leave a killed one waiting as long.
 * Instead its process renews a short lease, and any process takes the video up once that runs out.
 */
export const LEASE = 30_000;

export const leaseEnd = (deps: Deps): Date => new Date(deps.now().getTime() + LEASE);

export async function takeDueVideo(deps: Deps, state: Upload['state']): Promise<Upload | undefined> {
  const { db } = deps;
  const due = db
    .select({ id: uploads.id })
    .from(uploads)
    .where(and(eq(uploads.state, state), lte(uploads.workDueAt, deps.now())))
    .orderBy(uploads.workDueAt)
    .limit(1)
    .for('no key update', { skipLocked: true });
  const taken = { workDueAt: leaseEnd(deps), attempts: sql`${uploads.attempts} + 1` };
  return (await db.update(uploads).set(taken).where(eq(uploads.id, due)).returning())[0];
}

/** False once the video is gone, or another process has taken it over. */
export async function updateHeld(
  { db }: Deps,
  { id, attempts, state }: Upload,
  changes: Partial<Upload>,
): Promise<boolean> {
  const isHeld = and(eq(uploads.id, id), eq(uploads.attempts, attempts), eq(uploads.state, state));
  return (await db.update(uploads).set(changes).where(isHeld).returning({ id: uploads.id })).length > 0;
}

export async function stillExists({ db }: Deps, { id }: Upload): Promise<boolean> {
  return (await db.$count(uploads, eq(uploads.id, id))) > 0;
}
