import { randomUUID } from 'node:crypto';
import { accountApi } from '@coaching/core/account/contract';
import { plansApi } from '@coaching/core/plans/contract';
import { createClient, type Client } from '../../../testing/client';
import type { TestServer } from '../../../testing/server';

const DETAILS = { displayName: 'Skúšobný účet', password: 'tajne-heslo', consent: true };

export const membershipOf = async (user: Client) => (await user.call(accountApi.me)).membership;

async function signedIn(server: TestServer, token: string) {
  const client = createClient(server.url, token);
  return { ...client, ...(await client.call(accountApi.me)) };
}

export async function registerUnproved(server: TestServer, email: string) {
  const { token } = await server.visitor.call(accountApi.register, { body: { ...DETAILS, email } });
  return signedIn(server, token);
}

/** Follows the mailed link, which also makes the account if there is none. */
export async function proveAddress(server: TestServer, email: string) {
  await server.visitor.call(accountApi.requestLink, { body: { email } });
  const { token } = await server.takeMail(email);
  const session = await server.visitor.call(accountApi.confirmLink, { body: { ...DETAILS, token } });
  return signedIn(server, session.token);
}

/** Whether a members-only route lets the user in, as far as telling that a plan does not exist. */
export async function isLetIn(user: Client) {
  const { status } = await user.attempt(plansApi.detail, { params: { id: randomUUID() } });
  if (status !== 404 && status !== 403) throw new Error(`Unexpected status ${status}`);
  return status === 404;
}
