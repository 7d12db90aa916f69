import { HEADING_DEPTH, isBlank, type Sheet, type SheetRow } from '../sheet';
import { oneLine } from './cell-text';
import { countPlanHeadings, planColumnsOf, type PlanColumns } from './columns';
import { listColumnsOf } from './day-row';
import { detailIn } from './front-matter';
import { countSchemes } from './scheme';
import { dividerIn, type Table } from './table';

export interface Layout {
  /** What stands above the first headings. */
  above: SheetRow[];
  tables: Table[];
}

/** Under a table, only a row of several known headings starts another: "Tréning; Nohy" does not. */
function startsTable(columns: PlanColumns, cells: string[], previous: Table | undefined): boolean {
  if (cells.some(countSchemes)) return false;
  if (!previous) return detailIn(cells) === undefined;
  const known = Object.values(columns.of).flat().length + columns.weekly.length;
  return known > 1 || cells.join() === previous.heading.cells.join();
}

/** Headings on two rows: `Série` and `Opakovania` under a shared caption. */
function joinLowerHeadings(table: Table, cells: string[]): boolean {
  const count = cells.filter(Boolean).length;
  if (table.rows.length > 0 || count < 2 || countPlanHeadings(cells) < count) return false;
  const upper = table.heading.cells;
  const joined = (cells.length > upper.length ? cells : upper).map((_, at) => cells[at] || upper[at] || '');
  table.columns = planColumnsOf(joined) ?? table.columns;
  return true;
}

export function layoutOf(sheet: Sheet): Layout {
  const { above, tables }: Layout = { above: [], tables: [] };
  for (const { row, cells: written } of sheet.rows) {
    const cells = written.map((cell) => (isBlank(cell) ? '' : cell));
    const table = tables.at(-1);
    const columns = table || above.length < HEADING_DEPTH ? planColumnsOf(cells) : null;
    if (!columns && table && joinLowerHeadings(table, cells)) continue;
    if (!columns || !startsTable(columns, cells, table)) {
      (table?.rows ?? above).push({ row, cells });
      continue;
    }
    // A title such as "Tréning; Nohy" can pass for headings until the real ones follow it.
    if (tables.length === 1 && table?.rows.length === 0)
      above.push(...tables.splice(0).map(({ heading }) => heading));
    tables.push({ heading: { row, cells }, columns, rows: [] });
  }
  return { above, tables };
}

export function statesDays({ above, tables }: Layout): boolean {
  const tableStatesDays = ({ columns, rows }: Table): boolean =>
    columns.of.day.length > 0 ||
    Boolean(columns.marker?.day) ||
    rows.some(({ cells }) => dividerIn(cells, columns)?.day);
  return above.some(({ cells }) => dividerIn(cells)?.day) || tables.some(tableStatesDays);
}

/** The text of a row that holds nothing else, and is neither an exercise nor a divider. */
export function captionIn(row: SheetRow | undefined): string {
  const [first = '', second] = row?.cells.filter(Boolean) ?? [];
  return second === undefined && !countSchemes(first) && !dividerIn([first]) ? oneLine(first) : '';
}

/** Headings of filled columns that the plan has no place for. */
export function ignoredHeadings({ columns, rows }: Table): string[] {
  const listed = listColumnsOf(columns, rows)?.map(({ column }) => column) ?? [];
  const used = new Set([
    ...listed,
    ...Object.values(columns.of).flat(),
    ...columns.weekly.map(({ column }) => column),
  ]);
  const ignored = new Set<number>();
  for (const { cells } of rows.filter((row) => !dividerIn(row.cells, columns))) {
    cells.forEach((cell, column) => cell && !used.has(column) && ignored.add(column));
  }
  return [...ignored].map((column) => columns.headings[column] || `${column + 1}. stĺpec`);
}
