import { communityApi } from '@coaching/core/community/contract';
import { communityFrames } from '@coaching/core/community/frames';
import { describe, expect, it } from 'vitest';
import { sharedServer } from '../../testing/shared-server';
import { openSocket } from '../realtime/testing/socket';
import {
  heard,
  joinRoom,
  listedRoom,
  makeConversation,
  makeRoom,
  readTexts,
  say,
  tryToSay,
  writeMessage,
} from './testing/chat';

const server = await sharedServer();
const couple = async () =>
  [await server.member({ displayName: 'Anna' }), await server.member({ displayName: 'Boris' })] as const;

describe('a conversation', () => {
  it('is one per pair, listed from its first message, and delivered with no join', async () => {
    const [anna, boris] = await couple();
    const [talk, again] = await Promise.all([makeConversation(anna, boris), makeConversation(boris, anna)]);
    expect(again).toEqual(talk);
    expect((await boris.call(communityApi.conversations)).items).toEqual([]);
    const reader = await openSocket(server, boris);
    await say(await openSocket(server, anna), talk, 'Ahoj');
    await reader.next('unread', { ...talk, count: 1 });
    expect(heard(reader)).toEqual(['Ahoj']);
    expect((await boris.call(communityApi.conversations)).items).toMatchObject([
      { other: { id: anna.id, displayName: 'Anna' }, unread: 1, preview: { text: 'Ahoj' }, closed: false },
    ]);
    expect((await anna.call(communityApi.conversations)).items).toMatchObject([{ unread: 0, preview: null }]);
  });

  it('does not exist for anyone else, an admin included, under either name', async () => {
    const [anna, boris] = await couple();
    const talk = await makeConversation(anna, boris);
    const admin = await server.admin();
    const socket = await openSocket(server, admin);
    const params = { id: talk.conversationId };
    await admin.call(communityApi.deleteRoom, { params });
    await writeMessage(server, anna, talk, 'Súkromné');
    for (const route of [
      communityApi.conversation,
      communityApi.conversationMessages,
      communityApi.roomMessages,
    ]) {
      expect((await admin.attempt(route, { params })).status).toBe(404);
    }
    expect((await admin.attempt(communityApi.saveRoom, { params, body: { name: 'Moja' } })).status).toBe(409);
    expect(await socket.attempt({ type: 'join', roomId: params.id })).toMatchObject({ code: 'notFound' });
    expect(await tryToSay(socket, talk, 'Haló')).toMatchObject({ code: 'notFound' });
    expect([heard(socket), socket.received('unread')]).toEqual([[], []]);
  });

  it('stays readable after expiry, but takes no post', async () => {
    const [member, lapsed] = [await server.member(), await server.lapsed()];
    const talk = await makeConversation(member, lapsed);
    const socket = await openSocket(server, lapsed);
    await socket.next('message', { id: (await writeMessage(server, member, talk, 'Vráťte sa')).id });
    await socket.call(communityFrames.read, talk);
    expect(await readTexts(lapsed, talk)).toEqual(['Vráťte sa']);
    expect(await tryToSay(socket, talk, 'Možno')).toMatchObject({ code: 'locked' });
    await lapsed.call(communityApi.block, { params: { userId: member.id } });
  });
});

describe('a block', () => {
  it('hides both users from each other in a room, on open sockets too, until it is lifted', async () => {
    const [anna, boris] = await couple();
    const room = await makeRoom(server);
    const third = await server.member();
    const [hers, his] = [await joinRoom(server, anna, room), await joinRoom(server, boris, room)];
    await anna.call(communityApi.block, { params: { userId: boris.id } });
    await say(hers, room, 'od Anny');
    await say(his, room, 'od Borisa');
    expect(await listedRoom(anna, room)).toMatchObject({ unread: 0, preview: null });
    const { id } = await writeMessage(server, third, room, 'pre oboch');
    await Promise.all(
      [hers, his].flatMap((socket) => [socket.next('refresh'), socket.next('message', { id })]),
    );
    expect([heard(hers), await readTexts(anna, room)]).toEqual(Array(2).fill(['od Anny', 'pre oboch']));
    expect([heard(his), await readTexts(boris, room)]).toEqual(Array(2).fill(['od Borisa', 'pre oboch']));
    expect(await readTexts(third, room)).toHaveLength(3);

    await boris.call(communityApi.unblock, { params: { userId: anna.id } });
    expect((await anna.call(communityApi.blocks)).items).toEqual([
      { id: boris.id, displayName: 'Boris', avatarUrl: null },
    ]);
    await anna.call(communityApi.unblock, { params: { userId: boris.id } });
    expect(await readTexts(anna, room)).toHaveLength(3);
  });

  it('stops private messages in both directions', async () => {
    const [anna, boris] = await couple();
    const talk = await makeConversation(anna, boris);
    await anna.call(communityApi.block, { params: { userId: boris.id } });
    for (const [user, other] of [
      [anna, boris],
      [boris, anna],
    ] as const) {
      expect(await tryToSay(await openSocket(server, user), talk, 'Haló')).toMatchObject({
        type: 'error',
        code: 'forbidden',
      });
      expect((await user.attempt(communityApi.openConversation, { body: { userId: other.id } })).status).toBe(
        403,
      );
      expect(
        (await user.call(communityApi.conversation, { params: { id: talk.conversationId } })).closed,
      ).toBe(true);
    }
  });

  it('shows on the profile only to the one who made it, and cannot be aimed at oneself', async () => {
    const [anna, boris] = await couple();
    await anna.call(communityApi.block, { params: { userId: boris.id } });
    expect((await anna.call(communityApi.profile, { params: { userId: boris.id } })).blocked).toBe(true);
    expect(await boris.call(communityApi.profile, { params: { userId: anna.id } })).toEqual({
      id: anna.id,
      displayName: 'Anna',
      avatarUrl: null,
      bio: null,
      blocked: false,
    });
    expect((await anna.attempt(communityApi.block, { params: { userId: anna.id } })).status).toBe(400);
  });
});
