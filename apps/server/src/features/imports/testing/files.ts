import type { Endpoint } from '@coaching/core/http/endpoint';
import { FILE_FIELD } from '@coaching/core/uploads/contract';
import writeExcelFile from 'write-excel-file/node';
import type { Client } from '../../../testing/client';

export const csv = (...lines: string[]) => ({ name: 'skuska.csv', bytes: Buffer.from(lines.join('\n')) });

type Value = string | number | Date | null;

export async function workbook(sheets: Record<string, Value[][]>) {
  const cellOf = (value: Value) => (value instanceof Date ? { value, format: 'd.m.yyyy h:mm' } : value);
  const written = Object.entries(sheets).map(([sheet, rows]) => ({
    sheet,
    data: rows.map((row) => row.map(cellOf)),
  }));
  return { name: 'skuska.xlsx', bytes: await writeExcelFile(written).toBuffer() };
}

/** A real multipart request, with whatever reply it gets. */
export function sendSheet(user: Client, to: Endpoint, file: { name: string; bytes: Uint8Array }, query = {}) {
  const body = new FormData();
  body.set(FILE_FIELD, new Blob([new Uint8Array(file.bytes)]), file.name);
  return user.attempt(to, { query, body });
}
