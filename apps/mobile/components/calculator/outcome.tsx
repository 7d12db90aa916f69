import type { MealPlanSummary } from '@coaching/core/meals/contract';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import type { CalculatorForm } from '@/hooks/calculator/use-calculator-form';
import type { ShownResult } from '@/hooks/calculator/use-unsent-results';
import { useSettled } from '@/hooks/use-settled';
import { Cautions } from './cautions';
import { GoalChoice } from './goal-choice';
import { ResultDetails } from './result-details';
import { SaveButton } from './save-button';

type Props = { form: CalculatorForm; latest?: ShownResult; mealPlans?: readonly MealPlanSummary[] };

/** Follows the fields a moment later, so that a keystroke never waits for it. A wrong field clears it at once. */
export function Outcome({ form: { typed, inputs, change }, latest, mealPlans }: Props) {
  const { t } = useTranslation();
  const settled = useSettled(inputs);
  return (
    <>
      <GoalChoice value={typed.goal} inputs={settled} change={change} />
      {inputs && settled && (
        <>
          <Cautions inputs={settled} />
          <SaveButton inputs={inputs} latest={latest} />
          <ResultDetails inputs={settled} mealPlans={mealPlans} />
        </>
      )}
      <Text variant="meta">{t('disclaimer')}</Text>
    </>
  );
}
