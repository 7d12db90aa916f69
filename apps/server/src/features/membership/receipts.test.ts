import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { accountApi } from '@coaching/core/account/contract';
import { membershipApi } from '@coaching/core/membership/contract';
import { localStoreApi } from '@coaching/core/membership/local-store-contract';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../settings';
import { startServer } from '../../testing/server';
import { sharedServer } from '../../testing/shared-server';
import { localStoreKey } from './local-store/signing';
import { isLetIn, membershipOf } from './testing/accounts';
import { inDays, paid, receiptFor, sendFromWeb, SOURCE_SETTINGS, subscriptionOf } from './testing/sources';

const server = await sharedServer({ mode: 'real', env: SOURCE_SETTINGS });
const { sendReceipt, storeEvent } = membershipApi;

async function buyer() {
  const user = await server.signUp();
  const store = subscriptionOf({ accountId: user.id });
  return { user, store, receipt: await receiptFor(store.updated({ payment: paid('p1') })) };
}

test('a receipt gives access until the date that the store signed, however often it is sent', async () => {
  const { user, receipt } = await buyer();
  for (let sent = 0; sent < 3; sent++) {
    const { membership } = await user.call(sendReceipt, {
      body: { ...receipt.body, expiresAt: inDays(999) } as never,
    });
    expect(membership).toMatchObject({ source: 'appstore', status: 'active', expiresAt: inDays(30) });
  }
  expect((await user.call(membershipApi.payments)).items).toHaveLength(1);
});

test('the store’s own events need no sign-in, and may come before the receipt', async () => {
  const { user, store, receipt } = await buyer();
  await server.visitor.call(storeEvent, await receiptFor(store.updated({ expiresAt: inDays(60) })));
  await user.call(sendReceipt, receipt);
  expect(await membershipOf(user)).toMatchObject({ expiresAt: inDays(60) });
});

test('a refunded purchase is not brought back by its old receipt, and the other source still counts', async () => {
  const { user, store, receipt } = await buyer();
  await server.visitor.call(storeEvent, await receiptFor(store.refunded('p1')));
  await user.call(sendReceipt, receipt);
  expect(await isLetIn(user)).toBe(false);
  await sendFromWeb(server, subscriptionOf({ email: user.email }).updated({ expiresAt: inDays(3) }));
  expect(await membershipOf(user)).toMatchObject({ source: 'web', expiresAt: inDays(3) });
});

test('a payment made while another source is active is honoured', async () => {
  const user = await server.member({ paidDays: 5 });
  await user.call(sendReceipt, await receiptFor(subscriptionOf({ accountId: user.id }).updated()));
  expect(await membershipOf(user)).toMatchObject({ source: 'appstore', expiresAt: inDays(30) });
});

test('a receipt is refused on a second account, before and after the first has sent it', async () => {
  const [{ user, store, receipt }, other] = [await buyer(), await server.signUp()];
  expect((await other.attempt(sendReceipt, receipt)).status).toBe(403);
  await user.call(sendReceipt, receipt);
  for (const attempt of [receipt, await receiptFor(store.updated({ accountId: other.id }))]) {
    expect((await other.attempt(sendReceipt, attempt)).body.message).toContain('patrí k inému účtu');
  }
  const ofNobody = await receiptFor(subscriptionOf({ accountId: randomUUID() }).updated());
  expect((await other.attempt(sendReceipt, ofNobody)).status).toBe(403);
  expect([await isLetIn(user), await isLetIn(other)]).toEqual([true, false]);
});

test('a deleted account’s receipt can be restored by one other account, which then gets the renewals', async () => {
  const { user, store, receipt } = await buyer();
  await user.call(sendReceipt, receipt);
  await user.call(accountApi.close);
  const heirs = [await server.signUp(), await server.signUp()];
  const replies = await Promise.all(heirs.map((heir) => heir.attempt(sendReceipt, receipt)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);

  await server.visitor.call(storeEvent, await receiptFor(store.updated({ expiresAt: inDays(60) })));
  const heir = heirs[replies.findIndex(({ status }) => status === 200)]!;
  expect(await membershipOf(heir)).toMatchObject({ expiresAt: inDays(60) });
});

test('deleting the account does not forget a refund', async () => {
  const [{ user, store, receipt }, next] = [await buyer(), await server.signUp()];
  await user.call(sendReceipt, receipt);
  await server.visitor.call(storeEvent, await receiptFor(store.refunded('p1')));
  await user.call(accountApi.close);
  await next.call(sendReceipt, receipt);
  expect(await isLetIn(next)).toBe(false);
});

test('a real server has no local store, and takes no made-up receipt', async () => {
  const { user, store, receipt } = await buyer();
  const [header, , signature] = receipt.body.receipt.split('.');
  const encode = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const longer = store.updated({ expiresAt: inDays(999) });
  const madeUp = [
    'receipt',
    JSON.stringify(longer),
    `${header}.${encode(longer)}.${signature}`,
    `${encode({ alg: 'none' })}.${encode(longer)}.`,
    (await receiptFor(longer, await localStoreKey(server.deps))).body.receipt,
  ];
  for (const endpoint of [sendReceipt, storeEvent]) {
    for (const text of madeUp)
      expect((await user.attempt(endpoint, { body: { receipt: text } })).status).toBe(400);
  }
  expect((await user.attempt(localStoreApi.purchase, { body: {} })).status).toBe(404);
  expect(await membershipOf(user)).toBeNull();
});

test('without the two settings, neither a receipt nor a website’s event is taken', async () => {
  const bare = await startServer({ mode: 'real' });
  onTestFinished(() => bare.close());
  const user = await bare.signUp();
  const { body } = await user.attempt(
    sendReceipt,
    await receiptFor(subscriptionOf({ accountId: user.id }).updated()),
  );
  expect(body.message).toContain('nemá nastavený obchod');
  await expect(sendFromWeb(bare, subscriptionOf({ email: user.email }).updated())).rejects.toThrow(
    'WEB_WEBHOOK_SECRET',
  );
});

test('a wrong secret or key stops the start, and a key written on one line does not', () => {
  const pem = (type: 'spki' | 'pkcs8', namedCurve: string) =>
    generateKeyPairSync('ec', { namedCurve })
      [type === 'spki' ? 'publicKey' : 'privateKey'].export({ type, format: 'pem' })
      .toString();
  for (const secret of ['tajné heslo', 'whsec_YWJj']) {
    expect(() => readSettings({ WEB_WEBHOOK_SECRET: secret })).toThrow('WEB_WEBHOOK_SECRET');
  }
  for (const key of ['kľúč', pem('spki', 'P-384'), pem('pkcs8', 'P-256')]) {
    expect(() => readSettings({ STORE_PUBLIC_KEY: key })).toThrow('STORE_PUBLIC_KEY');
  }
  const key = pem('spki', 'P-256');
  expect(readSettings({ STORE_PUBLIC_KEY: key.replaceAll('\n', '\\n') }).STORE_PUBLIC_KEY).toBe(key);
});
