import { communityApi } from '@coaching/core/community/contract';
import { communityFrames } from '@coaching/core/community/frames';
import { moderationApi, type Report, type Verdict } from '@coaching/core/moderation/contract';
import { describe, expect, it } from 'vitest';
import { sharedServer } from '../../testing/shared-server';
import type { TestUser } from '../../testing/server';
import {
  joinRoom,
  listedRoom,
  makeConversation,
  makeRoom,
  readTexts,
  say,
  tryToSay,
  writeMessage,
} from '../community/testing/chat';
import { upload } from '../uploads/testing/uploads';

const server = await sharedServer();
const coach = await server.coach();

const report = (user: TestUser, targetId: string, targetType: Report['targetType'] = 'message') =>
  user.attempt(moderationApi.report, { body: { targetType, targetId, reason: 'spam', note: 'Reklama' } });

const decide = (id: string, verdict: Verdict) =>
  coach.attempt(moderationApi.decide, { params: { id }, body: { verdict } });

async function reportsOf(targetId: string, status: Report['status'] = 'open') {
  const { items } = await coach.call(moderationApi.reports, { query: { status, limit: 200 } });
  return items.filter((item) => item.targetId === targetId);
}

async function reportedMessage() {
  const [author, reporter, other] = [
    await server.member({ displayName: 'Autor' }),
    await server.member(),
    await server.member(),
  ];
  const room = await makeRoom(server, 'Strava');
  const message = await writeMessage(server, author, room, 'Kúpte si', (await upload(author, 'chat')).id);
  const socket = await joinRoom(server, reporter, room);
  return {
    author,
    reporter,
    other,
    room,
    message,
    socket,
    reportId: (await report(reporter, message.id)).body.id,
  };
}

describe('a report', () => {
  it('hides the message for the reporter alone, for good, and is recorded once', async () => {
    const { reporter, other, room, message, socket, reportId } = await reportedMessage();
    await socket.next('removed', { id: message.id });
    expect(await listedRoom(reporter, room)).toMatchObject({ unread: 0, preview: null });
    expect(await readTexts(other, room)).toEqual(['Kúpte si']);
    expect((await report(reporter, message.id)).body).toEqual({ id: reportId });
    expect(await reportsOf(message.id)).toMatchObject([
      {
        text: 'Kúpte si',
        roomName: 'Strava',
        note: 'Reklama',
        reported: { displayName: 'Autor' },
        removable: true,
      },
    ]);
    await decide(reportId, 'dismiss');
    await report(reporter, message.id);
    expect([await reportsOf(message.id), await readTexts(reporter, room)]).toEqual([[], []]);
  });

  it('can remove the message for everyone, keeping its copy and settling its other reports', async () => {
    const { author, other, room, message, reportId } = await reportedMessage();
    await report(other, message.id);
    const socket = await joinRoom(server, author, room);
    await decide(reportId, 'removeMessage');
    await socket.next('removed', { id: message.id });
    expect(await socket.call(communityFrames.post, { id: message.id, ...room, text: 'Kúpte si' })).toEqual({
      message: null,
    });
    expect(await readTexts(author, room)).toEqual([]);
    const settled = await reportsOf(message.id, 'actioned');
    expect(settled).toMatchObject(Array(2).fill({ text: 'Kúpte si', removable: false }));
    expect((await fetch(settled[0]?.imageUrl ?? '')).status).toBe(200);
  });

  it('can suspend its user, who reads but does not post on an open socket until it is lifted', async () => {
    const { author, other, room, reportId } = await reportedMessage();
    const socket = await joinRoom(server, author, room);
    await decide(reportId, 'suspendUser');
    expect(await tryToSay(socket, room, 'Znova')).toMatchObject({ type: 'error', code: 'suspended' });
    expect((await author.attempt(communityApi.openConversation, { body: { userId: other.id } })).status).toBe(
      403,
    );
    await socket.next('standing');
    await socket.next('message', { id: (await writeMessage(server, other, room, 'Čítajte')).id });
    expect((await coach.call(moderationApi.suspensions)).items).toMatchObject([{ id: author.id }]);
    await coach.call(moderationApi.liftSuspension, { params: { id: author.id } });
    expect((await say(socket, room, 'Prepáčte')).text).toBe('Prepáčte');
  });

  it('of a private message comes only from its recipient, also after expiry', async () => {
    const [author, lapsed, stranger] = [await server.member(), await server.lapsed(), await server.member()];
    const { id } = await writeMessage(server, author, await makeConversation(author, lapsed), 'Urážka');
    const replies = [await report(stranger, id), await report(author, id), await report(lapsed, id)];
    expect(replies.map(({ status }) => status)).toEqual([404, 400, 200]);
    expect(await reportsOf(id)).toMatchObject([{ text: 'Urážka', roomName: null }]);
  });

  it('of a user opens again after a dismissal, and cannot suspend a moderator', async () => {
    const [reporter, admin] = [await server.member(), await server.admin()];
    const { id } = (await report(reporter, admin.id, 'user')).body;
    expect([(await decide(id, 'removeMessage')).status, (await decide(id, 'suspendUser')).status]).toEqual([
      400, 403,
    ]);
    await decide(id, 'dismiss');
    expect(await reportsOf(admin.id, 'dismissed')).toHaveLength(1);
    await report(reporter, admin.id, 'user');
    expect(await reportsOf(admin.id)).toHaveLength(1);
  });
});
