import { topic } from '../../adapters/events';

/** Hook: a payment or a refund was stored for this user, or payments joined or left the account. */
export const paymentsChanged = topic<{ userId: string }>('payments-changed');
