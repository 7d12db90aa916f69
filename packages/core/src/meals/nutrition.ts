import type { Figures } from '../calculator/energy';
import type { MealPlanSummary, Nutrition } from './contract';

export interface PlanMatch {
  plan: MealPlanSummary;
  /** The plan's daily amount less the target. */
  kcalOver: number;
  proteinOverG: number;
}

export function totalOf(meals: readonly Nutrition[], days = 1): Nutrition {
  const perDay = (part: keyof Nutrition): number =>
    Math.round(meals.reduce((sum, meal) => sum + meal[part], 0) / days);
  return {
    kcal: perDay('kcal'),
    proteinG: perDay('proteinG'),
    carbsG: perDay('carbsG'),
    fatG: perDay('fatG'),
  };
}

export function dailyAverage(days: readonly { meals: readonly Nutrition[] }[]): Nutrition {
  return totalOf(
    days.flatMap(({ meals }) => meals),
    days.length,
  );
}

/** Nearest in energy first; protein settles a tie. */
export function closestPlans(
  plans: readonly MealPlanSummary[],
  { targetKcal, proteinG }: Pick<Figures, 'targetKcal' | 'proteinG'>,
  count: number,
): PlanMatch[] {
  return plans
    .map((plan) => ({
      plan,
      kcalOver: plan.daily.kcal - targetKcal,
      proteinOverG: plan.daily.proteinG - proteinG,
    }))
    .sort(
      (a, b) =>
        Math.abs(a.kcalOver) - Math.abs(b.kcalOver) || Math.abs(a.proteinOverG) - Math.abs(b.proteinOverG),
    )
    .slice(0, count);
}
