import { givesAccess } from './access';
import type { Source } from './contract';
import { ORIGINS, type Origin, type Terms } from './ledger';

export interface HeldTerms extends Terms {
  origin: Origin;
}

export interface Merged extends Terms {
  source: Source;
  renewsElsewhere: boolean;
}

export function sourceOf(origin: Origin): Source {
  return origin === 'import' ? 'web' : origin;
}

function byPrecedence(a: HeldTerms, b: HeldTerms): number {
  return (
    +b.expiresAt - +a.expiresAt ||
    Number(b.autoRenew) - Number(a.autoRenew) ||
    ORIGINS.indexOf(a.origin) - ORIGINS.indexOf(b.origin) ||
    `${a.status}${a.plan}`.localeCompare(`${b.status}${b.plan}`)
  );
}

/** Among the subscriptions that give access the latest end wins; with none, the latest past end is shown. */
export function mergeTerms(held: HeldTerms[], now: Date): Merged | null {
  const running = held.filter((terms) => givesAccess(terms, now));
  const [winner] = [...(running.length > 0 ? running : held)].sort(byPrecedence);
  if (!winner) return null;
  const { origin, plan, status, expiresAt, autoRenew } = winner;
  const renewsElsewhere = !autoRenew && running.some((terms) => terms.autoRenew);
  return { source: sourceOf(origin), plan, status, expiresAt, autoRenew, renewsElsewhere };
}
