import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { kept, type Kept } from '@/services/offline/kept';
import type { CheckedForm } from './use-checked-form';

type Edit = { field: string; from: unknown; to: unknown };

/** `overtaken`: someone has since saved another value in one of the edited fields. */
export type Restored = 'restored' | 'overtaken';

export const keptEdits = (key: string): Kept<Edit[] | null> => kept<Edit[] | null>(`edits/${key}`, null);

const differ = (one: unknown, other: unknown): boolean => JSON.stringify(one) !== JSON.stringify(other);

/**
 * Keeps the changes to these fields on the device until the form is reset, for a form that can vanish unasked.
 * `fields` must be a constant. Tells whether the form opened with changes from an earlier visit.
 */
export function useKeptEdits<Values extends FieldValues>(
  { getValues, reset, watch }: CheckedForm<Values>,
  key: string,
  fields: readonly (keyof Values & string)[],
): Restored | undefined {
  // A deep copy, since the form changes its values in place.
  const [stored] = useState<FieldValues>(() => JSON.parse(JSON.stringify(getValues())));
  const [earlier] = useState(
    () =>
      keptEdits(key)
        .get()
        ?.filter(({ field, to }) => differ(stored[field], to)) ?? [],
  );

  useEffect(() => {
    const values = Object.fromEntries(earlier.map(({ field, to }) => [field, to]));
    if (earlier.length > 0) reset({ ...getValues(), ...values }, { keepDefaultValues: true });
  }, [earlier, getValues, reset]);

  useEffect(
    () =>
      watch(() => {
        const edits = fields
          .map((field) => ({ field, from: stored[field], to: getValues()[field] }))
          .filter(({ from, to }) => differ(from, to));
        // With no room on the device the text is still in the form.
        keptEdits(key)
          .set(edits.length > 0 ? edits : null)
          .catch(() => undefined);
      }).unsubscribe,
    [watch, getValues, stored, key, fields],
  );

  if (earlier.length === 0) return undefined;
  return earlier.some(({ field, from }) => differ(stored[field], from)) ? 'overtaken' : 'restored';
}
