import { calculatorApi } from '@coaching/core/calculator/contract';
import { coachingApi } from '@coaching/core/coaching/contract';
import { communityApi } from '@coaching/core/community/contract';
import { contentApi } from '@coaching/core/content/contract';
import type { Endpoint } from '@coaching/core/http/endpoint';
import { legalApi } from '@coaching/core/legal/contract';
import { membershipApi } from '@coaching/core/membership/contract';
import { trainingApi } from '@coaching/core/training/contract';
import { useTranslation } from 'react-i18next';
import { isEntryOf, type OutboxEntry } from '@/services/offline/outbox-entry';
import { PendingCard } from './pending-card';

const KINDS = [
  ['post', communityApi.post],
  ['coachQuestion', coachingApi.ask],
  ['legalQuestion', legalApi.ask],
  ['workout', trainingApi.saveLog],
  ['plan', trainingApi.saveRun],
  ['result', calculatorApi.save],
  ['resultRemoval', calculatorApi.remove],
  ['favourite', contentApi.setFavourite],
  ['receipt', membershipApi.sendReceipt],
] as const satisfies [string, Endpoint][];

function wordsOf(entry: Pick<OutboxEntry, 'method' | 'path'>): string | undefined {
  if (isEntryOf(entry, communityApi.post) || isEntryOf(entry, coachingApi.ask)) return entry.input.body.text;
  if (isEntryOf(entry, legalApi.ask)) return `${entry.input.body.title}\n${entry.input.body.body}`;
  return undefined;
}

export function UnsentCard({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const [kind] = KINDS.find(([, declared]) => isEntryOf(entry, declared)) ?? ['other' as const];
  return <PendingCard entry={entry} title={t(`unsent.kinds.${kind}`)} text={wordsOf(entry)} />;
}
