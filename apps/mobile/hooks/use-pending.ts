import type { Endpoint } from '@coaching/core/http/endpoint';
import { useSelector } from '@legendapp/state/react';
import { useMemo } from 'react';
import { outbox } from '@/services/offline/outbox';
import { isEntryOf, type OutboxEntry } from '@/services/offline/outbox-entry';

/** An endpoint's entries that are still in the outbox, oldest first. */
export function usePending<E extends Endpoint>(declared: E): OutboxEntry<E>[] {
  const entries = useSelector(outbox.entries);
  return useMemo(
    () => entries.filter((entry) => isEntryOf(entry, declared)) as OutboxEntry<E>[],
    [entries, declared],
  );
}
