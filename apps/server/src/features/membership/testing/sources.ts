import { generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import { API_PREFIX } from '@coaching/core/http/endpoint';
import { membershipApi } from '@coaching/core/membership/contract';
import { DAY } from '@coaching/core/time/calendar';
import { Webhook } from 'standardwebhooks';
import { signReceipt } from '../local-store/signing';

const storeKeys = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});

/** Pass as a server's `env`, to let the functions below act as its website and its store. */
export const SOURCE_SETTINGS = {
  WEB_WEBHOOK_SECRET: `whsec_${randomBytes(32).toString('base64')}`,
  STORE_PUBLIC_KEY: storeKeys.publicKey,
};

const loadedAt = Date.now();

export const inDays = (days: number) => new Date(loadedAt + days * DAY).toISOString();

export const paid = (id: string, amountCents = 1990) => ({ id, amountCents, currency: 'EUR' });

/** Builds the events of one subscription, each a moment after the one before unless it is given a time. */
export function subscriptionOf(holder: { email: string } | { accountId: string }) {
  const subscriptionId = randomUUID();
  let latest = 0;
  const stamp = () => new Date((latest = Math.max(latest + 1, Date.now()))).toISOString();
  const notice =
    (type: string) =>
    (paymentId: string, timestamp = stamp()) => ({ type, timestamp, data: { subscriptionId, paymentId } });
  return {
    subscriptionId,
    updated: (data: object = {}, timestamp = stamp()) => ({
      type: 'membership.updated',
      timestamp,
      data: {
        subscriptionId,
        ...holder,
        plan: 'gold1m',
        status: 'active',
        expiresAt: inDays(30),
        autoRenew: true,
        ...data,
      },
    }),
    refunded: notice('payment.refunded'),
    reversed: notice('payment.refund_reversed'),
  };
}

export function webhookHeaders(
  text: string,
  secret = SOURCE_SETTINGS.WEB_WEBHOOK_SECRET,
  sentAt = new Date(),
) {
  const id = randomUUID();
  return {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(+sentAt / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, text),
  };
}

export async function postWebText(
  url: string,
  body: string,
  headers: Record<string, string> = webhookHeaders(body),
) {
  const response = await fetch(url + API_PREFIX + membershipApi.webEvent.path, {
    method: 'POST',
    headers,
    body,
  });
  return { status: response.status, body: await response.json() };
}

/** Sends the events one after another, and throws unless each is stored. */
export async function sendFromWeb({ url }: { url: string }, ...events: object[]) {
  for (const event of events) {
    const { status, body } = await postWebText(url, JSON.stringify(event));
    if (status !== 200) throw new Error(`Event refused: ${status} ${JSON.stringify(body)}`);
  }
}

export const receiptFor = async (event: object, privateKey = storeKeys.privateKey) => ({
  body: { receipt: await signReceipt(privateKey, event as never) },
});
