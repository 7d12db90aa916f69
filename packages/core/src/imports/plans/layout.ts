import { HEADING_DEPTH, isBlank, type Sheet, type SheetRow } from '../sheet';
import { planColumnsOf, type PlanColumns } from './columns';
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

export function layoutOf(sheet: Sheet): Layout {
  const layout: Layout = { above: [], tables: [] };
  for (const { row, cells: written } of sheet.rows) {
    const cells = written.map((cell) => (isBlank(cell) ? '' : cell));
    const table = layout.tables.at(-1);
    const columns = table || layout.above.length < HEADING_DEPTH ? planColumnsOf(cells) : null;
    if (!columns || !startsTable(columns, cells, table)) (table?.rows ?? layout.above).push({ row, cells });
    // A title such as "Tréning; Nohy" can pass for headings until the real ones follow it.
    else if (table?.rows.length === 0 && layout.tables.length === 1) {
      layout.above.push(table.heading);
      layout.tables = [{ heading: { row, cells }, columns, rows: [] }];
    } else layout.tables.push({ heading: { row, cells }, columns, rows: [] });
  }
  return layout;
}

export function statesDays({ above, tables }: Layout): boolean {
  return (
    above.some(({ cells }) => dividerIn(cells)?.day) ||
    tables.some(
      ({ columns, rows }) =>
        columns.of.day.length > 0 ||
        columns.marker?.day ||
        rows.some(({ cells }) => dividerIn(cells, columns)?.day),
    )
  );
}

/** Headings of filled columns that the plan has no place for. */
export function ignoredHeadings({ columns, rows }: Table): string[] {
  const listed = listColumnsOf(columns, rows)?.map(({ column }) => column) ?? [];
  const width = Math.max(0, ...rows.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, column) => column)
    .filter(
      (column) => (columns.unknown.includes(column) || !columns.headings[column]) && !listed.includes(column),
    )
    .filter((column) => rows.some(({ cells }) => cells[column] && !dividerIn(cells, columns)))
    .map((column) => columns.headings[column] || `${column + 1}. stĺpec`);
}
