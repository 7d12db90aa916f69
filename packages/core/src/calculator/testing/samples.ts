import fc from 'fast-check';
import { DAY } from '../../time/calendar';
import { ACTIVITIES, GOALS, SEXES, type CalculatorInputs } from '../inputs';

export const aMan: CalculatorInputs = {
  sex: 'male',
  age: 30,
  heightCm: 180,
  weightKg: 80,
  activity: 1.55,
  goal: 'keep',
};

const tenths = (min: number, max: number) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);

export const anyInputs = fc.record({
  sex: fc.constantFrom(...SEXES),
  age: fc.integer({ min: 16, max: 90 }),
  heightCm: tenths(120, 230),
  weightKg: tenths(35, 250),
  activity: fc.constantFrom(...ACTIVITIES),
  goal: fc.constantFrom(...GOALS),
});

/** A weight saved on a morning, `day` days after 1 March 2027, with a target `balance` kcal from TDEE. */
export function aWeighIn(day: number, weightKg: number, balance = -500) {
  const createdAt = new Date(Date.parse('2027-03-01T06:00:00Z') + day * DAY).toISOString();
  return { id: createdAt, createdAt, weightKg, tdee: 2400, targetKcal: 2400 + balance };
}
