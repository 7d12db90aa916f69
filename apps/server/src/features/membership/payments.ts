import type { Page, PageQuery } from '@coaching/core/http/paging';
import type { Source } from '@coaching/core/membership/contract';
import { refundsOf, statementsOf, type Entry } from '@coaching/core/membership/ledger';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { paged } from '../../db/paged';
import type { Params } from '../../db/prepared';
import type { Deps } from '../../deps';
import { columnsOf } from './entry-rows';
import { payments, subscriptions } from './tables';

/** `id` never changes, whichever account the payment belongs to. */
export type StoredPayment = typeof payments.$inferSelect & { source: Source };

/** Restates the payment that the last entry names. Later statements may repeat it, so the first one dates it. */
export async function settlePayment({ db }: Deps, subscriptionId: string, entries: Entry[]): Promise<void> {
  const reference = columnsOf(entries.at(-1) as Entry).paymentId;
  const bought = statementsOf(entries).find(({ payment }) => payment && payment.id === reference);
  if (!bought?.payment) return;
  const { id, ...amount } = bought.payment;
  const set = {
    ...amount,
    plan: bought.plan,
    paidAt: bought.at,
    periodEnd: bought.expiresAt,
    refunded: refundsOf(entries).has(id),
  };
  await db
    .insert(payments)
    .values({ subscriptionId, reference: id, ...set })
    .onConflictDoUpdate({ target: [payments.subscriptionId, payments.reference], set });
}

const selectPayments = (db: Db) =>
  db
    .select({ ...getTableColumns(payments), source: sql<Source>`${subscriptions.origin}` })
    .from(payments)
    .innerJoin(subscriptions, eq(subscriptions.id, payments.subscriptionId));

/** All of a user's payments, oldest first. */
export function listPayments({ db }: Deps, userId: string): Promise<StoredPayment[]> {
  return selectPayments(db)
    .where(eq(subscriptions.userId, userId))
    .orderBy(payments.paidAt, payments.periodEnd, payments.id);
}

const paymentPages = paged({
  order: 'desc',
  by: [payments.paidAt, payments.id],
  select: (db, { userId }: Params<{ userId: string }>, after) =>
    selectPayments(db)
      .where(and(eq(subscriptions.userId, userId), after))
      .$dynamic(),
  key: (row) => [row.paidAt, row.id],
});

export function pagePayments({ db }: Deps, userId: string, page: PageQuery): Promise<Page<StoredPayment>> {
  return paymentPages(db, page, { userId });
}
