import { DAY, dayOf, daysBetween, type Day } from '../time/calendar';
import { givesAccess, type PaidTime } from './access';
import { lastDayOfAccess } from './period';

interface Held extends PaidTime {
  autoRenew: boolean;
  renewsElsewhere?: boolean;
}

export type DisplayState =
  | { kind: 'none' }
  | { kind: 'ended'; lastDay: Day }
  /** `daysLeft` counts calendar days in Bratislava, and is 0 on the last one. */
  | { kind: 'renews' | 'ends' | 'grace'; lastDay: Day; daysLeft: number };

export function displayStateOf(membership: Held | null, now: Date): DisplayState {
  if (!membership) return { kind: 'none' };
  const lastDay = lastDayOfAccess(membership.expiresAt);
  const today = dayOf(now);
  if (!givesAccess(membership, now)) return { kind: 'ended', lastDay: lastDay < today ? lastDay : today };
  const kind = membership.status === 'grace' ? 'grace' : membership.autoRenew ? 'renews' : 'ends';
  return { kind, lastDay, daysLeft: daysBetween(today, lastDay) };
}

/** Nearest first. */
export const REMINDER_DAYS = [1, 7] as const;

/** Which reminder is in force: the one for the last day, the one for the last week, or none. */
export function reminderDue(membership: Held | null, now: Date): number | null {
  if (!membership || !givesAccess(membership, now) || membership.autoRenew || membership.renewsElsewhere)
    return null;
  const left = +new Date(membership.expiresAt) - +now;
  return REMINDER_DAYS.find((days) => left <= days * DAY) ?? null;
}
