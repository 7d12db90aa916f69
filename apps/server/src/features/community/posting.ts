import type { communityFrames } from '@coaching/core/community/frames';
import type { Message } from '@coaching/core/community/message';
import { found, Refusal } from '@coaching/core/http/refusal';
import type { CheckedFrame } from '@coaching/core/realtime/protocol';
import { eq, sql } from 'drizzle-orm';
import { inTransaction, type Deps } from '../../deps';
import type { Sendable } from '../../http/api';
import type { Viewer } from '../account/sessions';
import { claimUploads, releaseUploads } from '../uploads/service';
import { announce } from './happenings';
import { messageOf, selectStored, type StoredMessage } from './history';
import { assertMayWriteTo } from './people';
import { messages, threads } from './tables';
import { NO_ROOM, participantsOf, requireThread } from './threads';

type Post = CheckedFrame<typeof communityFrames.post>;

export async function findMessage({ db }: Deps, id: string): Promise<StoredMessage | undefined> {
  return (await selectStored(db, { ids: [id] }))[0];
}

async function store(deps: Deps, viewer: Viewer, post: Post): Promise<void> {
  const thread = await requireThread(deps, viewer, post);
  const otherId = participantsOf(thread)?.find((id) => id !== viewer.id);
  if (otherId) await assertMayWriteTo(deps, viewer.id, otherId);
  await inTransaction(deps, async (tx) => {
    await claimUploads(tx, viewer, post.imageId ? [post.imageId] : [], 'chat');
    // The row stays locked until the commit, so messages become visible in the order of their numbers.
    const [counted] = await tx.db
      .update(threads)
      .set({ lastSeq: sql`${threads.lastSeq} + 1`, lastMessageAt: tx.now() })
      .where(eq(threads.id, thread.id))
      .returning();
    const { lastSeq: seq, lastMessageAt: createdAt } = found(counted, NO_ROOM);
    const { id, text, imageId } = post;
    const made = await tx.db
      .insert(messages)
      .values({ id, text, imageId, threadId: thread.id, seq, senderId: viewer.id, createdAt })
      .onConflictDoNothing({ target: messages.id })
      .returning({ id: messages.id });
    if (made.length > 0) await announce(tx.db, { kind: 'posted', id });
  });
}

/** Stores the message once, however often it is sent. */
export async function postMessage(
  deps: Deps,
  viewer: Viewer,
  post: Post,
): Promise<{ message: Sendable<Message> | null }> {
  let stored = await findMessage(deps, post.id);
  if (!stored) {
    await store(deps, viewer, post);
    stored = await findMessage(deps, post.id);
  }
  if (stored && stored.senderId !== viewer.id) {
    throw new Refusal('conflict', 'Správa s týmto identifikátorom už existuje.');
  }
  return { message: stored && !stored.removed ? messageOf(deps, stored.thread, stored) : null };
}

/** Call it inside a transaction. */
export async function removeMessage(tx: Deps, id: string): Promise<void> {
  const stored = await findMessage(tx, id);
  if (!stored || stored.removed) return;
  await tx.db.update(messages).set({ removed: true, text: '', imageId: null }).where(eq(messages.id, id));
  await releaseUploads(tx, [stored.imageId]);
  await announce(tx.db, {
    kind: 'removed',
    id,
    thread: stored.thread,
    userIds: participantsOf(stored.thread),
  });
}
