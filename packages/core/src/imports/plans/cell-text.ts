/** Tells the coach something about the row being read. */
export type Report = (message: string) => void;

/** As in a spreadsheet, a leading apostrophe means "take this as it is written". */
export const LITERAL_MARK = "'";

export function isLiteral(cell: string): boolean {
  return cell.startsWith(LITERAL_MARK);
}

export function textOf(cell: string): string {
  return isLiteral(cell) ? cell.slice(1).trim() : cell;
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function joinNotes(...notes: string[]): string {
  return notes.filter(Boolean).join('\n');
}

export function shortened(text: string, most: number, report: Report): string {
  const letters = text.length > most ? [...text] : [];
  if (letters.length <= most) return text;
  report(`Text mal viac než ${most} znakov, preto je skrátený.`);
  return `${letters.slice(0, most - 1).join('')}…`;
}
