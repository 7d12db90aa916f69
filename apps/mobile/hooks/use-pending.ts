import type { Endpoint } from '@coaching/core/http/endpoint';
import { useSelector } from '@legendapp/state/react';
import { useMemo } from 'react';
import { outbox } from '@/services/offline/outbox';
import type { OutboxEntry } from '@/services/offline/outbox-entry';

/** An endpoint's entries that are still in the outbox, oldest first. */
export function usePending<E extends Endpoint>({ method, path }: E): OutboxEntry<E>[] {
  const entries = useSelector(outbox.entries);
  return useMemo(
    () => entries.filter((entry) => entry.method === method && entry.path === path) as OutboxEntry<E>[],
    [entries, method, path],
  );
}
