import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cautionsFor } from './cautions';
import { calculate } from './energy';
import type { CalculatorInputs } from './inputs';
import { kcalOf, macroShares } from './macros';
import { aMan, anyInputs } from './testing/samples';

const SEEDED = { seed: 6, numRuns: 5000 };

/** The published rule in exact decimals of twelve places, read from the digits of each number. */
function byDecimals({ sex, age, heightCm, weightKg, activity, goal }: CalculatorInputs) {
  const ONE = 10n ** 12n;
  const exact = (value: number) => {
    const [whole, fraction = ''] = String(value).split('.');
    return BigInt(whole + fraction.padEnd(12, '0'));
  };
  const times = (a: bigint, b: number) => (a * exact(b)) / ONE;
  const round = (value: bigint) => Number((value + ONE / 2n) / ONE);
  const bmr =
    times(exact(weightKg), 10) +
    times(exact(heightCm), 6.25) -
    times(exact(age), 5) +
    exact(sex === 'male' ? 5 : -161);
  const tdee = round(times(bmr, activity));
  const targetKcal = Math.max(tdee + { lose: -500, keep: 0, gain: 300 }[goal], sex === 'male' ? 1500 : 1200);
  const protein = times(exact(weightKg), 1.8);
  const fatKcal = times(exact(targetKcal), 0.25);
  const carbs = (exact(targetKcal) - fatKcal - 4n * protein) / 4n;
  return {
    bmr: round(bmr),
    tdee,
    targetKcal,
    proteinG: round(protein),
    fatG: round(fatKcal / 9n),
    carbsG: carbs < 0n ? 0 : round(carbs),
  };
}

const noCarbs: CalculatorInputs = {
  sex: 'female',
  age: 90,
  heightCm: 120,
  weightKg: 130,
  activity: 1.2,
  goal: 'lose',
};

test('a man of 30, 180 cm and 80 kg at factor 1.55 has a BMR of 1780 and a TDEE of 2759', () => {
  expect(calculate(aMan)).toEqual({
    bmr: 1780,
    tdee: 2759,
    targetKcal: 2759,
    proteinG: 144,
    fatG: 77,
    carbsG: 373,
  });
});

test('TDEE comes from the unrounded BMR', () => {
  expect(calculate({ ...aMan, heightCm: 182, activity: 1.9 })).toMatchObject({ bmr: 1793, tdee: 3406 });
});

test('every figure agrees with exact decimals over the whole range', () => {
  fc.assert(
    fc.property(anyInputs, (inputs) => void expect(calculate(inputs)).toEqual(byDecimals(inputs))),
    { ...SEEDED, examples: [[noCarbs]] },
  );
});

test('an exact half rounds up', () => {
  expect(calculate({ ...aMan, weightKg: 81 }).tdee).toBe(2775);
  expect(calculate({ ...aMan, weightKg: 80.5, activity: 1.9 }).tdee).toBe(3392);
  expect(calculate({ ...aMan, weightKg: 72.5 }).proteinG).toBe(131);
});

test('the target never falls as activity, weight or height rises', () => {
  fc.assert(
    fc.property(anyInputs, anyInputs, (inputs, other) => {
      for (const name of ['activity', 'weightKg', 'heightCm'] as const) {
        const raised = { ...inputs, [name]: Math.max(inputs[name], other[name]) };
        expect(calculate(raised).targetKcal).toBeGreaterThanOrEqual(calculate(inputs).targetKcal);
      }
    }),
    SEEDED,
  );
});

test('the floors hold, and macros are never negative and add up to the target unless carbohydrates are zero', () => {
  fc.assert(
    fc.property(anyInputs, (inputs) => {
      const figures = calculate(inputs);
      expect(figures.targetKcal).toBeGreaterThanOrEqual(inputs.sex === 'male' ? 1500 : 1200);
      expect(Math.min(figures.proteinG, figures.fatG, figures.carbsG)).toBeGreaterThanOrEqual(0);
      const halfAGramOfEach = (4 + 4 + 9) / 2;
      if (figures.carbsG > 0)
        expect(Math.abs(kcalOf(figures) - figures.targetKcal)).toBeLessThanOrEqual(halfAGramOfEach);
    }),
    { ...SEEDED, examples: [[noCarbs]] },
  );
});

test('shares add up to 100 %, each within a point of its true size', () => {
  fc.assert(
    fc.property(anyInputs, (inputs) => {
      const figures = calculate(inputs);
      const shares = macroShares(figures);
      expect(shares.reduce((sum, { percent }) => sum + percent, 0)).toBe(100);
      for (const { kcal, percent } of shares)
        expect(Math.abs(percent - (100 * kcal) / kcalOf(figures))).toBeLessThan(1);
    }),
    { ...SEEDED, examples: [[noCarbs]] },
  );
});

test.each<[string, Partial<CalculatorInputs>, string[]]>([
  ['an ordinary diet', { goal: 'lose' }, []],
  [
    'a floor under TDEE',
    { sex: 'female', heightCm: 160, weightKg: 55, activity: 1.2, goal: 'lose' },
    ['floor'],
  ],
  [
    'a floor over TDEE',
    { sex: 'female', age: 80, heightCm: 150, weightKg: 45, activity: 1.2, goal: 'lose' },
    ['floorIsNoDeficit'],
  ],
  [
    'a floor while keeping weight',
    { age: 85, heightCm: 155, weightKg: 50, activity: 1.2 },
    ['floorIsNoDeficit'],
  ],
  ['no room for carbohydrates', noCarbs, ['noCarbs']],
  ['losing at 17', { age: 17, goal: 'lose' }, ['minorLosing']],
  ['losing at 18', { age: 18, goal: 'lose' }, []],
  ['losing at a BMI just under 18.5', { heightCm: 200, weightKg: 73.9, goal: 'lose' }, ['underweightLosing']],
  ['losing at a BMI of exactly 18.5', { heightCm: 200, weightKg: 74, goal: 'lose' }, []],
  ['gaining when young and thin', { age: 16, weightKg: 50, goal: 'gain' }, []],
])('cautions for %s', (_, changes, cautions) => {
  expect(cautionsFor({ ...aMan, ...changes })).toEqual(cautions);
});
