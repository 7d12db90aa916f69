import { termsOf, type Entry, type Origin } from '@coaching/core/membership/ledger';
import { eq, inArray } from 'drizzle-orm';
import { takeLock } from '../../db/locks';
import { incoming } from '../../db/upsert';
import { inTransaction, type Deps } from '../../deps';
import { columnsOf, entryOf } from './entry-rows';
import { refreshMemberships } from './merged';
import { ledgerEntries, subscriptions, type Subscription } from './tables';

const NO_TERMS = { plan: null, status: null, expiresAt: null, autoRenew: null };

export type Holder = Pick<Subscription, 'userId' | 'addressKey'>;

/** A subscription with everything that was said about it. */
export interface Book extends Holder {
  id: string;
  origin: Origin;
  entries: Entry[];
}

export interface Posting {
  book: Book;
  entry: Entry;
  /** Who holds the subscription from now on, if that changes. */
  holder?: Holder;
  byAdmin?: { adminId: string; reason: string };
}

/**
 * Writers take turns across all processes. A write touches addresses, accounts and subscriptions in no fixed order,
 * and is short and rare, so one lock is both safer and cheaper than many. Readers never wait for it.
 */
export function inLedger<Result>(deps: Deps, work: (tx: Deps) => Promise<Result>): Promise<Result> {
  return inTransaction(deps, async (tx) => {
    await takeLock(tx.db, 'ledger');
    return work(tx);
  });
}

export function addressKeyOf(deps: Deps, email: string): string {
  return deps.sign('member-address', email);
}

/** One book for each reference, in their order; an unknown subscription gets an empty one. */
export async function openBooks({ db }: Deps, origin: Origin, references: string[]): Promise<Book[]> {
  const books = new Map<string, Book>();
  for (const id of references.map((reference) => `${origin}:${reference}`)) {
    books.set(id, { id, origin, userId: null, addressKey: null, entries: [] });
  }
  const rows = await db
    .select({ userId: subscriptions.userId, addressKey: subscriptions.addressKey, entry: ledgerEntries })
    .from(subscriptions)
    .innerJoin(ledgerEntries, eq(ledgerEntries.subscriptionId, subscriptions.id))
    .where(inArray(subscriptions.id, [...books.keys()]));
  for (const { entry, ...holder } of rows) {
    Object.assign(books.get(entry.subscriptionId) as Book, holder).entries.push(entryOf(entry));
  }
  return [...books.values()];
}

export async function openBook(deps: Deps, origin: Origin, reference: string): Promise<Book> {
  return (await openBooks(deps, origin, [reference]))[0] as Book;
}

/** A time for an entry of our own that puts it after all the others, whatever the clocks say. */
export function afterAll({ entries }: Book, now: Date): Date {
  return new Date(entries.reduce((latest, { at }) => Math.max(latest, +at + 1), +now));
}

/** Stores at most one entry for each book, and brings the holders' access up to date. Call it in `inLedger`. */
export async function post(tx: Deps, postings: Posting[]): Promise<void> {
  if (postings.length === 0) return;
  const settled = postings.map(({ book: { entries, ...subscription }, entry, holder }) => ({
    ...subscription,
    ...holder,
    ...(termsOf([...entries, entry]) ?? NO_TERMS),
  }));
  const set = incoming(subscriptions, ['userId', 'addressKey', 'plan', 'status', 'expiresAt', 'autoRenew']);
  await tx.db.insert(subscriptions).values(settled).onConflictDoUpdate({ target: subscriptions.id, set });

  const rows = postings.map(({ book, entry, byAdmin }) => {
    const fingerprint = tx.sign('ledger-entry', JSON.stringify([book.id, entry])).slice(0, 22);
    return { subscriptionId: book.id, fingerprint, ...columnsOf(entry), ...byAdmin };
  });
  await tx.db.insert(ledgerEntries).values(rows).onConflictDoNothing();
  await refreshMemberships(tx, holdersOf(postings));
}

/** The accounts that hold these subscriptions now, or did until now. */
export function holdersOf(postings: Posting[]): string[] {
  const userIds = postings.flatMap(({ book, holder }) => [book.userId, holder?.userId]);
  return [...new Set(userIds.filter((userId) => typeof userId === 'string'))];
}
