import { OptionGroup, type OptionGroupProps } from './option-group';

export type MultiChoiceProps<T> = OptionGroupProps<T> & {
  value: readonly T[];
  onChange: (value: T[]) => void;
};

export function MultiChoice<T>({ value, onChange, ...rest }: MultiChoiceProps<T>) {
  const toggle = (picked: T) =>
    onChange(value.includes(picked) ? value.filter((each) => each !== picked) : [...value, picked]);
  return <OptionGroup {...rest} role="checkbox" chosen={value} onPick={toggle} />;
}
