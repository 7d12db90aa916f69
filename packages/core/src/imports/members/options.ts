import * as v from 'valibot';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
/** Months that one payment buys, or `item` to take them from each row's product name. */
export const PERIODS = ['item', '1', '6', '12'] as const;

/** Answers to what a member list can leave open. */
export const memberListOptions = v.object({
  dateOrder: v.optional(v.picklist(DATE_ORDERS, 'Poradie v dátume môže byť dmy alebo mdy.')),
  period: v.optional(v.picklist(PERIODS, 'Dĺžka členstva môže byť item, 1, 6 alebo 12.')),
});

export type MemberListOptions = v.InferOutput<typeof memberListOptions>;
export type DateOrder = (typeof DATE_ORDERS)[number];
export type Question = keyof MemberListOptions;
