import { quoted, wordsOf, type SheetRow } from '../sheet';
import { oneLine, textOf, type Report } from './cell-text';
import type { PlanColumns } from './columns';
import { readExercise } from './exercise';
import type { Outline } from './outline';
import { countSchemes, findScheme, type Scheme } from './scheme';
import { groupOf, splitLabel } from './supersets';

/** The order of a workout's parts, whatever the order of their columns. The third is for any other heading. */
const PARTS = [
  /rozcvic|zahriat|warm/,
  /hlavn|main/,
  /$^/,
  /core|stred|bruch|abs/,
  /[ck]ardio|finish|zaver|cool|strec/,
];
const OTHER_PART = 2;

export interface ListColumn {
  column: number;
  /** Some cell of the column holds exercises; the other columns are notes. */
  hasExercises: boolean;
}

/** The columns of a table that has a row per day, or null for one that has a row per exercise. */
export function listColumnsOf(columns: PlanColumns, rows: SheetRow[]): ListColumn[] | null {
  const { of, headings, weekly } = columns;
  if (of.sets.length + of.reps.length + of.scheme.length + weekly.length > 0) return null;
  const most = (column: number): number =>
    rows.reduce((count, { cells }) => Math.max(count, countSchemes(cells[column] ?? '')), 0);
  // A list typed into a CSV file without quotes runs on into columns that have no heading.
  const width = Math.max(0, ...rows.map(({ cells }) => cells.length));
  const unheaded = Array.from({ length: width }, (_, column) => column).filter((column) => !headings[column]);
  const unknown = [...columns.unknown, ...unheaded];
  const [name] = of.name;
  if (name !== undefined && most(name) <= 1 && !unknown.some(most)) return null;

  const partOf = (column: number): number => {
    const part = PARTS.findIndex((form) => form.test(wordsOf(headings[column] ?? '')));
    return part < 0 ? OTHER_PART : part;
  };
  const lists = [...of.name, ...of.dayTitle.filter(most), ...unknown];
  const known = lists.filter(
    (column) => !unknown.includes(column) || most(column) || partOf(column) !== OTHER_PART,
  );
  return [...known, ...of.note, ...of.detail, ...of.duration, ...of.rest, ...of.substitutes]
    .sort((a, b) => partOf(a) - partOf(b) || a - b)
    .map((column) => ({ column, hasExercises: lists.includes(column) && most(column) > 0 }));
}

/** Splits at a mark that can also be part of one exercise, so only where another exercise follows. */
function splitBetweenExercises(text: string, mark: string): string[] {
  const items: string[] = [];
  for (const piece of text.split(mark)) {
    const last = items.at(-1);
    if (last === undefined || (countSchemes(last) > 0 && countSchemes(piece) > 0)) items.push(piece);
    else items[items.length - 1] = last + mark + piece;
  }
  return items;
}

/** The name comes before the sets, or else after the reps: `3x8 drep`. */
function named({ before, sets, after }: Scheme): { name: string; sets: string } {
  if (before) return { name: before, sets: `${sets}x${after}` };
  const [, reps = '', name = ''] =
    /^(\S+(?: ?[-–] ?\d\S*)?(?: (?:s|se[ck]|min)\b)?) (\p{L}.*)$/u.exec(after) ?? [];
  return { name, sets: `${sets}x${reps}` };
}

function addItem(item: string, superset: string | null, outline: Outline, report: Report): void {
  const { label, name: text } = splitLabel(item);
  const scheme = findScheme(text);
  const written = scheme && named(scheme);
  if (written?.name) return outline.addExercise(readExercise(written, report), superset ?? groupOf(label));
  if (scheme) report(`${quoted(item)} nemá názov cviku, preto je v poznámke dňa.`);
  else if (/\d/.test(text)) report(`${quoted(item)} nemá tvar „cvik 3x10“, preto je v poznámke dňa.`);
  outline.addNote(item);
}

/** A row of a table that has a row per day, with `name 3x8; name 4x5` in its cells. */
export function addDayRow(cells: string[], lists: ListColumn[], outline: Outline, report: Report): void {
  for (const { column, hasExercises } of lists) {
    const cell = textOf(cells[column] ?? '');
    if (cell && !hasExercises) outline.addNote(cell);
    if (!cell || !hasExercises) continue;
    const items = cell.split(/[;\n|•]/).flatMap((line) => splitBetweenExercises(oneLine(line), ', '));
    for (const item of items.filter(Boolean)) {
      const joined = splitBetweenExercises(item, ' + ');
      for (const part of joined) addItem(part, joined.length > 1 ? item : null, outline, report);
    }
  }
}
