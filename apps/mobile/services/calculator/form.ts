import { calculate, type Figures } from '@coaching/core/calculator/energy';
import { calculatorInputs, type CalculatorInputs } from '@coaching/core/calculator/inputs';
import { macroShares, type MacroShare } from '@coaching/core/calculator/macros';
import { check } from '@coaching/core/http/check';
import { now } from '../clock';
import { asTyped, keptDraft, type Draft, type TypedInputs } from './draft';

export type FieldName = keyof CalculatorInputs;

interface FormState {
  typed: TypedInputs;
  /** Undefined while any field is wrong or empty. */
  inputs?: CalculatorInputs;
  figures?: Figures;
  shares?: MacroShare[];
  errors: Partial<Record<FieldName, string>>;
}

export interface CalculatorForm {
  /** Each part of the screen picks what it shows with `useSelector`, so that a keystroke redraws only what it changes. */
  read(): FormState;
  change<Name extends FieldName>(name: Name, value: TypedInputs[Name]): void;
}

/** Starts from the last values, whether they were typed, saved on any device or taken from the history. */
export function calculatorForm(
  latest: (CalculatorInputs & { createdAt: string }) | undefined,
): CalculatorForm {
  const saved = latest && { typed: asTyped(latest), changedAt: Date.parse(latest.createdAt) };
  let state: FormState | undefined;

  function draft(): Draft {
    const own = keptDraft.get();
    return saved && saved.changedAt > own.changedAt ? saved : own;
  }

  return {
    read() {
      const { typed } = draft();
      if (state?.typed === typed) return state;
      const { value, fields = {} } = check(calculatorInputs, typed);
      const figures = value && calculate(value);
      return (state = { typed, inputs: value, figures, shares: figures && macroShares(figures), errors: fields });
    },
    change(name, value) {
      const { typed, changedAt } = draft();
      keptDraft.jot({
        typed: { ...typed, [name]: value },
        changedAt: Math.max(now().getTime(), changedAt + 1),
      });
    },
  };
}
