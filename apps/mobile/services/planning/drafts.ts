import type { CoachPlan } from '@coaching/core/plans/contract';
import { kept, type Kept } from '../offline/kept';

/** The coach's unsaved edits: the whole plan, still with the version that she started from. */
export function planDraft(planId: string): Kept<CoachPlan | null> {
  return kept<CoachPlan | null>(`plan-draft/${planId}`, null);
}
