import { wordsOf } from '../sheet';

/** Each role's headings, the most trusted first. */
const HEADINGS = {
  email: [
    /^((customer|user|member|subscriber) )?e? ?mail( address| adresa| clena| zakaznika| klienta)?$/,
    /^(billing e ?mail|(e ?)?mailova adresa|(kontaktny|prihlasovaci|fakturacny) e ?mail)/,
    /^(?!.*(affiliate|partner|referr|sender|admin)).*\be? ?mail\b/,
  ],
  status: [
    /^((subscription|membership) status|(stav|status) (clenstva|clenstvi|predplatneho))$/,
    /^(stav|status|state)$/,
    /^((payment|order|member) status|stav (platby|objednavky|uhrady))$/,
  ],
  /** A yes or no, or the day or amount of the payment. */
  paid: [/^(zaplatene|uhradene|zaplaceno|uhrazeno|paid|aktivn[ye]|active)( dna| dne| on| at)?$/],
  paidOn: [/^(datum (platby|uhrady|zaplatenia)|payment date|date paid)$/],
  paidUntil: [
    /^(clenstvo |predplatne )?(plat\w+|zaplat\w+|zaplac\w+|uhra\w+|predplat\w+|aktivn\w+|clenstv\w+|pristup) do\b/,
    /^((paid|valid|active|access) (until|till|through|thru|to)|current period end)\b/,
    /^(datum )?(do|until)$/,
  ],
  nextPayment: [
    /^(next (payment|billing|renewal)|renewal date|(dalsia|dalsi|nasledujuca) platba|datum dalsej platby)\b/,
  ],
  end: [
    /^(membership |subscription )?(expires?|expiry|expiration|enddate|ends?|ended)( date| at| on)?( utc| gmt)?$/,
    /^(datum )?(koniec|konec|konca|konci|ukoncen\w+|e(x|ks)s?pir\w+|vyprs\w+|platnost)( clenstva| platnosti| predplatneho)?$/,
  ],
  product: [
    /^(program|plan|polozka|produkt|product( name)?|item|membership|clenstvo|level|balik|typ clenstva)$/,
  ],
} satisfies Record<string, RegExp[]>;

type Role = keyof typeof HEADINGS;

export type MemberColumns = Record<Role, number[]> & {
  width: number;
  /** Whether a time without a zone is in UTC, as shop systems export it, rather than in Bratislava. */
  inUtc: boolean;
};

const UTC_EXPORT = /^(subscription status|next payment date|expires at)$|\b(utc|gmt)$/;

function rolesOf(headings: string[]): Record<Role, number[]> {
  const columnsLike = (form: RegExp): number[] =>
    headings.flatMap((heading, column) => (form.test(heading) ? [column] : []));
  const roles = Object.entries(HEADINGS).map(([role, forms]) => [
    role,
    [...new Set(forms.flatMap(columnsLike))],
  ]);
  return Object.fromEntries(roles);
}

/** An address in a cell makes the row a member's, whatever words it holds. */
function headingsOf(cells: string[]): string[] {
  return cells.some((cell) => cell.includes('@')) ? [] : cells.map(wordsOf);
}

export function countMemberHeadings(cells: string[]): number {
  return new Set(Object.values(rolesOf(headingsOf(cells))).flat()).size;
}

/** Null unless the row heads a table with an e-mail column and something that dates the membership. */
export function memberColumnsOf(cells: string[]): MemberColumns | null {
  const headings = headingsOf(cells);
  const roles = rolesOf(headings);
  const dates = [roles.paidUntil, roles.nextPayment, roles.end, roles.paidOn, roles.paid].flat();
  if (roles.email.length === 0 || dates.length === 0) return null;
  return { ...roles, width: cells.length, inUtc: headings.some((heading) => UTC_EXPORT.test(heading)) };
}

export function hasEmailHeading(cells: string[]): boolean {
  return rolesOf(headingsOf(cells)).email.length > 0;
}

export function hasEndColumn({ paidUntil, nextPayment, end }: MemberColumns): boolean {
  return paidUntil.length + nextPayment.length + end.length > 0;
}
