import { randomUUID } from 'node:crypto';
import { accountApi } from '@coaching/core/account/contract';
import { membershipApi } from '@coaching/core/membership/contract';
import { localStoreApi } from '@coaching/core/membership/local-store-contract';
import { DAY } from '@coaching/core/time/calendar';
import { expect, test } from 'vitest';
import { sharedServer } from '../../../testing/shared-server';
import { isLetIn, membershipOf } from '../testing/accounts';
import { buyPlan, pressInStore } from '../testing/local-store';
import { renewDueOrders } from './orders';

const server = await sharedServer();

test('the page can cancel, resume, renew, fail a renewal, refund and change the plan', async () => {
  server.clock.stopAt('2027-01-31T09:00:00Z');
  const user = await server.signUp();
  await buyPlan(user);
  const steps: [string, object][] = [
    ['cancel', { status: 'active', expiresAt: '2027-02-28T09:00:00.000Z', autoRenew: false }],
    ['resume', { autoRenew: true }],
    ['failRenewal', { status: 'grace', expiresAt: '2027-03-07T09:00:00.000Z' }],
    ['renew', { status: 'active', expiresAt: '2027-03-31T08:00:00.000Z' }],
    ['refund', { status: 'active', expiresAt: '2027-02-28T09:00:00.000Z', autoRenew: false }],
    ['renew', { expiresAt: '2027-02-28T09:00:00.000Z' }],
    ['reverseRefund', { expiresAt: '2027-03-31T08:00:00.000Z' }],
    ['diamond12m', { plan: 'diamond12m', expiresAt: '2028-01-31T09:00:00.000Z' }],
    ['expire', { status: 'expired' }],
  ];
  for (const [action, expected] of steps) {
    await pressInStore(server, user, { action });
    expect(await membershipOf(user), action).toMatchObject(expected);
  }
  const { items } = await user.call(membershipApi.payments);
  expect(items.map(({ amountCents }) => amountCents)).toEqual([16_990, 1990, 1990]);
});

test('a subscription renews by itself before its end, and a cancelled one runs out', async () => {
  const [staying, leaving] = [await server.signUp(), await server.signUp()];
  for (const user of [staying, leaving]) await buyPlan(user);
  await pressInStore(server, leaving, { action: 'cancel' });
  const end = Date.parse((await membershipOf(leaving))!.expiresAt);
  server.clock.stopAt(end - 60_000);
  await Promise.all([renewDueOrders(server.deps), renewDueOrders(server.deps)]);
  expect(await isLetIn(leaving)).toBe(true);
  server.clock.stopAt(end);
  expect([await isLetIn(staying), await isLetIn(leaving)]).toEqual([true, false]);
  expect((await staying.call(membershipApi.payments)).items).toHaveLength(2);
});

test.each(['cancelled', 'unavailable'])(
  'a purchase that is %s charges nothing, and the next one works',
  async (outcome) => {
    const user = await server.signUp();
    await pressInStore(server, user, { outcome });
    expect([await buyPlan(user), await membershipOf(user)]).toEqual([outcome, null]);
    expect([await buyPlan(user), await isLetIn(user)]).toEqual(['success', true]);
  },
);

test('paying gives nothing until the receipt is handed in, and paying twice charges once', async () => {
  const user = await server.signUp();
  await user.call(localStoreApi.purchase, { body: { planId: 'gold1m', customerId: randomUUID() } });
  expect(await isLetIn(user)).toBe(false);
  await Promise.all([buyPlan(user), buyPlan(user, 'diamond12m')]);
  expect((await user.call(membershipApi.payments)).items).toMatchObject([{ plan: 'gold1m' }]);
});

test('Restore under another account does not move the purchase until the first is deleted', async () => {
  const [first, second, customerId] = [await server.signUp(), await server.signUp(), randomUUID()];
  await buyPlan(first, 'gold1m', customerId);
  async function restore() {
    const { receipts } = await second.call(localStoreApi.restore, { body: { customerId } });
    return (await second.attempt(membershipApi.sendReceipt, { body: { receipt: receipts[0] } })).status;
  }
  expect([await restore(), await isLetIn(first)]).toEqual([403, true]);
  await first.call(accountApi.close);
  expect([await restore(), await isLetIn(second)]).toEqual([200, true]);
});

test('the page opens only by its own link, and only for a day', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const { path } = await user.call(localStoreApi.management);
  const statusOf = async (address: string) => (await fetch(server.url + address)).status;
  expect([await statusOf(path), await statusOf(path.replace(user.id, other.id))]).toEqual([200, 403]);
  server.clock.advance(DAY);
  expect(await statusOf(path)).toBe(403);
});
