import { slotKey } from '@coaching/core/training/log';
import { stateOf } from '@coaching/core/training/progress';
import { keptUnder } from '../offline/kept';
import { outbox } from '../offline/outbox';
import { logStore } from '../training/logbook';
import { openWorkout } from '../training/open-workout';
import { clipQueue } from '../uploads/clips';
import { isUnderWay } from '../uploads/queue';

export type UnsavedWork = 'unsent' | 'workout' | 'drafts' | 'uploads';

const DRAFTS = ['edits/', 'chat-draft/', 'plan-draft/'];

function isTraining(): boolean {
  const session = openWorkout.underWay();
  if (!session) return false;
  return stateOf(logStore().book.peek().logOf(slotKey(session.place))) === 'begun';
}

/** What only this device has, and signing out would erase. */
export function unsavedWork(): UnsavedWork[] {
  const found: UnsavedWork[] = [];
  if (outbox.entries().some((entry) => !entry.outlivesSignOut && !entry.quiet)) found.push('unsent');
  if (isTraining()) found.push('workout');
  if (DRAFTS.some((prefix) => keptUnder(prefix).length > 0)) found.push('drafts');
  if (clipQueue().transfers.peek().some(isUnderWay)) found.push('uploads');
  return found;
}
