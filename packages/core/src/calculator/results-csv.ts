import { writeCsv } from '../text/csv';
import { dayOf } from '../time/calendar';
import { formatNumericDay, formatTime } from '../time/format';
import type { CalcResult } from './contract';

const HEADINGS = [
  ...['Dátum', 'Čas', 'Pohlavie', 'Vek', 'Výška (cm)', 'Hmotnosť (kg)', 'Faktor aktivity', 'Cieľ'],
  ...['BMR (kcal)', 'TDEE (kcal)', 'Denný cieľ (kcal)', 'Bielkoviny (g)', 'Sacharidy (g)', 'Tuky (g)'],
];

const WORDS = { female: 'žena', male: 'muž', lose: 'chudnutie', keep: 'udržanie', gain: 'priberanie' };

export function resultsCsv(results: readonly Omit<CalcResult, 'userId'>[]): string {
  const rows = results.map((result) => [
    ...[formatNumericDay(dayOf(result.createdAt)), formatTime(result.createdAt), WORDS[result.sex]],
    ...[result.age, result.heightCm, result.weightKg, result.activity, WORDS[result.goal]],
    ...[result.bmr, result.tdee, result.targetKcal, result.proteinG, result.carbsG, result.fatG],
  ]);
  return writeCsv([HEADINGS, ...rows]);
}
