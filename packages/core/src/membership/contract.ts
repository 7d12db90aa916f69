import * as v from 'valibot';
import { instant } from '../http/fields';

export const SOURCES = ['web', 'appstore', 'grant'] as const;
export const PLAN_IDS = ['gold1m', 'platinum6m', 'diamond12m'] as const;
export const STATUSES = ['active', 'grace', 'expired'] as const;

export const membership = v.object({
  source: v.picklist(SOURCES),
  plan: v.nullable(v.picklist(PLAN_IDS)),
  status: v.picklist(STATUSES),
  expiresAt: instant,
  autoRenew: v.boolean(),
});

export type Membership = v.InferOutput<typeof membership>;
