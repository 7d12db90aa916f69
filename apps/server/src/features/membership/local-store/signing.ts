import { createPrivateKey, generateKeyPairSync } from 'node:crypto';
import type { StoreEvent } from '@coaching/core/membership/events';
import { CompactSign } from 'jose';
import type { Deps } from '../../../deps';
import { localStoreKeys } from './tables';

/** The private key in PEM, made on first use, so that no two demos accept each other's receipts. */
export async function localStoreKey(deps: Deps): Promise<string> {
  const [kept] = await deps.db.select().from(localStoreKeys);
  if (kept) return kept.privateKey;
  const made = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  await deps.db.insert(localStoreKeys).values({ privateKey: made.toString() }).onConflictDoNothing();
  return localStoreKey(deps);
}

export function signReceipt(privateKey: string, event: StoreEvent): Promise<string> {
  return new CompactSign(Buffer.from(JSON.stringify(event)))
    .setProtectedHeader({ alg: 'ES256' })
    .sign(createPrivateKey(privateKey));
}
