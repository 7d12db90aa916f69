import type { MealPlanSummary } from '@coaching/core/meals/contract';
import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import type { CalculatorForm } from '@/services/calculator/form';
import type { ShownResult } from '@/hooks/calculator/use-unsent-results';
import { useSettled } from '@/hooks/use-settled';
import { Cautions } from './cautions';
import { GoalChoice } from './goal-choice';
import { ResultDetails } from './result-details';
import { SaveButton } from './save-button';

type Props = { form: CalculatorForm; latest?: ShownResult; mealPlans?: readonly MealPlanSummary[] };

/** Follows the fields a moment later, so that a keystroke never waits for it. A wrong field clears it at once. */
export function Outcome({ form, latest, mealPlans }: Props) {
  'use memo';
  const { t } = useTranslation();
  const { typed, inputs } = useSelector(form.read);
  const settled = useSettled(inputs);
  return (
    <>
      <GoalChoice value={typed.goal} inputs={settled} change={form.change} />
      {inputs && settled && (
        <>
          <Cautions inputs={settled} />
          <SaveButton form={form} latest={latest} />
          <ResultDetails inputs={settled} mealPlans={mealPlans} />
        </>
      )}
      <Text variant="meta">{t('disclaimer')}</Text>
    </>
  );
}
