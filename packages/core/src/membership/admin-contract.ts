import * as v from 'valibot';
import { ROLES } from '../account/contract';
import { endpoint } from '../http/endpoint';
import { anyText, email, id, instant, requiredText, typedNumber } from '../http/fields';
import { pageOf, paging } from '../http/paging';
import { membership, PLAN_IDS, STATUSES } from './contract';
import { ENTRY_KINDS, ORIGINS } from './ledger';

/** Everyone is a member, and a partner is made by approving a registration. */
export const STAFF_ROLES = ['coach', 'lawyer', 'admin'] as const;

const account = v.object({
  id,
  email: v.string(),
  displayName: v.string(),
  roles: v.array(v.picklist(ROLES)),
  addressProved: v.boolean(),
  suspended: v.boolean(),
  membership: v.nullable(membership),
});

const terms = {
  origin: v.picklist(ORIGINS),
  plan: v.nullable(v.picklist(PLAN_IDS)),
  status: v.nullable(v.picklist(STATUSES)),
  expiresAt: v.nullable(instant),
  autoRenew: v.nullable(v.boolean()),
};

const heldSubscription = v.object({
  id: v.string(),
  ...terms,
  /** It is the address's, and reaches the account only through the mailed link. */
  awaitsProof: v.boolean(),
});

const memberFile = v.object({ account: v.nullable(account), subscriptions: v.array(heldSubscription) });

const timelineEntry = v.object({
  id: v.string(),
  kind: v.picklist(ENTRY_KINDS),
  at: instant,
  ...terms,
  amountCents: v.nullable(v.number()),
  currency: v.nullable(v.string()),
  reason: v.nullable(v.string()),
  adminName: v.nullable(v.string()),
});

export type MemberAccount = v.InferOutput<typeof account>;
export type HeldSubscription = v.InferOutput<typeof heldSubscription>;
export type MemberFile = v.InferOutput<typeof memberFile>;
export type TimelineEntry = v.InferOutput<typeof timelineEntry>;

const reason = requiredText(300, 'Uveďte dôvod.');

export const grantDetails = v.object({ days: typedNumber({ min: 1, max: 3660 }), reason });
export const endingDetails = v.object({ reason });

export const memberAdminApi = {
  find: endpoint({
    method: 'GET',
    path: '/admin/members',
    summary: 'Accounts by address, searched by any part of the name or the address',
    audience: 'admin',
    query: v.object({ q: v.optional(anyText(254)), ...paging }),
    output: pageOf(account),
  }),
  file: endpoint({
    method: 'GET',
    path: '/admin/member',
    summary: 'An address’s account, if it has one, and its subscriptions',
    audience: 'admin',
    query: v.object({ email }),
    output: memberFile,
  }),
  timeline: endpoint({
    method: 'GET',
    path: '/admin/member/timeline',
    summary: 'Everything that any source said about an address or its account, newest first',
    audience: 'admin',
    query: v.object({ email, ...paging }),
    output: pageOf(timelineEntry),
  }),
  grant: endpoint({
    method: 'PUT',
    path: '/admin/grants/:id',
    summary: 'Grant days after the current end: to the account named, or else to whoever proves the address',
    audience: 'admin',
    params: v.object({ id }),
    body: v.object({ email, accountId: v.optional(id), ...grantDetails.entries }),
  }),
  end: endpoint({
    method: 'POST',
    path: '/admin/subscriptions/:id/end',
    summary: 'End a grant or an imported membership now',
    audience: 'admin',
    params: v.object({ id: requiredText(100) }),
    body: endingDetails,
  }),
  setRole: endpoint({
    method: 'PUT',
    path: '/admin/members/:id/roles/:role',
    summary: 'Give or take a role; the last admin cannot lose it',
    audience: 'admin',
    params: v.object({ id, role: v.picklist(STAFF_ROLES) }),
    body: v.object({ held: v.boolean() }),
  }),
};
