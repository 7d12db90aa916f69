import * as v from 'valibot';
import { endpoint } from '../http/endpoint';
import { id, instant, requiredText } from '../http/fields';
import { pageOf, pageQuery } from '../http/paging';

export const SOURCES = ['web', 'appstore', 'grant'] as const;
export const PLAN_IDS = ['gold1m', 'platinum6m', 'diamond12m'] as const;
export const STATUSES = ['active', 'grace', 'expired'] as const;

export type Source = (typeof SOURCES)[number];
export type PlanId = (typeof PLAN_IDS)[number];
export type Status = (typeof STATUSES)[number];

export const PLAN_MONTHS: Record<PlanId, number> = { gold1m: 1, platinum6m: 6, diamond12m: 12 };

export const membership = v.object({
  source: v.picklist(SOURCES),
  plan: v.nullable(v.picklist(PLAN_IDS)),
  status: v.picklist(STATUSES),
  expiresAt: instant,
  autoRenew: v.boolean(),
  /** A shorter subscription renews itself, so the end shown here is not the end of access. */
  renewsElsewhere: v.optional(v.boolean()),
});

export type Membership = v.InferOutput<typeof membership>;

const payment = v.object({
  id,
  source: v.picklist(SOURCES),
  plan: v.nullable(v.picklist(PLAN_IDS)),
  amountCents: v.number(),
  currency: v.string(),
  paidAt: instant,
  periodEnd: instant,
  refunded: v.boolean(),
});

export type Payment = v.InferOutput<typeof payment>;

const signedReceipt = v.object({ receipt: requiredText(16_000, 'Chýba doklad o nákupe.') });

/** A website or a store renews many members at once, all from one address. */
const BULK_SENDER = 10;

export const membershipApi = {
  sendReceipt: endpoint({
    method: 'POST',
    path: '/membership/receipt',
    summary: 'Store a receipt that the store signed for this account',
    audience: 'signedIn',
    body: signedReceipt,
    output: v.object({ membership: v.nullable(membership) }),
  }),
  storeEvent: endpoint({
    method: 'POST',
    path: '/membership/store-events',
    summary: 'Store a later event of the store’s own, signed like a receipt',
    audience: 'public',
    rateShare: BULK_SENDER,
    body: signedReceipt,
  }),
  webEvent: endpoint({
    method: 'POST',
    path: '/membership/web-events',
    summary: 'Store an event of the website, signed as Standard Webhooks specifies',
    audience: 'public',
    rateShare: BULK_SENDER,
    reads: 'text',
  }),
  payments: endpoint({
    method: 'GET',
    path: '/membership/payments',
    summary: 'The user’s payments from every source, newest first',
    audience: 'signedIn',
    query: pageQuery,
    output: pageOf(payment),
  }),
};
