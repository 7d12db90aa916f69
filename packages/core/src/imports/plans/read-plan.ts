import { Refusal } from '../../http/refusal';
import { PLAN_LIMITS } from '../../plans/plan-input';
import { placeOf, problemAt, quoted, type Problem, type Sheet, type SheetRow } from '../sheet';
import { oneLine, textOf, type Report } from './cell-text';
import { assertOneTable } from './columns';
import { detailIn, planTitle, readDetail, type FrontMatter } from './front-matter';
import { ignoredHeadings, layoutOf, statesDays, type Layout } from './layout';
import { readMarker } from './markers';
import { Outline } from './outline';
import { scheduleOf } from './schedule';
import { countSchemes } from './scheme';
import type { SheetPlan } from './sheet-plan';
import { dividerIn, enterMarker, rowReaderFor, type SheetContext } from './table';

export interface PlanReading {
  plan: SheetPlan;
  problems: Problem[];
  /** Filled columns and whole sheets that the plan has no place for. */
  ignoredColumns: string[];
  ignoredSheets: string[];
}

const NO_HEADINGS =
  'Nenašla sa hlavička tabuľky. Plán potrebuje stĺpce „Cvik“, „Série“ a „Opakovania“, alebo stĺpec „Deň“ a vedľa neho cviky v tvare „drep 3x10“. Pomôže vám šablóna.';
const NO_EXERCISES = 'Pod hlavičkou nie je žiadny cvik so sériami alebo opakovaniami. Pomôže vám šablóna.';
/** Twice the longest text of a plan, since an emoji takes two places. */
const LONGEST_CELL = PLAN_LIMITS.descriptionLength * 2 + 1;

/** Reads the sheets in turn, and knows which row it is at. */
class PlanReader {
  readonly problems: Problem[] = [];
  readonly details: FrontMatter = {};
  readonly report: Report = (message) => {
    const last = this.problems.at(-1);
    const isRepeat = last?.message === message && last.row === this.place.row;
    if (!isRepeat) this.problems.push({ ...this.place, message });
  };
  readonly outline = new Outline(this.report);
  place: Omit<Problem, 'message'> = { row: 1 };

  readSheet(sheet: Sheet, layout: Layout, isOnlySheet: boolean): void {
    const { outline, report } = this;
    const named = readMarker(sheet.name ?? '');
    const context = {
      outline,
      report,
      sheetDay: named?.day,
      statesDays: Boolean(named?.day) || statesDays(layout),
    };
    const at = <Result>(row: SheetRow, read: (row: SheetRow) => Result): Result => this.at(sheet, row, read);

    outline.startSheet();
    if (named?.weeks) outline.enterWeeks(named.weeks);
    if (named?.day) outline.startDay(named.day);
    else if (!context.statesDays && !named && !isOnlySheet)
      outline.startDay({ number: null, title: sheet.name ?? '' });
    for (const row of layout.above) at(row, ({ cells }) => this.readAbove(cells, context));

    for (const table of layout.tables) {
      const { marker, weekly } = table.columns;
      const previous = layout.tables[layout.tables.indexOf(table) - 1];
      at(table.heading, () => {
        assertOneTable(table.columns);
        if (weekly.length > 0) outline.enterWeeks(weekly.flatMap(({ weeks }) => weeks));
        if (marker) enterMarker(marker, context);
        else if (previous && !context.statesDays) this.startUnmarkedDay(previous.rows.at(-1));
      });
      const readRow = rowReaderFor(table, context);
      const hasNext = table !== layout.tables.at(-1);
      const rows =
        hasNext && !context.statesDays && loneText(table.rows.at(-1)) ? table.rows.slice(0, -1) : table.rows;
      for (const row of rows) at(row, readRow);
    }
  }

  private at<Result>(sheet: Sheet, row: SheetRow, read: (row: SheetRow) => Result): Result {
    const { message: _, ...place } = problemAt(sheet, row.row, '');
    this.place = place;
    try {
      return read(row);
    } catch (error) {
      throw error instanceof Refusal ? new Refusal(error.code, `${placeOf(place)}: ${error.message}`) : error;
    }
  }

  /** Where nothing else tells days apart, repeated headings do, under the day's name if there is one. */
  private startUnmarkedDay(rowAbove: SheetRow | undefined): void {
    this.report('Hlavička sa opakuje a dni nie sú označené, preto tu začína nový deň.');
    this.outline.startDay({ number: null, title: oneLine(loneText(rowAbove)) });
  }

  private readAbove(cells: string[], context: SheetContext): void {
    const [first = '', second] = cells.filter(Boolean);
    const detail = detailIn(cells);
    const divider = dividerIn(cells);
    if (detail) Object.assign(this.details, second && readDetail(detail, second, this.report));
    else if (divider) enterMarker(divider, context);
    else if (second !== undefined && cells.some(countSchemes))
      this.report(`${quoted(first)} je nad hlavičkou, preto sa vynechal.`);
    else if (second === undefined && !first.startsWith('#'))
      this.details.title ||= planTitle(textOf(first), this.report);
  }
}

/** The text of a row that holds nothing else, and is neither an exercise nor a divider. */
function loneText(row: SheetRow | undefined): string {
  const [first = '', second] = row?.cells.filter(Boolean) ?? [];
  return second === undefined && !countSchemes(first) && !readMarker(first) ? first : '';
}

function assertShortCells(sheet: Sheet): void {
  const long = sheet.rows.find(({ cells }) => cells.some((cell) => cell.length > LONGEST_CELL));
  if (long)
    throw new Refusal('tooLarge', `${placeOf(problemAt(sheet, long.row, ''))}: Text v bunke je pridlhý.`);
}

/** `fallbackTitle` names a plan that has no title above its table. */
export function readPlan(sheets: Sheet[], fallbackTitle: string): PlanReading {
  sheets.forEach(assertShortCells);
  const laidOut = sheets.map((sheet) => ({ sheet, layout: layoutOf(sheet) }));
  const readable = laidOut.filter(({ layout }) => layout.tables.length > 0);
  if (readable.length === 0) throw new Refusal('invalid', NO_HEADINGS);

  const reader = new PlanReader();
  for (const { sheet, layout } of readable) reader.readSheet(sheet, layout, readable.length === 1);
  const { title, description = '', level = 'beginner', weeks = 0 } = reader.details;
  const schedule = scheduleOf(reader.outline, weeks, reader.report);
  if (schedule.days.every(({ exercises }) => exercises.length === 0))
    throw new Refusal('invalid', NO_EXERCISES);

  return {
    plan: {
      title: title || planTitle(fallbackTitle, () => {}) || 'Nový plán',
      description,
      level,
      ...schedule,
    },
    problems: reader.problems,
    ignoredColumns: [...new Set(readable.flatMap(({ layout }) => layout.tables.flatMap(ignoredHeadings)))],
    ignoredSheets: laidOut.flatMap(({ sheet, layout }) => (layout.tables.length === 0 && sheet.name) || []),
  };
}
