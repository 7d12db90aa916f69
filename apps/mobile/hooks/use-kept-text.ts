import { useEffect } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import { kept } from '@/services/offline/kept';
import type { CheckedForm } from './use-checked-form';

/** Keeps what is typed in a field on the device until the form is reset, for a form that can vanish unasked. */
export function useKeptText<Values extends FieldValues>(
  { setValue, watch }: CheckedForm<Values>,
  name: Path<Values>,
  key: string,
): void {
  useEffect(() => {
    const draft = kept(`draft/${key}`, '');
    if (draft.get()) setValue(name, draft.get() as PathValue<Values, Path<Values>>);
    // With no room on the device the text is still in the form.
    return watch((values) => void draft.set(values[name] ?? '').catch(() => undefined)).unsubscribe;
  }, [setValue, watch, name, key]);
}
