import type { CalculatorInputs } from '@coaching/core/calculator/inputs';
import { formatNumber } from '@coaching/core/text/numbers';
import { now } from '../clock';
import { kept } from '../offline/kept';

export const AMOUNTS = ['age', 'heightCm', 'weightKg'] as const;

export type Amount = (typeof AMOUNTS)[number];

/** The form as it is typed. */
export type TypedInputs = Record<Amount, string> &
  Partial<Pick<CalculatorInputs, 'sex' | 'activity'>> &
  Pick<CalculatorInputs, 'goal'>;

export interface Draft {
  typed: TypedInputs;
  /** The form shows whichever is newer: this, or the latest saved result. */
  changedAt: number;
}

export const BLANK_DRAFT: Draft = {
  typed: { age: '', heightCm: '', weightKg: '', goal: 'keep' },
  changedAt: 0,
};

export const keptDraft = kept('calculator/draft', BLANK_DRAFT);

export function asTyped({ sex, age, heightCm, weightKg, activity, goal }: CalculatorInputs): TypedInputs {
  return {
    sex,
    age: String(age),
    heightCm: formatNumber(heightCm),
    weightKg: formatNumber(weightKg),
    activity,
    goal,
  };
}

export function reuseInputs(inputs: CalculatorInputs): Promise<void> {
  return keptDraft.set({ typed: asTyped(inputs), changedAt: now().getTime() });
}
