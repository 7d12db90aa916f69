import { sk } from 'date-fns/locale/sk';
import { dayOf, wallTimeOf, type Day, type Moment } from './calendar';

type Month = Parameters<typeof sk.localize.month>[0];

function partsOf(day: Day): { year: number; month: Month; date: number } {
  const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
  return { year, month: (month - 1) as Month, date };
}

/** `31. januára 2027` */
export function formatDay(day: Day): string {
  const { year, month, date } = partsOf(day);
  return `${date}. ${sk.localize.month(month, { width: 'wide', context: 'formatting' })} ${year}`;
}

/** `31. 1.` */
export function formatShortDay(day: Day): string {
  const { month, date } = partsOf(day);
  return `${date}. ${month + 1}.`;
}

/** `31. 1. 2027` */
export function formatShortDayAndYear(day: Day): string {
  return `${formatShortDay(day)} ${partsOf(day).year}`;
}

/** `31.1.2027`, which a Slovak spreadsheet reads as a date. */
export function formatNumericDay(day: Day): string {
  const { year, month, date } = partsOf(day);
  return `${date}.${month + 1}.${year}`;
}

/** `január 2027` */
export function formatMonth(day: Day): string {
  const { year, month } = partsOf(day);
  return `${sk.localize.month(month, { width: 'wide' })} ${year}`;
}

/** The day of a moment in Bratislava, whatever the device's zone. */
export function formatDate(moment: Moment): string {
  return formatDay(dayOf(moment));
}

export function formatTime(moment: Moment): string {
  return wallTimeOf(moment).slice(11, 16);
}

export function formatDateTime(moment: Moment): string {
  return `${formatDate(moment)} o ${formatTime(moment)}`;
}
