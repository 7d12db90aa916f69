import { randomUUID } from 'node:crypto';
import { communityApi } from '@coaching/core/community/contract';
import { communityFrames } from '@coaching/core/community/frames';
import { check } from '@coaching/core/http/check';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { eventually } from '../../testing/server';
import { sharedServer } from '../../testing/shared-server';
import { openSocket } from '../realtime/testing/socket';
import { markRead } from './threads';
import { listedRoom, makeRoom, writeMessage } from './testing/chat';

const server = await sharedServer();
const room = await makeRoom(server);
const socket = await openSocket(server, await server.member());

const anything = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.uuid(),
  fc.constantFrom(undefined, '', '\0', '\ud800', "'; --", 'x'.repeat(2001), -1, 1.5, 2 ** 31, 1e308),
);

describe.each(Object.values(communityFrames))('the $type frame', ({ type, input }) => {
  const fields = Object.keys(input.entries);

  it('names the cause of any wrong input, and never fails on right input', async () => {
    const changes = fc.dictionary(fc.constantFrom(...fields), anything, { minKeys: 1, maxKeys: 2 });
    const property = fc.asyncProperty(changes, async (changed) => {
      const frame = JSON.parse(JSON.stringify({ id: randomUUID(), ...room, text: 'Ahoj', ...changed, type }));
      const answer = await socket.attempt(frame);
      const wrong = check(input, frame).fields;
      if (wrong) expect(answer).toMatchObject({ type: 'error', code: 'invalid', fields: wrong });
      else if (answer.type === 'error') expect(['notFound', 'invalid']).toContain(answer.code);
      if (answer.type === 'error') expect(answer.message).not.toMatch(/Invalid|Expected/);
    });
    await fc.assert(property, { seed: 8, numRuns: 150 });
  });
});

it('keeps the unread count that it sends equal to the one that it lists', async () => {
  const [reader, writer, third] = [await server.member(), await server.member(), await server.member()];
  const idle = await openSocket(server, reader);
  const step = fc.constantFrom('theirs', 'theirs', 'theirs', 'own', 'read', 'block', 'unblock');
  const params = { userId: writer.id };
  const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 12 }), async (steps) => {
    const place = await makeRoom(server);
    for (const name of steps) {
      if (name === 'read') await markRead(server.deps, reader.viewer, place);
      else if (name === 'block' || name === 'unblock') await reader.call(communityApi[name], { params });
      else await writeMessage(server, name === 'own' ? reader : writer, place, name);
    }
    const last = randomUUID();
    await writeMessage(server, third, place, last);
    const frame = await eventually(() =>
      idle.received('unread').find(({ preview }) => preview?.text === last),
    );
    expect(frame?.count).toBe((await listedRoom(reader, place)).unread);
  });
  await fc.assert(property, { seed: 8, numRuns: 15 });
});
