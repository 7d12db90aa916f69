import type { PlanId, Status } from '@coaching/core/membership/contract';
import { statementsOf, termsOf } from '@coaching/core/membership/ledger';
import type { Deps } from '../../deps';
import { provedAccounts } from './holders';
import {
  addressKeyOf,
  afterAll,
  inLedger,
  openBook,
  openBooks,
  post,
  type Book,
  type Posting,
} from './ledger';

const BATCH_SIZE = 500;

export interface MemberRow {
  /** Trimmed and in lower case. */
  email: string;
  status: Status;
  expiresAt: Date | string;
  plan?: PlanId | null;
}

export interface ImportCounts {
  /** Addresses that no list had named before. */
  added: number;
  extended: number;
  unchanged: number;
}

/** An unpaid row ranks below every paid one, whatever its date. */
function paidUntil({ status, expiresAt }: Pick<MemberRow, 'status' | 'expiresAt'>): number {
  return status === 'expired' ? -Infinity : +new Date(expiresAt);
}

/** Compared with every earlier list, so that an old file cannot revive what an admin or the website has ended. */
function isNews({ entries }: Book, row: MemberRow): boolean {
  return statementsOf(entries).every((statement) => paidUntil(row) > paidUntil(statement));
}

async function importBatch(tx: Deps, rows: MemberRow[]): Promise<Posting[]> {
  const addressKeys = rows.map(({ email }) => addressKeyOf(tx, email));
  const books = await openBooks(tx, 'import', addressKeys);
  const accounts = await provedAccounts(
    tx,
    rows.map(({ email }) => email),
  );
  const postings = rows.flatMap((row, index): Posting[] => {
    const book = books[index] as Book;
    if (!isNews(book, row)) return [];
    const terms = {
      plan: row.plan ?? null,
      status: row.status,
      expiresAt: new Date(row.expiresAt),
      autoRenew: false,
    };
    const holder = { userId: accounts.get(row.email) ?? null, addressKey: addressKeys[index] as string };
    return [
      { book, holder, entry: { kind: 'stated', at: afterAll(book, tx.now()), ...terms, payment: null } },
    ];
  });
  await post(tx, postings);
  return postings;
}

/**
 * Only ever lengthens access, so an import that stopped half way is finished by running it again. Each batch commits
 * by itself, which lets purchases through meanwhile. `onProgress` counts distinct addresses.
 */
export async function importMembers(
  deps: Deps,
  rows: MemberRow[],
  onProgress?: (done: number, total: number) => unknown,
): Promise<ImportCounts> {
  const best = new Map<string, MemberRow>();
  for (const row of rows) {
    const rival = best.get(row.email);
    if (!rival || paidUntil(row) > paidUntil(rival)) best.set(row.email, row);
  }
  const members = [...best.values()];
  const counts = { added: 0, extended: 0 };
  for (let start = 0; start < members.length; start += BATCH_SIZE) {
    const batch = members.slice(start, start + BATCH_SIZE);
    for (const { book } of await inLedger(deps, (tx) => importBatch(tx, batch))) {
      counts[book.entries.length === 0 ? 'added' : 'extended'] += 1;
    }
    await onProgress?.(start + batch.length, members.length);
  }
  return { ...counts, unchanged: members.length - counts.added - counts.extended };
}

/** Once the website itself has spoken about an address, an earlier list no longer counts for it. */
export async function replaceImport(tx: Deps, addressKey: string, spokenAt: Date): Promise<void> {
  const book = await openBook(tx, 'import', addressKey);
  const listedAt = statementsOf(book.entries).at(-1)?.at;
  // Websites often stamp events in whole seconds, so the second of the import counts as after it.
  if (!listedAt || !termsOf(book.entries) || +spokenAt < +listedAt - listedAt.getUTCMilliseconds()) return;
  await post(tx, [{ book, entry: { kind: 'replaced', at: afterAll(book, tx.now()) } }]);
}
