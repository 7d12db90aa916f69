import type { CoachPlan } from '@coaching/core/plans/contract';
import { kept, keptUnder, type Kept } from '../offline/kept';

const PREFIX = 'plan-draft/';

/** The coach's unsaved edits: the whole plan, still with the version that she started from. */
export function planDraft(planId: string): Kept<CoachPlan | null> {
  return kept<CoachPlan | null>(PREFIX + planId, null);
}

export function planDrafts(): CoachPlan[] {
  return keptUnder(PREFIX).flatMap((id) => planDraft(id).get() ?? []);
}
