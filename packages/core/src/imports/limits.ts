export const MEGABYTE = 1024 * 1024;

export interface SheetLimits {
  bytes: number;
  /** Of an XLSX workbook, which is a ZIP archive. */
  unpackedBytes: number;
  /** Rows with something in them, on all sheets together. */
  rows: number;
  /** Rows times columns, empty cells included. */
  cells: number;
}

export const PLAN_SHEET_LIMITS: SheetLimits = {
  bytes: 5 * MEGABYTE,
  unpackedBytes: 20 * MEGABYTE,
  rows: 10_000,
  cells: 3_000_000,
};

export const MEMBER_SHEET_LIMITS: SheetLimits = {
  bytes: 40 * MEGABYTE,
  unpackedBytes: 64 * MEGABYTE,
  rows: 100_000,
  cells: 6_000_000,
};
