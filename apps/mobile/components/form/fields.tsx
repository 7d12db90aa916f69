import type { ComponentProps } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import { Checkbox } from '@/components/ui/checkbox';
import { Choice } from '@/components/ui/choice';
import { MultiChoice } from '@/components/ui/multi-choice';
import type { OptionGroupProps } from '@/components/ui/option-group';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { FormField, type Bound } from './form-field';

/** A number that came as a default is shown with a decimal comma. */
const asTyped = (value: unknown): string =>
  typeof value === 'number' ? String(value).replace('.', ',') : String(value ?? '');

export function FormText<Values extends FieldValues>({
  form,
  name,
  ...rest
}: Bound<Values> & TextFieldProps) {
  return (
    <FormField form={form} name={name}>
      {({ value, onChange, ...field }) => (
        <TextField
          {...field}
          value={asTyped(value)}
          onChangeText={onChange as (text: string) => void}
          {...rest}
        />
      )}
    </FormField>
  );
}

export function FormCheckbox<Values extends FieldValues>({
  form,
  name,
  ...rest
}: Bound<Values> & Pick<ComponentProps<typeof Checkbox>, 'label' | 'disabled'>) {
  return (
    <FormField form={form} name={name}>
      {({ value, onChange, error }) => (
        <Checkbox
          checked={Boolean(value)}
          onChange={onChange as (checked: boolean) => void}
          error={error}
          {...rest}
        />
      )}
    </FormField>
  );
}

export function FormChoice<Values extends FieldValues, Name extends Path<Values>>({
  form,
  name,
  ...rest
}: Bound<Values, Name> & OptionGroupProps<PathValue<Values, Name>>) {
  return (
    <FormField form={form} name={name}>
      {({ value, onChange, error }) => <Choice value={value} onChange={onChange} error={error} {...rest} />}
    </FormField>
  );
}

export function FormMultiChoice<Values extends FieldValues, Option>({
  form,
  name,
  ...rest
}: Bound<Values> & OptionGroupProps<Option>) {
  return (
    <FormField form={form} name={name}>
      {({ value, onChange, error }) => (
        <MultiChoice<Option>
          value={value ?? []}
          onChange={onChange as (value: Option[]) => void}
          error={error}
          {...rest}
        />
      )}
    </FormField>
  );
}
