import { randomUUID } from 'node:crypto';
import { accountApi } from '@coaching/core/account/contract';
import { calculatorApi } from '@coaching/core/calculator/contract';
import { coachingApi } from '@coaching/core/coaching/contract';
import { communityApi } from '@coaching/core/community/contract';
import { contentApi } from '@coaching/core/content/contract';
import { legalApi } from '@coaching/core/legal/contract';
import { memberAdminApi } from '@coaching/core/membership/admin-contract';
import { moderationApi } from '@coaching/core/moderation/contract';
import { referralsApi } from '@coaching/core/referrals/contract';
import { DAY } from '@coaching/core/time/calendar';
import { trainingApi } from '@coaching/core/training/contract';
import type { TestServer } from '../../../testing/server';
import { makeConversation, makeRoom, writeMessage } from '../../community/testing/chat';
import { makeExercise } from '../../content/testing/builders';
import { buyPlan } from '../../membership/testing/local-store';
import { APPLICATION, makePartner, referredUser } from '../../referrals/testing/builders';
import { upload } from '../../uploads/testing/uploads';
import { findViewer } from '../sessions';

/** Starts every text of hers that only she, and staff who need it, may read. */
export const PRIVATE = 'Súkromné';
/** Starts every text of hers that other members may read. */
export const SHARED = 'Zdieľané';

/** A user who has used every feature. The server needs `SOURCE_SETTINGS`, and its clock is left moved on. */
export async function makeBusyUser(server: TestServer) {
  const email = 'vytazena@example.com';
  const user = await server.signUp({ email });
  const [friend, staff] = [
    await server.member({ paidDays: 90 }),
    await server.signUp({ roles: ['admin', 'lawyer'] }),
  ];
  const now = new Date().toISOString();
  const newId = () => ({ id: randomUUID() });

  await buyPlan(user, 'diamond12m');
  user.viewer = await findViewer(server.deps, user.token);
  await staff.call(memberAdminApi.grant, {
    params: newId(),
    body: { email, days: 5, reason: `${PRIVATE} dôvod` },
  });
  const [avatar, photo, contract, unused] = await Promise.all(
    (['avatar', 'chat', 'legal', 'legal'] as const).map((purpose) => upload(user, purpose)),
  );
  await user.call(accountApi.editProfile, {
    body: { displayName: `${SHARED} meno`, bio: `${SHARED} o mne`, avatarId: avatar.id },
  });
  await server.visitor.call(accountApi.requestLink, { body: { email } });
  await server.takeMail(email);

  const exercise = await makeExercise(staff);
  await user.call(contentApi.setFavourite, { params: exercise, body: { favourite: true } });
  const planId = randomUUID();
  const place = { run: 1, dayId: randomUUID(), planTitle: `${PRIVATE} plán`, dayTitle: '' };
  await user.call(trainingApi.saveRun, {
    params: { id: planId },
    body: { run: 1, following: true, changedAt: now },
  });
  await user.call(trainingApi.saveLog, {
    params: newId(),
    body: { planId, week: 1, day: 1, doneAt: now, place },
  });
  const measures = {
    sex: 'female',
    age: 30,
    heightCm: 170,
    weightKg: 123.4,
    activity: 1.2,
    goal: 'keep',
  } as const;
  await user.call(calculatorApi.save, { body: measures });
  await user.call(coachingApi.ask, { body: { text: `${PRIVATE} otázka` } });

  const question = await user.call(legalApi.ask, {
    body: { ...{ requestId: randomUUID(), title: 'Zmluva', body: 'Platí?' }, attachmentIds: [contract.id] },
  });
  await staff.call(legalApi.answer, { params: question, body: { body: 'Áno.' } });

  const inRoom = await writeMessage(server, user, await makeRoom(server), `${SHARED} správa`, photo.id);
  const toFriend = await writeMessage(
    server,
    user,
    await makeConversation(user, friend),
    `${PRIVATE} správa`,
  );
  for (const [reporter, targetType, { id }] of [
    [friend, 'message', inRoom],
    [friend, 'message', toFriend],
    [friend, 'user', user],
    [user, 'user', friend],
  ] as const) {
    await reporter.call(moderationApi.report, {
      body: {
        targetType,
        targetId: id,
        reason: 'other',
        note: reporter === user ? `${PRIVATE} poznámka` : '',
      },
    });
  }
  await user.call(communityApi.block, { params: { userId: staff.id } });

  const { code } = await makePartner(server, user);
  await user.call(referralsApi.apply, { body: { ...APPLICATION, fullName: `${PRIVATE} celé meno` } });
  await (await referredUser(server, code)).pay('p1', 20_000);
  server.clock.advance(31 * DAY);
  await staff.call(referralsApi.recordPayout, {
    params: newId(),
    body: { partnerId: user.id, amountCents: 4000, reference: 'VS 77' },
  });

  return {
    user,
    friend,
    code,
    question,
    files: { kept: [contract.id], own: [avatar.id, photo.id, unused.id] },
  };
}
