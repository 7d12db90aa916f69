import { accountApi } from '@coaching/core/account/contract';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo/accounts';
import { seedDemo } from '../demo/seed';
import { createClient, type Client } from './client';
import type { TestServer } from './server';

type DemoUser = Client & { email: string; password: string; token: string };

/** Fills an empty server with the samples, and signs the demo accounts in. */
export async function startDemo(server: TestServer) {
  await seedDemo(server.deps);
  const users = {} as Record<keyof typeof DEMO_ACCOUNTS, DemoUser>;
  for (const [name, { email }] of Object.entries(DEMO_ACCOUNTS)) {
    const body = { email, password: DEMO_PASSWORD };
    const { token } = await server.visitor.call(accountApi.signIn, { body });
    users[name] = { ...body, token, ...createClient(server.url, token) };
  }
  return users;
}
