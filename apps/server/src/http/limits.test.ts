import { accountApi } from '@coaching/core/account/contract';
import { serviceApi } from '@coaching/core/service/contract';
import { MINUTE } from '@coaching/core/time/calendar';
import { expect, test } from 'vitest';
import { sharedServer } from '../testing/shared-server';

const server = await sharedServer({ env: { RATE_LIMIT_PER_MINUTE: '600' } });

async function post(path, body, from, type = 'application/json') {
  const headers = { 'content-type': type, 'x-forwarded-for': from };
  const response = await fetch(`${server.url}/v1${path}`, {
    method: 'POST',
    headers,
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, ...(await response.json()) };
}
const times = (count, attempt) => Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));
const passed = (replies) => replies.filter(({ status }) => status !== 429).length;

test('an account gets ten guesses in a quarter of an hour, from however many addresses and however fast', async () => {
  const { email, password } = await server.signUp();
  expect(
    passed(await times(25, (n) => post('/auth/login', { email, password: 'zlé' }, `192.0.2.${n}`))),
  ).toBe(10);
  expect((await post('/auth/login', { email, password }, '192.0.2.99')).status).toBe(429);
  server.clock.advance(15 * MINUTE);
  expect((await post('/auth/login', { email, password }, '192.0.2.99')).status).toBe(200);
});

test('behind a trusted proxy, each client address has its own count', async () => {
  expect(
    passed(await times(40, (n) => post('/auth/reset', { email: `a${n}@example.com` }, '198.51.100.1'))),
  ).toBe(30);
  expect((await post('/auth/reset', { email: 'b@example.com' }, '198.51.100.2')).status).toBe(200);
});

test('one user at the limit leaves the others alone', async () => {
  const [busy, calm] = [await server.signUp(), await server.signUp()];
  const replies = [];
  for (let round = 0; round < 13; round++)
    replies.push(...(await times(50, () => busy.attempt(accountApi.me))));
  expect(passed(replies)).toBe(600);
  expect(replies.at(-1).headers.get('retry-after')).toMatch(/^\d+$/);
  expect((await calm.attempt(accountApi.me)).status).toBe(200);
  expect((await server.visitor.attempt(serviceApi.health)).status).toBe(200);
});

test.each([
  ['cut-off JSON', '{"email":', undefined, 400],
  ['another type', 'a=1', 'application/x-www-form-urlencoded', 400],
  ['deep nesting', '['.repeat(200_000) + ']'.repeat(200_000), undefined, 400],
  ['a poisoned prototype', '{"__proto__":{"a":1}}', undefined, 400],
])('a body with %s is refused in Slovak', async (_name, body, type, status) => {
  expect(await post('/auth/login', body, '203.0.113.1', type)).toMatchObject({
    status,
    message: expect.stringMatching(/[áýž]/),
  });
});

test('an unknown API address is a refusal, not the web app', async () => {
  const response = await fetch(`${server.url}/v1/nič`);
  expect([response.status, (await response.json()).code]).toEqual([404, 'notFound']);
});
