import Papa from 'papaparse';

export type CsvCell = string | number | null;

const BYTE_ORDER_MARK = '\ufeff';

/** What Excel would run as a formula. A negative number starts like one, but is safe. */
const FORMULA = /^(?!-\d+(,\d+)?$)[=+\-@\t\r]/;

/** Rows as Slovak Excel opens them: UTF-8 with its mark, semicolons and decimal commas. */
export function writeCsv(rows: CsvCell[][]): string {
  const cells = rows.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? `${cell}`.replace('.', ',') : cell)),
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse(cells, { delimiter: ';', escapeFormulae: FORMULA })}\r\n`;
}
