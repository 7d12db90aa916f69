import { HOUR } from '@coaching/core/time/calendar';
import type { Session } from '@coaching/core/training/session';
import { now } from '../clock';
import { kept } from '../offline/kept';
import { setCountdownAlert } from './countdown-alert';

const LONGEST_PAUSE = 12 * HOUR;

const session = kept<Session | undefined>('training/session', undefined);

export const openWorkout = {
  get: session.get,
  onChange: session.onChange,
  underWay(): Session | undefined {
    const open = session.get();
    return open && now().getTime() - open.changedAt < LONGEST_PAUSE ? open : undefined;
  },
  set(next: Session | undefined): void {
    if (session.get()?.countdown && !next?.countdown) setCountdownAlert();
    // The sets are stored apart from this, and a failure to store those is shown.
    session.jot(next && { ...next, changedAt: now().getTime() });
  },
};
