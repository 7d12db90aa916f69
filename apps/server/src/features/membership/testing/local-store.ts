import { randomUUID } from 'node:crypto';
import { membershipApi, type PlanId } from '@coaching/core/membership/contract';
import { localStoreApi } from '@coaching/core/membership/local-store-contract';
import type { Client } from '../../../testing/client';

/** Buys in the local store and hands the receipts in, as the app does. */
export async function buyPlan(user: Client, planId: PlanId = 'gold1m', customerId: string = randomUUID()) {
  const { outcome, receipts } = await user.call(localStoreApi.purchase, { body: { planId, customerId } });
  for (const receipt of receipts) await user.call(membershipApi.sendReceipt, { body: { receipt } });
  return outcome;
}

/** Presses a button on the store's page, and gives the page as it is afterwards. */
export async function pressInStore({ url }: { url: string }, user: Client, button: Record<string, string>) {
  const { path } = await user.call(localStoreApi.management);
  return (await fetch(url + path, { method: 'POST', body: new URLSearchParams(button) })).text();
}
