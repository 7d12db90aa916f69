import { Refusal } from '../http/refusal';
import { MEGABYTE, type SheetLimits } from './limits';
import { formatAmount, formatNumber } from '../text/numbers';

const megabytes = (bytes: number): string => formatAmount(bytes / MEGABYTE, 'MB');

export function fileTooLarge({ bytes }: SheetLimits): Refusal {
  return new Refusal('tooLarge', `Súbor môže mať najviac ${megabytes(bytes)}. Rozdeľte ho na menšie.`);
}

export function unpacksTooLarge({ unpackedBytes }: SheetLimits): Refusal {
  return new Refusal(
    'tooLarge',
    `Zošit má po rozbalení viac než ${megabytes(unpackedBytes)}. Uložte ho ako CSV.`,
  );
}

export function tooManyRows({ rows }: SheetLimits): Refusal {
  return new Refusal(
    'tooLarge',
    `Súbor môže mať najviac ${formatNumber(rows)} riadkov. Rozdeľte ho na menšie.`,
  );
}

export function tooManyCells({ cells }: SheetLimits): Refusal {
  return new Refusal(
    'tooLarge',
    `Tabuľka zaberá viac než ${formatNumber(cells)} buniek. Odstráňte nepotrebné stĺpce a riadky.`,
  );
}
