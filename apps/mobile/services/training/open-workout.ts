import { HOUR } from '@coaching/core/time/calendar';
import type { Session } from '@coaching/core/training/session';
import { cell } from '@/utils/cell';
import { now } from '../clock';
import { perAccount } from '../offline/account-storage';
import { setCountdownAlert } from './countdown-alert';

const NAME = 'kept/training/session';
const LONGEST_PAUSE = 12 * HOUR;

/** Not `kept`, which shows a change only after storing it: a field that is typed into cannot wait for that. */
export const openWorkout = perAccount((storage) => {
  const session = cell(storage.read<Session>(NAME));
  return {
    peek: session.peek,
    onChange: session.onChange,
    underWay(): Session | undefined {
      const open = session.peek();
      return open && now().getTime() - open.changedAt < LONGEST_PAUSE ? open : undefined;
    },
    set(next: Session | undefined): void {
      if (session.peek()?.countdown && !next?.countdown) setCountdownAlert();
      session.set(next && { ...next, changedAt: now().getTime() });
      // The sets are stored apart from this, and a failure to store those is shown.
      storage.write(NAME, session.peek() ?? null).catch(() => undefined);
    },
  };
});
