import { randomUUID } from 'node:crypto';
import { accountApi } from '@coaching/core/account/contract';
import { memberAdminApi } from '@coaching/core/membership/admin-contract';
import { expect, test } from 'vitest';
import { sharedServer } from '../../testing/shared-server';
import { importMembers } from './imported';
import { isLetIn, membershipOf, proveAddress, registerUnproved } from './testing/accounts';
import { inDays, paid, sendFromWeb, SOURCE_SETTINGS, subscriptionOf } from './testing/sources';

const server = await sharedServer({ env: SOURCE_SETTINGS });
const admin = await server.admin();

const newAddress = () => `${randomUUID()}@example.com`;
const grant = (body: { email: string; days: number; accountId?: string }, id = randomUUID()) =>
  admin.call(memberAdminApi.grant, { params: { id }, body: { ...body, reason: 'Výhra v súťaži' } });
const sourcesOf = async (email: string) =>
  (await admin.call(memberAdminApi.file, { query: { email } })).subscriptions;
const end = (id: string) => admin.attempt(memberAdminApi.end, { params: { id }, body: { reason: 'Omyl' } });

test('a member is found by any part of her name or address, without case or diacritics', async () => {
  const { id } = await server.member({ displayName: 'Žofia Ľuptáková', email: 'zl_100@example.org' });
  const found = async (q: string) => (await admin.call(memberAdminApi.find, { query: { q } })).items;
  for (const q of ['zofia', 'ĽUPTÁK', ' ZL_100@ '])
    expect(await found(q)).toMatchObject([{ id, membership: { status: 'active' } }]);
  expect(await found('%')).toEqual([]);
});

test('granted days follow the running time, end at midnight, and count once when retried', async () => {
  server.clock.stopAt('2027-03-20T12:00:00Z');
  const [user, id] = [await server.member({ paidDays: 5 }), randomUUID()];
  await Promise.all([grant({ email: user.email, days: 3 }, id), grant({ email: user.email, days: 3 }, id)]);
  expect(await membershipOf(user)).toMatchObject({ source: 'grant', expiresAt: '2027-03-28T22:00:00.000Z' });
});

test('a grant to an address waits for the mailed link, and one to a chosen account does not', async () => {
  const [waiting, chosen] = [
    await registerUnproved(server, newAddress()),
    await registerUnproved(server, newAddress()),
  ];
  await grant({ email: waiting.email, days: 7 });
  await grant({ email: chosen.email, accountId: chosen.id, days: 7 });
  expect([await isLetIn(waiting), await isLetIn(chosen)]).toEqual([false, true]);
  expect(await sourcesOf(waiting.email)).toMatchObject([{ awaitsProof: true }]);
  expect(await isLetIn(await proveAddress(server, waiting.email))).toBe(true);
});

test('an admin ends a grant and an import, which the same list does not revive, but not a paid subscription', async () => {
  const user = await server.signUp();
  const list = () =>
    importMembers(server.deps, [{ email: user.email, status: 'active', expiresAt: inDays(30) }]);
  await list();
  await grant({ email: user.email, days: 7 });
  for (const { id } of await sourcesOf(user.email)) {
    expect(await isLetIn(user)).toBe(true);
    expect((await end(id)).status).toBe(200);
  }
  await list();
  expect(await isLetIn(user)).toBe(false);

  const [paying] = await sourcesOf((await server.member()).email);
  expect([(await end(paying!.id)).status, (await end('grant:none')).status]).toEqual([409, 404]);
});

test('the timeline tells every step, newest first, also for an address with no account', async () => {
  const email = newAddress();
  const web = subscriptionOf({ email });
  await sendFromWeb(server, web.updated({ payment: paid('p1') }, inDays(-2)), web.refunded('p1', inDays(-1)));
  await grant({ email, days: 7 });
  const first = await admin.call(memberAdminApi.timeline, { query: { email, limit: 2 } });
  const rest = await admin.call(memberAdminApi.timeline, { query: { email, cursor: first.nextCursor! } });
  expect([...first.items, ...rest.items]).toMatchObject([
    { origin: 'grant', reason: 'Výhra v súťaži', adminName: admin.displayName },
    { kind: 'refunded', amountCents: 1990 },
    { kind: 'stated', amountCents: 1990, expiresAt: inDays(30) },
  ]);
});

const setRole = (by: typeof admin, id: string, role: string, held: boolean) =>
  by.attempt(memberAdminApi.setRole, { params: { id, role }, body: { held } });

test('a role goes only to a proved address', async () => {
  const [user, unproved] = [await server.signUp(), await registerUnproved(server, newAddress())];
  await setRole(admin, user.id, 'lawyer', true);
  expect((await user.call(accountApi.me)).roles).toEqual(['member', 'lawyer']);
  expect((await setRole(admin, unproved.id, 'lawyer', true)).status).toBe(409);
});

test('the last admin stays, even when all of them step down at once', async () => {
  expect((await setRole(admin, admin.id, 'admin', false)).body.message).toContain('Posledného správcu');
  const admins = [admin, await server.admin(), await server.admin(), await server.admin()];
  const replies = await Promise.all(admins.map((each) => setRole(each, each.id, 'admin', false)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409]);
});
