import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { referralsApi } from '@coaching/core/referrals/contract';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../log';
import { MIGRATIONS_DIR } from '../paths';
import { readSettings } from '../settings';
import { startServer } from '../testing/server';
import { emptyStorage } from '../testing/shared-server';
import { copyMigrationsUpTo } from './migrations';
import { openDatabase } from './open';

const journal = JSON.parse(await readFile(join(MIGRATIONS_DIR, 'meta/_journal.json'), 'utf8'));

/** Fills a database that has only the migrations up to `tag`, and starts today's server on it. */
async function upgradedFrom(tag, statements) {
  const storage = await emptyStorage();
  const env = { ...storage, DATA_DIR: join(storage.DATA_DIR, 'old') };
  const migrations = join(storage.DATA_DIR, 'migrations');
  await copyMigrationsUpTo(journal.entries.find((entry) => entry.tag === tag).when, migrations);
  const settings = readSettings(env);
  const database = await openDatabase(settings, createLog(settings), migrations);
  for (const statement of statements) await database.db.execute(statement);
  await database.close();

  const server = await startServer({ env });
  onTestFinished(() => server.close());
  return server;
}

test('a payout that was due before totals were stored is still due', async () => {
  const server = await upgradedFrom('0000_initial', [
    sql`insert into users (email, display_name, created_at)
        values ('owed@example.com', 'A', now()), ('paid@example.com', 'B', now())`,
    sql`insert into partners (user_id, full_name, iban, country, code, status, signups, created_at)
        select id, display_name, 'SK', 'SK', display_name, 'approved', 1, now() from users`,
    sql`insert into subscriptions (id, origin) select id, 'web' from users`,
    sql`insert into payments (subscription_id, reference, amount_cents, currency, paid_at, period_end, refunded)
        select id, '1', 14900, 'EUR', now() - interval '40 days', now(), false from subscriptions`,
    sql`insert into commissions (partner_user_id, payment_id, amount_cents, earned_at)
        select subscription_id::uuid, id, 2980, paid_at from payments`,
    sql`insert into payouts (id, partner_user_id, amount_cents, paid_at, reference)
        select id, id, 2980, now(), '1' from users where email = 'paid@example.com'`,
  ]);
  const { items } = await (await server.admin()).call(referralsApi.partners, { query: { group: 'due' } });
  expect(items).toMatchObject([{ email: 'owed@example.com', balanceCents: 2980 }]);
});
