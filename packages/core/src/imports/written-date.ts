import { isRealDay } from '../http/fields';
import { fold } from '../text/fold';
import { DAY, type Day } from '../time/calendar';

export interface WrittenDate {
  /** The day when the date is read day first, if that is a real one. */
  dayFirst: Day | null;
  /** The same, month first. The two differ only for a form such as `1/2/2027`. */
  monthFirst: Day | null;
  /** `23:59:00` */
  time: string | null;
  /** `Z` or `+01:00` */
  zone: string | null;
}

/** Slovak, Czech and English names, and Roman numerals. */
const MONTHS = [
  /^(jan|led|i$)/,
  /^(feb|unor|ii$)/,
  /^(mar|brez|iii$)/,
  /^(apr|dub|iv$)/,
  /^(maj|may|kvet|v$)/,
  /^(jun|cerven$|cervna|vi$)/,
  /^(jul|cervenec|cervence|vii$)/,
  /^(aug|srp|viii$)/,
  /^(sep|zari|ix$)/,
  /^(o[ck]t|rij|x$)/,
  /^(nov|list|xi$)/,
  /^(dec|pros|xii$)/,
];

const CLOCK =
  /(?:t|,? (?:o |at )?)(\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?([ap]m)? ?(z|utc|gmt)? ?(?:([+-]\d\d):?(\d\d)?)?$/;
const SERIAL_OF_1970 = 25_569;

/** 1 to 12 for a folded name, otherwise 0. */
export function monthNamed(name: string): number {
  return MONTHS.findIndex((month) => month.test(name)) + 1;
}

const twoDigits = (value: string | number): string => String(value).padStart(2, '0');

function realDay(year = '', month: string | number = '', date = ''): Day | null {
  const day = `${year.length === 2 ? `20${year}` : year}-${twoDigits(month)}-${twoDigits(date)}`;
  return isRealDay(day) ? day : null;
}

function unambiguousDay(text: string): Day | null {
  let parts = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (parts) return realDay(parts[1], parts[2], parts[3]);
  parts = /^(\d\d?) ?\. ?(\d\d?) ?[. ] ?(\d{4}|\d\d)\.?$/.exec(text);
  if (parts) return realDay(parts[3], parts[2], parts[1]);
  parts = /^(?:[a-z]+,? )?(\d\d?)(?:st|nd|rd|th)?[-./ ]*([a-z]+)[-./, ]+(\d{4}|\d\d)$/.exec(text);
  const month = monthNamed(parts?.[2] ?? '');
  if (parts && month) return realDay(parts[3], month, parts[1]);
  parts = /^(?:[a-z]+,? )?([a-z]+)\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/.exec(text);
  return parts && realDay(parts[3], monthNamed(parts[1] ?? ''), parts[2]);
}

function daysOf(text: string): Pick<WrittenDate, 'dayFirst' | 'monthFirst'> {
  const [, first, second, year] =
    /^(\d\d?) ?\/ ?(\d\d?) ?\/ ?(\d{4}|\d\d)$/.exec(text) ?? /^(\d\d?)-(\d\d?)-(\d{4})$/.exec(text) ?? [];
  if (year) return { dayFirst: realDay(year, second, first), monthFirst: realDay(year, first, second) };
  const day = unambiguousDay(text);
  return { dayFirst: day, monthFirst: day };
}

/** A spreadsheet's count of days or a Unix time, written out; any other text as it is. */
function spelledOut(text: string): string {
  if (/^[12]\d{9}$/.test(text)) return new Date(Number(text) * 1000).toISOString().toLowerCase();
  if (!/^[3-7]\d{4}([.,]\d+)?$/.test(text)) return text;
  return dateCellText(new Date((Number(text.replace(',', '.')) - SERIAL_OF_1970) * DAY));
}

/** A workbook's date has no zone, so its UTC fields are what the sheet shows. One before 1905 is a bare time. */
export function dateCellText(date: Date): string {
  const shown = new Date(Math.round(date.getTime() / 1000) * 1000).toJSON() ?? '';
  const [day, time] = [shown.slice(0, 10), shown.slice(11, 19)];
  if (day < '1905') return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

export function readWrittenDate(cell: string): WrittenDate | null {
  const text = spelledOut(fold(cell.slice(0, 60)));
  const clock = CLOCK.exec(text);
  const days = daysOf(text.slice(0, clock?.index));
  if (!days.dayFirst && !days.monthFirst) return null;
  if (!clock) return { ...days, time: null, zone: null };

  const [, hours, minutes, seconds = '00', half, utc, zoneHours, zoneMinutes = '00'] = clock;
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  const time = `${twoDigits(hour)}:${minutes}:${seconds}`;
  const zone = zoneHours ? `${zoneHours}:${zoneMinutes}` : utc ? 'Z' : null;
  return Number.isNaN(Date.parse(`2000-01-01T${time}${zone ?? 'Z'}`)) ? null : { ...days, time, zone };
}
