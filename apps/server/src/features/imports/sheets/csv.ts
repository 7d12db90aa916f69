import { Refusal } from '@coaching/core/http/refusal';
import { HEADING_DEPTH, tidyCell } from '@coaching/core/imports/sheet';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

const ENCODINGS = ['UTF-8', 'windows-1250', 'UTF-16'];
const DELIMITERS = [';', ',', '\t', '|'];
const HEAD_LENGTH = 64 * 1024;

function decode(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length });
  if (!encoding) {
    throw new Refusal('invalid', 'Súbor nie je tabuľka CSV ani XLSX. Uložte ho v jednom z týchto formátov.');
  }
  return new TextDecoder(encoding).decode(bytes);
}

/** The one that splits some row into the most known headings. Counting fields is misled by a title, or by lists in cells. */
function delimiterOf(text: string, countHeadings: (cells: string[]) => number): string | undefined {
  const head = text.slice(0, HEAD_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(head, { delimiter, newline: '\n', skipEmptyLines: 'greedy' });
    const split = data.slice(0, HEADING_DEPTH).filter((cells) => cells.length > 1);
    return Math.max(0, ...split.map((cells) => countHeadings(cells.map(tidyCell))));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Hands over each row as it is read, so that a file past its limits is refused without being held. */
export function readCsv(
  bytes: Uint8Array,
  countHeadings: (cells: string[]) => number,
  onRow: (cells: string[]) => void,
): void {
  const text = decode(bytes)
    .replace(/\r\n?/g, '\n')
    // Excel's note of the delimiter and a chat's code fence are not part of the table.
    .replace(/^(?:"?sep=."?|```\w*)(?=\n)|\n```\n*$/g, '');
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text, countHeadings),
    newline: '\n',
    fastMode: false,
    step({ data, errors }) {
      row += 1;
      if (errors.length > 0) {
        throw new Refusal(
          'invalid',
          `Riadok ${row}: Úvodzovky v bunke nie sú uzavreté, preto sa zvyšok súboru nedá prečítať.`,
        );
      }
      onRow(data);
    },
  });
}
