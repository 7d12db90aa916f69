import { dayOf, daysBetween, type Moment } from '@coaching/core/time/calendar';
import { formatDate, formatShortDay, formatTime } from '@coaching/core/time/format';
import { i18n } from '@/locales/i18n';
import { now } from '@/services/clock';

const daysAgo = (moment: Moment): number => daysBetween(dayOf(moment), dayOf(now()));

export function dayLabel(moment: Moment): string {
  return [i18n.t('community:today'), i18n.t('community:yesterday')][daysAgo(moment)] ?? formatDate(moment);
}

/** For a list: the time today, and the day before that. */
export function briefMoment(moment: Moment): string {
  return (
    [formatTime(moment), i18n.t('community:yesterday')][daysAgo(moment)] ?? formatShortDay(dayOf(moment))
  );
}
