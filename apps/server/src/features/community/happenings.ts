import { publish, topic } from '../../adapters/events';
import type { Db } from '../../db/database';
import type { ThreadRef } from './threads';

/** What every process must pass on to its sockets. Without `userIds`, it concerns all who may see it. */
export type Happening =
  | { kind: 'posted'; id: string }
  | { kind: 'removed'; id: string; thread: ThreadRef; userIds?: string[] }
  | { kind: 'read'; thread: ThreadRef; userId: string }
  | { kind: 'changed'; userIds?: string[] };

export const happened = topic<Happening>('community');

export function announce(db: Db, happening: Happening): Promise<void> {
  return publish(db, happened, happening);
}
