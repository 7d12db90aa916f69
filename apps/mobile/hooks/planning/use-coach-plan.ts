import { plansApi, type CoachPlan } from '@coaching/core/plans/contract';
import { planDraft } from '@/services/planning/drafts';
import { useKept } from '../use-kept';
import { useResource, type Resource } from '../use-resource';

/** The stored plan, and this device's unsaved edits of it. The edits outlast the plan's removal. */
export function useCoachPlan(id: string): { resource: Resource<CoachPlan>; draft: CoachPlan | null } {
  return { resource: useResource(plansApi.coachDetail, { params: { id } }), draft: useKept(planDraft(id)) };
}
