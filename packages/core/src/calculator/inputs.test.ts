import { expect, test } from 'vitest';
import { check } from '../http/check';
import { calculatorInputs } from './inputs';
import { aMan } from './testing/samples';

const read = (name: string, typed: unknown) => check(calculatorInputs, { ...aMan, [name]: typed });

test.each([
  ['weightKg', '72,5', 72.5],
  ['weightKg', '72.5', 72.5],
  ['weightKg', ' 72,50 kg ', 72.5],
  ['weightKg', '72,', 72],
  ['weightKg', 35, 35],
  ['weightKg', '250', 250],
  ['heightCm', '168,5cm', 168.5],
  ['heightCm', 120, 120],
  ['heightCm', 230, 230],
  ['age', '16', 16],
  ['age', '90 rokov', 90],
])('%s typed as "%s" is %d', (name, typed, value) => {
  expect(read(name, typed).value).toEqual({ ...aMan, [name]: value });
});

test.each([
  ['weightKg', '20', 'od 35 do 250 kg'],
  ['weightKg', 250.1, 'od 35 do 250 kg'],
  ['weightKg', '', 'od 35 do 250 kg'],
  ['weightKg', '7,2,5', 'od 35 do 250 kg'],
  ['weightKg', '72,55', 'desatinných miest'],
  ['heightCm', '119,9', 'od 120 do 230 cm'],
  ['heightCm', '1,68', 'v centimetroch, nie v metroch: 168\u00a0cm'],
  ['heightCm', '1.8 m', 'v centimetroch, nie v metroch: 180\u00a0cm'],
  ['heightCm', 1.755, 'v centimetroch, nie v metroch: 175,5\u00a0cm'],
  ['age', 15, 'od 16 do 90 rokov'],
  ['age', 91, 'od 16 do 90 rokov'],
  ['age', '30,5', 'celé číslo'],
  ['activity', 1.5, 'úroveň aktivity'],
])('%s typed as "%s" is refused with its cause', (name, typed, cause) => {
  expect(read(name, typed).fields).toEqual({ [name]: expect.stringContaining(cause) });
});
