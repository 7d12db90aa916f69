import { cardsById, daysPerWeek, looksOf, mainExerciseIds } from '@coaching/core/plans/outline';
import type { TrainingPlan } from '@coaching/core/plans/plan';
import { PlanOverview } from '@/components/training/plan-overview';
import { PlanWeeks } from '@/components/training/plan-weeks';

/** Works out what the server would, so that unsaved edits show too. */
export function MemberView({ plan }: { plan: TrainingPlan }) {
  const looks = looksOf(mainExerciseIds(plan), cardsById(plan.library));
  return (
    <>
      <PlanOverview plan={{ ...plan, ...looks, daysPerWeek: daysPerWeek(plan) }} />
      <PlanWeeks plan={plan} />
    </>
  );
}
