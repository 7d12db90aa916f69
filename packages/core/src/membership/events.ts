import * as v from 'valibot';
import { email, givenInstant, isRealDay, requiredText } from '../http/fields';
import { PLAN_IDS, STATUSES } from './contract';
import { endOfDay } from './period';

/** Many websites number their records, and send the number as one. */
const reference = v.pipe(
  v.union([v.string(), v.pipe(v.number(), v.safeInteger())]),
  v.transform(String),
  requiredText(200, 'Identifikátor nesmie byť prázdny.'),
);

const end = v.pipe(
  v.string(),
  v.transform((text) => (text.length === 10 && isRealDay(text) ? endOfDay(text).toISOString() : text)),
  givenInstant,
);

const WHOLE_CENTS = 'Suma musí byť celý nezáporný počet centov.';

const payment = v.object({
  id: reference,
  amountCents: v.pipe(
    v.number(WHOLE_CENTS),
    v.integer(WHOLE_CENTS),
    v.minValue(0, WHOLE_CENTS),
    v.maxValue(1e9, 'Suma je príliš vysoká.'),
  ),
  currency: v.pipe(
    v.string(),
    v.toUpperCase(),
    v.regex(/^[A-Z]{3}$/, 'Mena musí mať tri písmená, napríklad EUR.'),
  ),
});

const terms = {
  subscriptionId: reference,
  plan: v.nullish(v.picklist(PLAN_IDS, `Plán musí byť jeden z: ${PLAN_IDS.join(', ')}.`), null),
  status: v.picklist(STATUSES, `Stav musí byť jeden z: ${STATUSES.join(', ')}.`),
  expiresAt: end,
  autoRenew: v.boolean(),
  payment: v.nullish(payment),
};

const update = { type: v.literal('membership.updated'), timestamp: givenInstant };

const refund = v.object({
  type: v.picklist(['payment.refunded', 'payment.refund_reversed']),
  timestamp: givenInstant,
  data: v.object({ subscriptionId: reference, paymentId: reference }),
});

const UNKNOWN_TYPE =
  'Typ udalosti musí byť membership.updated, payment.refunded alebo payment.refund_reversed.';

export const webEvent = v.variant(
  'type',
  [v.object({ ...update, data: v.object({ ...terms, email }) }), refund],
  UNKNOWN_TYPE,
);

export const storeEvent = v.variant(
  'type',
  [
    v.object({ ...update, data: v.object({ ...terms, accountId: v.pipe(reference, v.toLowerCase()) }) }),
    refund,
  ],
  UNKNOWN_TYPE,
);

export type WebEvent = v.InferOutput<typeof webEvent>;
export type StoreEvent = v.InferOutput<typeof storeEvent>;
