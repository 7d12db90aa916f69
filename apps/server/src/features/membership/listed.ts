import { and, eq, lt } from 'drizzle-orm';
import type { Deps } from '../../deps';
import { ledgerEntries, subscriptions } from './tables';

/** An imported list shows no payments, but whoever was on it had made one. */
export async function wasListedBefore({ db }: Deps, userId: string, moment: Date): Promise<boolean> {
  const entries = await db
    .select({ at: ledgerEntries.at })
    .from(subscriptions)
    .innerJoin(ledgerEntries, eq(ledgerEntries.subscriptionId, subscriptions.id))
    .where(
      and(eq(subscriptions.userId, userId), eq(subscriptions.origin, 'import'), lt(ledgerEntries.at, moment)),
    )
    .limit(1);
  return entries.length > 0;
}
