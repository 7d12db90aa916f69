import { requestOf, type Endpoint, type InputOf, type OutputOf } from '@coaching/core/http/endpoint';
import { Refusal } from '@coaching/core/http/refusal';
import { randomUUID } from 'expo-crypto';
import { afterPaint } from '@/utils/after-paint';
import { cell } from '@/utils/cell';
import { send } from '../api/client';
import { accountStorage, perAccount } from './account-storage';
import type { OutboxEntry, OutboxOptions } from './outbox-entry';
import { refreshShown } from './shown';

const PREFIX = 'outbox/';
const LONGEST_WAIT = 30_000;

type Route = Pick<Endpoint, 'method' | 'path'>;
const routeOf = ({ method, path }: Route): string => `${method} ${path}`;

const carriers = new Map<string, (input: never) => Promise<unknown>>();
const receivers = new Map<string, (reply: never, input: never) => unknown>();

const box = perAccount((storage) => {
  const stored = storage.names(PREFIX).flatMap((name) => storage.read<OutboxEntry>(name) ?? []);
  const entries = cell(stored.filter((entry) => entry.url).sort((a, b) => a.order - b.order));
  const busyLanes = new Set<string>();
  let lastOrder = entries.peek().at(-1)?.order ?? 0;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function put(entry: OutboxEntry): Promise<void> {
    await storage.write(PREFIX + entry.id, entry);
    const others = entries.peek().filter(({ id }) => id !== entry.id);
    entries.set([...others, entry].sort((a, b) => a.order - b.order));
  }

  async function drop(ids: string[]): Promise<void> {
    await storage.remove(ids.map((id) => PREFIX + id));
    entries.set(entries.peek().filter(({ id }) => !ids.includes(id)));
  }

  async function deliver(entry: OutboxEntry): Promise<void> {
    const carry = carriers.get(routeOf(entry));
    try {
      const reply = await (carry ? carry(entry.input as never) : send({ ...entry, body: entry.input.body }));
      if (storage !== accountStorage.peek()) return await drop([entry.id]);
      await receivers.get(routeOf(entry))?.(reply as never, entry.input as never);
      await refreshShown(entry.refreshes);
      await drop([entry.id]);
    } catch (error) {
      if (!(error instanceof Refusal) || error.isTemporary || error.code === 'unauthorized') throw error;
      if (entry.quiet) return drop([entry.id]);
      const refusal = { code: error.code, message: error.message };
      if (entries.peek().includes(entry)) await put({ ...entry, refusal });
    }
  }

  async function drain(lane: string): Promise<void> {
    if (busyLanes.has(lane)) return;
    busyLanes.add(lane);
    try {
      // The token belongs to whoever is signed in now, so another account's entries stay put.
      while (storage === accountStorage.peek()) {
        const next = entries.peek().find((entry) => entry.lane === lane && !entry.refusal);
        if (!next) return;
        await deliver(next);
        failures = 0;
      }
    } catch {
      clearTimeout(timer);
      timer = setTimeout(flush, Math.min(LONGEST_WAIT, 1000 * 2 ** failures++));
    } finally {
      busyLanes.delete(lane);
    }
  }

  async function flush(): Promise<void> {
    await Promise.all(entries.peek().map(({ lane }) => drain(lane)));
  }

  return { entries, put, drop, flush, nextOrder: () => (lastOrder = Math.max(lastOrder + 1, Date.now())) };
});

/** Everything that is made on the device goes to the server through here, once the network allows. */
export const outbox = {
  entries: (): OutboxEntry[] => box().entries.get(),

  /** Resolves when the entry is on the device. A PUT or DELETE replaces a waiting one with the same address. */
  async add<E extends Endpoint>(
    declared: E,
    input: InputOf<E>,
    options: OutboxOptions = {},
  ): Promise<string> {
    const { entries, put, drop, flush, nextOrder } = box();
    const { method, url } = requestOf(declared, input);
    const entry = {
      id: randomUUID(),
      order: nextOrder(),
      method,
      path: declared.path,
      url,
      input,
      lane: options.lane ?? declared.path.split('/')[1] ?? '',
      refreshes: (options.refreshes ?? []).map(({ path }) => ({ path })),
      outlivesSignOut: options.outlivesSignOut ?? false,
      quiet: options.quiet ?? false,
    };
    await put(entry as OutboxEntry);
    const isOutdated = (other: OutboxEntry): boolean => other.url === url && other.order < entry.order;
    if (method === 'PUT' || method === 'DELETE')
      await drop(
        entries
          .peek()
          .filter(isOutdated)
          .map(({ id }) => id),
      );
    afterPaint(flush);
    return entry.id;
  },

  /** Tries what is waiting now, and resolves when each lane is empty or stuck. */
  flush: (): Promise<void> => box().flush(),

  async retry(id: string): Promise<void> {
    const { entries, put, flush } = box();
    const entry = entries.peek().find((candidate) => candidate.id === id);
    if (entry) await put({ ...entry, refusal: undefined });
    await flush();
  },

  discard: (id: string): Promise<void> => box().drop([id]),

  /** The names in storage that signing out must leave. */
  lastingNames: (): string[] =>
    outbox.entries().flatMap(({ id, outlivesSignOut }) => (outlivesSignOut ? PREFIX + id : [])),

  /** Takes the server's reply before the entry leaves. Register it in `services/session/start-up.ts`. */
  onDelivered<E extends Endpoint>(
    declared: E,
    receive: (reply: OutputOf<E>, input: InputOf<E>) => unknown,
  ): void {
    receivers.set(routeOf(declared), receive);
  },

  /** Sends an endpoint's entries some other way than by HTTP. Register it in the same place. */
  carryBy<E extends Endpoint>(declared: E, carry: (input: InputOf<E>) => Promise<unknown>): void {
    carriers.set(routeOf(declared), carry);
  },
};
