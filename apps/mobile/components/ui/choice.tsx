import { OptionGroup, type OptionGroupProps } from './option-group';

export type ChoiceProps<T> = OptionGroupProps<T> & {
  value: T | null | undefined;
  onChange: (value: T) => void;
};

export function Choice<T>({ value, onChange, ...rest }: ChoiceProps<T>) {
  return <OptionGroup {...rest} role="radio" chosen={[value]} onPick={onChange} />;
}
