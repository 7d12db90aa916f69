import { useSyncExternalStore } from 'react';
import type { CalculatorForm, FormState } from '@/services/calculator/form';

/** Each part of the screen picks what it shows, so that a keystroke redraws only what it changes. `pick` must make no new object. */
export function useFormPart<Part>(form: CalculatorForm, pick: (state: FormState) => Part): Part {
  return useSyncExternalStore(form.subscribe, () => pick(form.read()));
}
