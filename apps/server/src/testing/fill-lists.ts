import { randomUUID } from 'node:crypto';
import { coachingApi } from '@coaching/core/coaching/contract';
import { communityApi } from '@coaching/core/community/contract';
import { legalApi } from '@coaching/core/legal/contract';
import { moderationApi } from '@coaching/core/moderation/contract';
import { referralsApi } from '@coaching/core/referrals/contract';
import { DAY } from '@coaching/core/time/calendar';
import { trainingApi } from '@coaching/core/training/contract';
import { makePartner, referredUser } from '../features/referrals/testing/builders';
import type { TestServer, TestUser } from './server';

/** Adds a row to each list that the demo leaves empty or short. The user is a member, an admin and a lawyer. */
export async function addToShortLists(server: TestServer, user: TestUser) {
  const newId = () => ({ id: randomUUID() });
  const [reported, suspended] = [await server.member(), await server.member()];
  const report = ({ id }: TestUser) =>
    user.call(moderationApi.report, { body: { targetType: 'user', targetId: id, reason: 'spam' } });
  await report(reported);
  await user.call(moderationApi.decide, {
    params: await report(suspended),
    body: { verdict: 'suspendUser' },
  });
  await user.call(communityApi.block, { params: { userId: reported.id } });

  const run = { run: 1, following: true, changedAt: server.clock.now().toISOString() };
  await user.call(trainingApi.saveRun, { params: newId(), body: run });
  await user.call(coachingApi.ask, { body: { text: 'Koľko mám piť?' } });
  const ask = () => user.call(legalApi.ask, { body: { title: 'Zmluva', body: 'Platí?', attachmentIds: [] } });
  await ask();
  await (await server.lawyer()).call(legalApi.answer, { params: await ask(), body: { body: 'Áno.' } });

  await makePartner(server, undefined, 'pending');
  await (await referredUser(server, (await makePartner(server, user)).code)).pay(randomUUID(), 20_000);
  server.clock.advance(31 * DAY);
  const payout = { partnerId: user.id, amountCents: 4000, reference: 'VS 1' };
  await (await server.admin()).call(referralsApi.recordPayout, { params: newId(), body: payout });
  server.clock.reset();
}
