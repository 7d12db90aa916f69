import { check, checked } from '@coaching/core/http/check';
import { Refusal, type FieldErrors } from '@coaching/core/http/refusal';
import { useRef, useState } from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';
import { messageOf } from '@/services/api/client';
import { refreshShown } from '@/services/offline/shown';

export interface CheckedForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): void;
  /** True while `onSubmit` runs, and after it succeeded until something is typed again. */
  isSaving(): boolean;
  /** What went wrong that belongs to no field on the screen. */
  failure: { message: string; isTemporary: boolean } | undefined;
  /** How to bring each mounted field into view, in the order of the screen. */
  anchors: Map<string, () => void>;
}

interface Options<Values, Checked> {
  /** The endpoint's own schema, so that the form and the server agree. */
  schema: GenericSchema<Values, Checked>;
  defaults: NoInfer<DefaultValues<Values>>;
  onSubmit(values: NoInfer<Checked>): Promise<unknown>;
}

/** Errors show under their fields after the first submit, and the first wrong field is scrolled to. */
export function useCheckedForm<Values extends FieldValues, Checked>({
  schema,
  defaults,
  onSubmit,
}: Options<Values, Checked>): CheckedForm<Values> {
  const [anchors] = useState(() => new Map<string, () => void>());
  const saved = useRef<string>(undefined);
  const [failure, setFailure] = useState<CheckedForm<Values>['failure']>();
  const form = useForm<Values>({
    defaultValues: defaults,
    shouldFocusError: false,
    resolver(values) {
      const errors = {};
      for (const [name, message] of Object.entries(check(schema, values).fields ?? {}))
        set(errors, name, { message });
      return { values, errors };
    },
  });

  /** True when a field on the screen shows one of the errors. */
  function reveal(fields: FieldErrors = {}): boolean {
    const wrong = [...anchors].filter(([name]) => name in fields);
    for (const [name] of wrong) form.setError(name as Path<Values>, { message: fields[name] });
    wrong[0]?.[1]();
    return wrong.length > 0;
  }

  async function attempt(): Promise<void> {
    setFailure(undefined);
    try {
      await onSubmit(checked(schema, form.getValues()));
      saved.current = JSON.stringify(form.getValues());
      void refreshShown();
    } catch (error) {
      const refusal = error instanceof Refusal ? error : undefined;
      if (!reveal(refusal?.fields))
        setFailure({ message: messageOf(error), isTemporary: refusal?.isTemporary ?? true });
    }
  }

  const submitting = useRef(false);
  function submit(): void {
    if (submitting.current) return;
    submitting.current = true;
    void form
      .handleSubmit(attempt, attempt)()
      .finally(() => (submitting.current = false));
  }

  const isSaving = (): boolean => submitting.current || saved.current === JSON.stringify(form.getValues());

  return { ...form, submit, isSaving, failure, anchors };
}
