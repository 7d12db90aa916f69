import type { Checked } from '@coaching/core/http/endpoint';
import { found, Refusal } from '@coaching/core/http/refusal';
import type { Payout, referralsApi } from '@coaching/core/referrals/contract';
import { formatCents } from '@coaching/core/text/numbers';
import { eq } from 'drizzle-orm';
import { inTransaction, type Deps } from '../../deps';
import type { Sendable } from '../../http/api';
import { NO_PARTNER } from './partners';
import { markCovered, selectPartner } from './queries';
import { partners, payouts } from './tables';

export function recordPayout(
  deps: Deps,
  id: string,
  { partnerId, amountCents, reference }: Checked<typeof referralsApi.recordPayout, 'body'>,
): Promise<Sendable<Payout>> {
  return inTransaction(deps, async ({ db }) => {
    // Two admins take turns here, and the second sees the balance that the first has left.
    await db.select().from(partners).where(eq(partners.userId, partnerId)).for('no key update');
    const [recorded] = await db.select().from(payouts).where(eq(payouts.id, id));
    if (recorded?.partnerUserId === partnerId && recorded.amountCents === amountCents) return recorded;

    const now = deps.now();
    const { balanceCents } = found((await selectPartner(db, { userId: partnerId, now }))[0], NO_PARTNER);
    if (amountCents > balanceCents) {
      throw new Refusal(
        'conflict',
        `Partner má teraz na výplatu len ${formatCents(balanceCents)}. Výplatu už možno zapísal niekto iný.`,
      );
    }
    const payout = { id, partnerUserId: partnerId, amountCents, reference, paidAt: now };
    await db.insert(payouts).values(payout);
    await markCovered(db, partnerId, id, now);
    return payout;
  });
}
