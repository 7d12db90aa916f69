import { randomUUID } from 'node:crypto';
import { trainingApi } from '@coaching/core/training/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../testing/client';
import { REAL_SETTINGS, startProcess } from '../testing/process';
import { eventually, startServer } from '../testing/server';
import { emptyStorage } from '../testing/shared-server';

const KILLS = 20;
const WRITERS = 4;

function newWorkout() {
  const place = { run: 1, dayId: randomUUID(), planTitle: 'Plán', dayTitle: 'Deň' };
  const doneAt = new Date().toISOString();
  return { params: { id: randomUUID() }, body: { planId: randomUUID(), week: 1, day: 1, doneAt, place } };
}

test(`${KILLS} times kill -9 under writes loses and doubles no acknowledged write`, async () => {
  const env = { ...(await emptyStorage()), ...REAL_SETTINGS };
  const first = await startServer({ env, mode: 'real' });
  const { token } = await first.member();
  await first.close();

  const acknowledged = [];
  // As the app's outbox does, each writer repeats the request that got no answer.
  const unanswered = Array.from({ length: WRITERS }, newWorkout);
  async function writeUntilCutOff(client, writer) {
    for (;;) {
      const reply = await client.attempt(trainingApi.saveLog, unanswered[writer]).catch(() => undefined);
      if (!reply) return;
      expect(reply.status).toBe(200);
      acknowledged.push(unanswered[writer].params.id);
      unanswered[writer] = newWorkout();
    }
  }

  for (let kill = 0; kill < KILLS; kill++) {
    const server = await startProcess('serve', env);
    const writing = unanswered.map((_, writer) => writeUntilCutOff(createClient(server.url, token), writer));
    const goal = acknowledged.length + 5 + kill;
    await eventually(() => acknowledged.length >= goal).finally(() => server.stop('SIGKILL'));
    await Promise.all(writing);
  }

  const last = await startProcess('serve', env);
  onTestFinished(() => last.stop());
  const client = createClient(last.url, token);
  for (const workout of unanswered) acknowledged.push((await client.call(trainingApi.saveLog, workout)).id);
  const stored = [];
  let cursor;
  do {
    const page = await client.call(trainingApi.logs, { query: { limit: 200, cursor } });
    stored.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(stored.sort()).toEqual(acknowledged.sort());
}, 600_000);
