import { validateIBAN, ValidationErrorsIBAN as Fault } from 'ibantools';
import * as v from 'valibot';

const CAUSES: [Fault, string][] = [
  [Fault.NoIBANProvided, 'Zadajte IBAN.'],
  [Fault.NoIBANCountry, 'IBAN sa musí začínať kódom krajiny, napríklad SK.'],
  [Fault.WrongBBANLength, 'IBAN nemá dĺžku platnú pre svoju krajinu. Slovenský má 24 znakov.'],
];

function faultOf(value: string): string | undefined {
  const { valid, errorCodes } = validateIBAN(value);
  if (valid) return undefined;
  return (
    CAUSES.find(([fault]) => errorCodes.includes(fault))?.[1] ??
    'IBAN nie je platný. Skontrolujte, či v ňom nie je preklep.'
  );
}

/** Takes spaces, dashes, lower case and a leading "IBAN", as people copy it from their bank. */
export const iban = v.pipe(
  v.string(),
  v.maxLength(80, 'IBAN je príliš dlhý.'),
  v.transform((typed) =>
    typed
      .toUpperCase()
      .replace(/[\s-]/g, '')
      .replace(/^IBAN:?/, ''),
  ),
  v.check(
    (value) => !faultOf(value),
    ({ input }) => faultOf(input) ?? '',
  ),
);

export function formatIban(value: string): string {
  return value.replace(/.{4}(?!$)/g, '$& ');
}
