import { check } from '../http/check';
import { contentOf } from './outline';
import type { PlanDay } from './plan';
import { planInput, type PlanContent } from './plan-input';

export interface PlanProblem {
  message: string;
  /** Where it is, unless it concerns the whole plan. */
  day: PlanDay | undefined;
}

export function firstProblem(plan: PlanContent): PlanProblem | undefined {
  const [problem] = Object.entries(check(planInput, plan).fields ?? {});
  if (!problem) return undefined;
  const [path, message] = problem;
  return { message, day: plan.days[Number(/^days\.(\d+)/.exec(path)?.[1])] };
}

/** True when saving one over the other would change nothing. */
export function readsTheSame(first: PlanContent, second: PlanContent): boolean {
  const asSaved = (plan: PlanContent): string => JSON.stringify(check(planInput, contentOf(plan)));
  return asSaved(first) === asSaved(second);
}
