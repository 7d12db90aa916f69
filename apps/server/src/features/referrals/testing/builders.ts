import { randomUUID } from 'node:crypto';
import { accountApi } from '@coaching/core/account/contract';
import { referralsApi } from '@coaching/core/referrals/contract';
import { DAY } from '@coaching/core/time/calendar';
import { createClient } from '../../../testing/client';
import type { TestServer, TestUser } from '../../../testing/server';
import { paid, receiptFor, subscriptionOf } from '../../membership/testing/sources';
import { membershipApi } from '@coaching/core/membership/contract';
import { decideOnPartner } from '../partners';

export const APPLICATION = {
  fullName: 'Skúšobná Partnerka',
  iban: 'sk31 1200 0000 1987 4263 7541',
  country: 'SK',
  consent: true,
};

export async function makePartner(
  server: TestServer,
  given?: TestUser,
  status: 'approved' | 'pending' = 'approved',
) {
  const user = given ?? (await server.signUp());
  const { code, link } = await user.call(referralsApi.apply, { body: APPLICATION });
  await decideOnPartner(server.deps, user.id, status);
  return { ...user, code, link, dashboard: () => user.call(referralsApi.dashboard) };
}

/** Registers with the code. She pays in the store, which needs the server to have `SOURCE_SETTINGS`. */
export async function referredUser(
  server: TestServer,
  referralCode: string,
  email = `${randomUUID()}@example.com`,
) {
  const body = { displayName: 'Odporúčaná', email, password: 'tajné-heslo', consent: true, referralCode };
  const client = createClient(server.url, (await server.visitor.call(accountApi.register, { body })).token);
  const subscription = subscriptionOf({ accountId: (await client.call(accountApi.me)).id });
  const send = async (event: object) => client.call(membershipApi.sendReceipt, await receiptFor(event));
  const at = (days: number) => new Date(+server.clock.now() + days * DAY).toISOString();
  const payment = (id: string, cents: number, months = 1) =>
    subscription.updated({ payment: paid(id, cents), expiresAt: at(30 * months) }, at(0));
  return {
    ...client,
    email,
    send,
    payment,
    pay: (id: string, cents: number, months?: number) => send(payment(id, cents, months)),
    refund: (id: string) => send(subscription.refunded(id, at(0))),
    reverseRefund: (id: string) => send(subscription.reversed(id, at(0))),
  };
}
