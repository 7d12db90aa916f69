import { workOut } from './energy';
import type { CalculatorInputs } from './inputs';

export type Caution = 'minorLosing' | 'underweightLosing' | 'floor' | 'floorIsNoDeficit' | 'noCarbs';

const ADULT_AGE = 18;

/** BMI under 18.5, compared in whole numbers so that exactly 18.5 is not under. */
function isUnderweight({ weightKg, heightCm }: CalculatorInputs): boolean {
  return Math.round(weightKg * 10) * 1_000_000 < 185 * Math.round(heightCm * 10) ** 2;
}

/** What the user should know about her result, the gravest first. None of it changes a figure. */
export function cautionsFor(inputs: CalculatorInputs): Caution[] {
  const { figures, workings } = workOut(inputs);
  const cautions: Caution[] = [];
  if (inputs.goal === 'lose' && inputs.age < ADULT_AGE) cautions.push('minorLosing');
  if (inputs.goal === 'lose' && isUnderweight(inputs)) cautions.push('underweightLosing');
  if (figures.targetKcal > workings.adjustedKcal) {
    cautions.push(figures.targetKcal >= figures.tdee ? 'floorIsNoDeficit' : 'floor');
  }
  if (figures.carbsG === 0) cautions.push('noCarbs');
  return cautions;
}
