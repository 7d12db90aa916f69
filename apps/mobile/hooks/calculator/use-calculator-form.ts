import { calculatorInputs, type CalculatorInputs } from '@coaching/core/calculator/inputs';
import { check } from '@coaching/core/http/check';
import { useSelector } from '@legendapp/state/react';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { asTyped, BLANK_DRAFT, keptDraft, type Draft, type TypedInputs } from '@/services/calculator/draft';
import { now } from '@/services/clock';
import type { ShownResult } from './use-unsent-results';

export type FieldName = keyof CalculatorInputs;

export interface CalculatorForm {
  typed: TypedInputs;
  /** Undefined while any field is wrong or empty. */
  inputs?: CalculatorInputs;
  errors: Partial<Record<FieldName, string>>;
  change<Name extends FieldName>(name: Name, value: TypedInputs[Name]): void;
}

/** Starts from the last values, whether they were typed, saved on any device or taken from the history. */
export function useCalculatorForm(latest: ShownResult | undefined): CalculatorForm {
  const [edited, setEdited] = useState(BLANK_DRAFT);
  // The stored copy of an edit arrives a moment after it, and is no reason to draw again.
  const stored = useSelector(() => (keptDraft.get().changedAt > edited.changedAt ? keptDraft.get() : edited));
  const draft = useMemo((): Draft => {
    const savedAt = latest ? Date.parse(latest.createdAt) : 0;
    return latest && savedAt > stored.changedAt ? { typed: asTyped(latest), changedAt: savedAt } : stored;
  }, [latest, stored]);

  const shown = useRef(draft);
  useLayoutEffect(() => void (shown.current = draft), [draft]);
  const change = useCallback<CalculatorForm['change']>((name, value) => {
    const { typed, changedAt } = shown.current;
    shown.current = {
      typed: { ...typed, [name]: value },
      changedAt: Math.max(now().getTime(), changedAt + 1),
    };
    setEdited(shown.current);
    // A full device only costs the prefill; a save reports it.
    keptDraft.set(shown.current).catch(() => undefined);
  }, []);

  const { value, fields } = useMemo(() => check(calculatorInputs, draft.typed), [draft.typed]);
  return { typed: draft.typed, inputs: value, errors: fields ?? {}, change };
}
