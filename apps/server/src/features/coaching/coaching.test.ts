import { randomUUID } from 'node:crypto';
import { coachingApi } from '@coaching/core/coaching/contract';
import { DAY } from '@coaching/core/time/calendar';
import { expect, test } from 'vitest';
import { sharedServer } from '../../testing/shared-server';

const server = await sharedServer();
const coach = await server.coach();
const ask = (user, text, more = {}) => user.attempt(coachingApi.ask, { body: { text, ...more } });
const answer = ({ body: { id } }) =>
  coach.call(coachingApi.answer, { params: { id }, body: { answer: 'Áno.' } });

test('the feed has only what was answered and allowed, and names nobody', async () => {
  const asker = await server.member({ displayName: 'Zvedavá' });
  await answer(await ask(asker, 'Súkromná'));
  await answer(await ask(asker, 'Verejná', { public: true }));
  const rejected = await ask(asker, 'Zamietnutá', { public: true });
  await coach.call(coachingApi.reject, { params: { id: rejected.body.id } });
  await ask(asker, 'Čakajúca', { public: true });

  const feed = await (await server.member()).call(coachingApi.feed);
  expect(feed.items).toMatchObject([{ text: 'Verejná', answer: 'Áno.' }]);
  expect(JSON.stringify(feed)).not.toMatch(new RegExp(`${asker.id}|Zvedavá`));
  expect((await coach.call(coachingApi.queue)).items).toMatchObject([
    { text: 'Čakajúca', askerName: 'Zvedavá' },
  ]);

  server.clock.advance(40 * DAY);
  const statuses = (await asker.call(coachingApi.mine)).items.map(({ status }) => status);
  expect(statuses).toEqual(['open', 'rejected', 'answered', 'answered']);
});

test('at most three are open, also when sent at once, and an answer makes room', async () => {
  const asker = await server.member();
  const replies = await Promise.all(Array.from({ length: 8 }, (_, n) => ask(asker, `Otázka ${n}`)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409, 409, 409, 409]);
  await answer(replies.find(({ status }) => status === 200));
  expect((await ask(asker, 'Ďalšia')).status).toBe(200);
});

test('a repeated request asks once, and cannot fetch someone else’s question', async () => {
  const [asker, other, id] = [await server.member(), await server.member(), randomUUID()];
  await Promise.all([ask(asker, 'Tajná', { id }), ask(asker, 'Tajná', { id })]);
  expect((await asker.call(coachingApi.mine)).items).toHaveLength(1);
  expect((await ask(other, 'Cudzia', { id })).status).toBe(409);
});

test('a question has up to 1,000 characters', async () => {
  const asker = await server.member();
  expect((await ask(asker, '💪'.repeat(1000))).status).toBe(200);
  expect((await ask(asker, 'a'.repeat(1001))).body.fields.text).toMatch(/najviac 1\s000 znakov/);
});
