import { randomUUID } from 'node:crypto';
import { legalApi } from '@coaching/core/legal/contract';
import { notificationsApi } from '@coaching/core/notifications/contract';
import { DAY } from '@coaching/core/time/calendar';
import { expect, test } from 'vitest';
import { sharedServer } from '../../testing/shared-server';
import { openSocket } from '../realtime/testing/socket';
import { upload } from '../uploads/testing/uploads';

const server = await sharedServer();
const [lawyer, member] = [await server.lawyer(), await server.member()];
const ask = (user, more = {}) =>
  user.attempt(legalApi.ask, { body: { title: 'Výpoveď z nájmu', body: 'Čo mám robiť?', ...more } });
const ids = async (user, list) =>
  (await user.call(list, { query: { limit: 200 } })).items.map(({ id }) => id);

test('an answer takes the question off the queue and notifies its asker once, with no detail', async () => {
  const asker = await server.member();
  const socket = await openSocket(server, asker);
  const params = (await ask(asker)).body;
  expect(await ids(lawyer, legalApi.queue)).toContain(params.id);
  const body = { id: randomUUID(), body: 'Máte tri mesiace.' };
  await Promise.all([
    lawyer.call(legalApi.answer, { params, body }),
    lawyer.call(legalApi.answer, { params, body }),
  ]);

  expect(await asker.call(legalApi.question, { params })).toMatchObject({
    status: 'answered',
    mine: true,
    answers: [body],
  });
  expect(await ids(lawyer, legalApi.queue)).not.toContain(params.id);
  const { id, ...told } = await socket.next('notification');
  expect(told).toEqual({
    type: 'notification',
    text: 'Na vašu otázku prišla odpoveď.',
    path: `/legal/questions/${params.id}`,
  });
  socket.socket.close();

  await member.call(notificationsApi.markShown, { params: { id } });
  expect([await ids(asker, notificationsApi.waiting), await ids(member, notificationsApi.waiting)]).toEqual([
    [id],
    [],
  ]);
  await asker.call(notificationsApi.markShown, { params: { id } });
  expect(await ids(asker, notificationsApi.waiting)).toEqual([]);
});

test('a closed question stays readable and takes no answer', async () => {
  const params = (await ask(member)).body;
  await lawyer.call(legalApi.close, { params });
  expect((await lawyer.attempt(legalApi.answer, { params, body: { body: 'Neskoro' } })).status).toBe(409);
  expect((await member.call(legalApi.question, { params })).status).toBe('closed');
});

test('a repeated request asks once', async () => {
  const asker = await server.member();
  const request = { requestId: randomUUID(), attachmentIds: [(await upload(asker, 'legal')).id] };
  const [first, second] = await Promise.all([ask(asker, request), ask(asker, request)]);
  expect([second.body.id]).toEqual(await ids(asker, legalApi.mine));
  expect(first.body).toEqual(second.body);
});

test('a question takes five files of the asker’s own, each only once', async () => {
  const asker = await server.member();
  const own = [];
  while (own.length < 6) own.push((await upload(asker, 'legal')).id);
  expect((await ask(asker, { attachmentIds: own })).body.message).toContain('najviac 5');
  expect((await ask(member, { attachmentIds: [own[0]] })).status).toBe(400);
  expect((await ask(asker, { attachmentIds: [(await upload(asker, 'avatar')).id] })).status).toBe(400);
  const params = (await ask(asker, { attachmentIds: own.slice(1) })).body;
  expect((await member.call(legalApi.question, { params })).attachments).toHaveLength(5);
  expect((await ask(asker, { attachmentIds: [own[1]] })).body.message).toContain('inej otázke');
  expect(await ids(asker, legalApi.mine)).toEqual([params.id]);
});

test('an attachment’s address ends with the reader’s paid time', async () => {
  const params = (await ask(member, { attachmentIds: [(await upload(member, 'legal')).id] })).body;
  const reader = await server.member({ paidDays: 0.01 });
  const addressFor = async (user) => (await user.call(legalApi.question, { params })).attachments[0].url;
  const addresses = [await addressFor(reader), await addressFor(lawyer)];
  server.clock.advance(0.02 * DAY);
  expect(await Promise.all(addresses.map(async (url) => (await fetch(url)).status))).toEqual([403, 200]);
});

test('only lawyers see a draft, and an article keeps the date of its first publishing', async () => {
  const params = { id: randomUUID() };
  const save = (status) =>
    lawyer.call(legalApi.saveArticle, { params, body: { title: 'Reklamácia', body: 'Text', status } });
  expect((await save('draft')).publishedAt).toBeNull();
  expect([await ids(member, legalApi.articles), await ids(lawyer, legalApi.allArticles)]).toEqual([
    [],
    [params.id],
  ]);
  expect((await member.attempt(legalApi.article, { params })).status).toBe(404);
  const { publishedAt } = await save('published');
  server.clock.advance(DAY);
  await save('published');
  expect(await member.call(legalApi.article, { params })).toMatchObject({ body: 'Text', publishedAt });
});

test('an article that was saved meanwhile is not overwritten from an older revision', async () => {
  const params = { id: randomUUID() };
  const body = { title: 'Záruka', body: 'Text', status: 'draft' } as const;
  const { revision } = await lawyer.call(legalApi.saveArticle, { params, body });
  const write = (text) =>
    lawyer.attempt(legalApi.saveArticle, { params, body: { ...body, body: text, revision } });
  expect([(await write('Prvý')).status, (await write('Druhý')).status]).toEqual([200, 409]);
  expect(await lawyer.call(legalApi.article, { params })).toMatchObject({ body: 'Prvý', revision: 2 });
});
