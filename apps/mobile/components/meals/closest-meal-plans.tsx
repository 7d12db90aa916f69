import type { Figures } from '@coaching/core/calculator/energy';
import type { MealPlanSummary } from '@coaching/core/meals/contract';
import { closestPlans } from '@coaching/core/meals/nutrition';
import { formatAmount, formatChange } from '@coaching/core/text/numbers';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/section';
import { MealPlanRow } from './meal-plan-row';

const SHOWN = 2;
/** A plan within this share of the target is marked as a fit. */
const FIT = 0.05;

export function ClosestMealPlans({
  plans,
  figures,
}: {
  plans: readonly MealPlanSummary[];
  figures: Figures;
}) {
  const { t } = useTranslation('meals');
  return (
    <Section title={t('closest.title')}>
      {closestPlans(plans, figures, SHOWN).map(({ plan, kcalOver, proteinOverG }) => (
        <MealPlanRow
          key={plan.id}
          plan={plan}
          meta={t('closest.meta', { kcal: formatAmount(plan.daily.kcal, 'kcal') })}
          badges={[
            {
              label: formatChange(kcalOver, 'kcal'),
              tone: Math.abs(kcalOver) <= FIT * figures.targetKcal ? 'success' : 'neutral',
            },
            { label: t('closest.protein', { amount: formatChange(proteinOverG, 'g') }) },
          ]}
        />
      ))}
    </Section>
  );
}
