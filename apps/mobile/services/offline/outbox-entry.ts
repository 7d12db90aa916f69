import type { Endpoint, InputOf } from '@coaching/core/http/endpoint';
import type { RefusalCode } from '@coaching/core/http/refusal';

export interface OutboxOptions {
  /** Entries of one lane go out in order, and wait for each other. By default, the path's first segment. */
  lane?: string;
  /** Lists to fetch anew before the entry leaves the outbox, so that it never blinks out of them. */
  refreshes?: Pick<Endpoint, 'path'>[];
  /** For what was paid for: signing out does not discard it. */
  outlivesSignOut?: boolean;
  /** For bookkeeping that the user never asked for: she is not told when it is refused or discarded. */
  quiet?: boolean;
}

/** A request that waits on the device. It may be sent twice, so its endpoint must be safe to repeat. */
export interface OutboxEntry<E extends Endpoint = Endpoint> extends Required<OutboxOptions> {
  id: string;
  order: number;
  method: Endpoint['method'];
  path: string;
  url: string;
  input: InputOf<E>;
  /** Set when the server said no. The entry then waits for `retry` or `discard`. */
  refusal?: { code: RefusalCode; message: string };
}

export function isEntryOf<E extends Endpoint>(
  entry: Pick<OutboxEntry, 'method' | 'path'>,
  { method, path }: E,
): entry is OutboxEntry<E> {
  return entry.method === method && entry.path === path;
}
