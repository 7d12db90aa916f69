import { PLAN_LIMITS } from '../../plans/plan-input';
import { wordsOf } from '../sheet';
import { plainNumbers } from './amounts';
import { oneLine } from './cell-text';

/** Null stands for every week without days of its own. */
export type Week = number | null;

/** A day with no number, such as "Tréning A", takes the next free one. */
export interface DayName {
  number: number | null;
  title: string;
}

export interface Marker {
  weeks?: Week[];
  day?: DayName;
}

export const EVERY_WEEK = 'každý';

const WEEK_WORD = '(?:t[ýy][žz]?d(?:e[ňn]|[ňn]e)|weeks?)';
const WEEK = new RegExp(
  String.raw`^(?:${WEEK_WORD}[ .:_]*(?:č\. ?|#)?(\d+)(?:-(\d+)(?!\d|\.? ?de))?|(\d+)\.?(?: ?[-–] ?(\d+)\.?)? ?${WEEK_WORD}(?!\p{L}))`,
  'iu',
);
const NUMBERED_DAY =
  /^(?:(?:de[ňn]|day|tr[ée]ning|workout)[ .:_]*(?:č\. ?|#)?(\d+)|(\d+)\.? ?(?:de[ňn]|tr[ée]ning)(?!\p{L}))/iu;
const LETTERED_DAY =
  /^(?:[Dd](?:e[ňn]|E[ŇN]|ay|AY)|[Tt](?:r[ée]ning|R[ÉE]NING)|[Ww](?:orkout|ORKOUT)) [A-G](?!\p{L})/u;
const WEEKDAYS = [
  ['pondelok', 'pondeli', 'monday', 'po', 'pon', 'mon'],
  ['utorok', 'utery', 'tuesday', 'ut', 'uto', 'tue'],
  ['streda', 'wednesday', 'st', 'str', 'wed'],
  ['stvrtok', 'ctvrtek', 'thursday', 'stv', 'thu'],
  ['piatok', 'patek', 'friday', 'pi', 'pia', 'fri'],
  ['sobota', 'saturday', 'so', 'sob', 'sat'],
  ['nedela', 'nedele', 'sunday', 'ne', 'ned', 'sun'],
];

const withoutJoiner = (rest: string): string =>
  rest.replace(/^[\s.,:;/|_–—-]+/, '').replace(/^\((.*)\)$/, '$1');

function weekRange(from: number, to: number): Week[] {
  if (from < 1 || to < from || to > PLAN_LIMITS.weeks) return [];
  return Array.from({ length: to - from + 1 }, (_, index) => from + index);
}

function weekdayOf(word: string): number {
  return WEEKDAYS.findIndex((names) => names.includes(word)) + 1;
}

function dayAtStart(text: string): DayName | undefined {
  const numbered = NUMBERED_DAY.exec(text);
  if (numbered) {
    return {
      number: Number(numbered[1] ?? numbered[2]),
      title: withoutJoiner(text.slice(numbered[0].length)),
    };
  }
  if (LETTERED_DAY.test(text)) return { number: null, title: text };
  const [word = ''] = wordsOf(text).split(' ');
  const weekday = word.length > 3 ? weekdayOf(word) : 0;
  return weekday ? { number: weekday, title: text } : undefined;
}

/** A divider or a sheet's name: `Týždeň 2`, `1. deň – Nohy`, `Week 1 / Monday`. Impossible weeks give an empty list. */
export function readMarker(cell: string): Marker | null {
  const text = plainNumbers(cell.replace(/^[\s#*=_–—-]+|[\s*=_–—-]{1,40}$/g, ''));
  const week = WEEK.exec(text);
  const day = dayAtStart(week ? withoutJoiner(text.slice(week[0].length)) : text);
  if (!week) return day ? { day } : null;
  const from = Number(week[1] ?? week[3]);
  return { weeks: weekRange(from, Number(week[2] ?? week[4] ?? from)), day };
}

/** A cell of the week column: `2`, `1-4`, `1, 3`, `každý`. Empty when it names no possible week. */
export function readWeeks(cell: string): Week[] {
  if (/^(kazdy( tyzden)?|vsetky|all|every( week)?)$/.test(wordsOf(cell))) return [null];
  const ranges = plainNumbers(cell)
    .split(/ ?[,+&] ?| a /)
    .map((part) => {
      const [, from, to = from] = /^(?:[tw] ?)?(\d+)\.?(?:-(\d+)\.?)?$/i.exec(part) ?? [];
      return from ? weekRange(Number(from), Number(to)) : [];
    });
  return ranges.some((weeks) => weeks.length === 0) ? [] : [...new Set(ranges.flat())];
}

/** A cell of the day column: `2`, `2 – Nohy`, `Po`, or any name. */
export function readDayName(cell: string): DayName {
  const [, number, title = ''] = /^d? ?(\d\d?\d?)(?:[\s.:)–—-]+(\D.*)?)?$/i.exec(plainNumbers(cell)) ?? [];
  if (number) return { number: Number(number), title: withoutJoiner(title) };
  // Without its háček, Thursday's "Št" would be Wednesday's "St".
  const weekday = /^št\.?$/i.test(cell) ? 4 : weekdayOf(wordsOf(cell));
  return { number: weekday || null, title: oneLine(cell) };
}
