import { quoted, type Sheet } from '../sheet';
import { textOf } from './cell-text';
import { assertOneTable } from './columns';
import { detailIn, planTitle, readDetail, type FrontMatter } from './front-matter';
import { captionIn, statesDays, type Layout } from './layout';
import { readMarker } from './markers';
import type { Outline } from './outline';
import type { Reporter } from './reporter';
import { countSchemes } from './scheme';
import { assertRowPerExercise, dividerIn, enterMarker, rowReaderFor, type SheetContext } from './table';

/** What all the sheets of one plan add to. */
export interface PlanSoFar {
  reporter: Reporter;
  outline: Outline;
  details: FrontMatter;
  hasManySheets: boolean;
}

function readAbove(cells: string[], details: FrontMatter, context: SheetContext): void {
  const { report } = context;
  const [first = '', second] = cells.filter(Boolean);
  const detail = detailIn(cells);
  const divider = dividerIn(cells);
  if (detail) Object.assign(details, second && readDetail(detail, second, report));
  else if (divider) enterMarker(divider, context);
  else if (second === undefined && !first.startsWith('#')) details.title ||= planTitle(textOf(first), report);
  else if (cells.some(countSchemes)) report(`Riadok ${quoted(first)} je nad hlavičkou, preto sa vynechal.`);
}

export function readSheet(sheet: Sheet, layout: Layout, plan: PlanSoFar): void {
  const { reporter, outline, details } = plan;
  const { above, tables } = layout;
  const named = readMarker(sheet.name ?? '');
  const hasDays = Boolean(named?.day) || statesDays(layout);
  const context = { outline, report: reporter.report, sheetDay: named?.day, statesDays: hasDays };
  // Where nothing else tells days apart, repeated headings do, each under its day's name.
  const isDayPerTable = !hasDays && tables.length > 1;

  outline.startSheet();
  if (named?.weeks) outline.enterWeeks(named.weeks);
  if (named?.day) outline.startDay(named.day);
  if (!named && !hasDays && plan.hasManySheets) outline.startDay({ number: null, title: sheet.name ?? '' });
  for (const { row, cells } of above) reporter.at(sheet, row, () => readAbove(cells, details, context));

  tables.forEach((table, index) => {
    const { heading, columns, rows } = table;
    reporter.at(sheet, heading.row, () => {
      assertOneTable(columns);
      assertRowPerExercise(table);
      if (columns.weekly.length > 0) outline.enterWeeks(columns.weekly.flatMap(({ weeks }) => weeks));
      if (columns.marker) enterMarker(columns.marker, context);
      if (!isDayPerTable) return;
      if (index > 0) reporter.report('Hlavička sa opakuje a dni nie sú označené, preto tu začína nový deň.');
      outline.startDay({ number: null, title: captionIn((tables[index - 1]?.rows ?? above).at(-1)) });
    });
    const endsWithNextCaption = isDayPerTable && index < tables.length - 1 && captionIn(rows.at(-1));
    const readRow = rowReaderFor(table, context);
    for (const row of endsWithNextCaption ? rows.slice(0, -1) : rows)
      reporter.at(sheet, row.row, () => readRow(row));
  });
}
