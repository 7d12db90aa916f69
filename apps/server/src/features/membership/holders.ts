import { givesAccess } from '@coaching/core/membership/access';
import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { Deps } from '../../deps';
import { users } from '../account/tables';
import { storedTerms } from './entry-rows';
import { addressKeyOf, inLedger } from './ledger';
import { refreshMemberships } from './merged';
import { closedAccounts, ledgerEntries, subscriptions } from './tables';
import { paymentsChanged } from './topics';

interface Account {
  userId: string;
  email: string;
}

/** Account ids by address. An account whose address is not proved gets nothing that was said of that address. */
export async function provedAccounts({ db }: Deps, emails: string[]): Promise<Map<string, string>> {
  const proved = await db
    .select({ email: users.email, id: users.id })
    .from(users)
    .where(and(inArray(users.email, emails), isNotNull(users.emailProvedAt)));
  return new Map(proved.map(({ email, id }) => [email, id]));
}

export async function holderOfAddress(
  deps: Deps,
  email: string,
): Promise<{ userId: string | null; addressKey: string }> {
  return {
    userId: (await provedAccounts(deps, [email])).get(email) ?? null,
    addressKey: addressKeyOf(deps, email),
  };
}

export function joinSubscriptions(deps: Deps, { userId, email }: Account): Promise<void> {
  return inLedger(deps, async (tx) => {
    const isWaiting = and(
      eq(subscriptions.addressKey, addressKeyOf(tx, email)),
      isNull(subscriptions.userId),
    );
    const joined = await tx.db
      .update(subscriptions)
      .set({ userId })
      .where(isWaiting)
      .returning({ id: subscriptions.id });
    if (joined.length === 0) return;
    await refreshMemberships(tx, [userId]);
    await tx.hooks.run(tx, paymentsChanged, { userId });
  });
}

const accountKeyOf = (deps: Deps, userId: string): string => deps.sign('closed-account', userId);

export async function wasClosed(deps: Deps, userId: string): Promise<boolean> {
  return (
    (await deps.db.$count(closedAccounts, eq(closedAccounts.accountKey, accountKeyOf(deps, userId)))) > 0
  );
}

/**
 * Running time waits under the address's keyed hash. What the website and the store said of ended time stays with
 * no holder at all, since forgetting a refund would let the old receipt buy access again.
 */
export function releaseSubscriptions(deps: Deps, { userId, email }: Account): Promise<void> {
  return inLedger(deps, async (tx) => {
    const { db } = tx;
    const isHeld = eq(subscriptions.userId, userId);
    const held = await db.select().from(subscriptions).where(isHeld);
    const ended = held.filter((subscription) => !givesAccess(storedTerms(subscription), tx.now()));
    const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
    const isEnded = inArray(subscriptions.id, idsOf(ended));

    await db
      .update(ledgerEntries)
      .set({ reason: null })
      .where(inArray(ledgerEntries.subscriptionId, idsOf(held)));
    await db.delete(subscriptions).where(and(isEnded, inArray(subscriptions.origin, ['import', 'grant'])));
    await db.update(subscriptions).set({ userId: null, addressKey: null }).where(isEnded);
    await db
      .update(subscriptions)
      .set({ userId: null, addressKey: addressKeyOf(tx, email) })
      .where(isHeld);
    await db
      .insert(closedAccounts)
      .values({ accountKey: accountKeyOf(tx, userId) })
      .onConflictDoNothing();
  });
}
