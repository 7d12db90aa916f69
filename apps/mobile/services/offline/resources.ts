import { requestOf, type Endpoint, type InputArgs, type OutputOf } from '@coaching/core/http/endpoint';
import type { Page } from '@coaching/core/http/paging';
import type { Refusal } from '@coaching/core/http/refusal';
import { cell, type Cell } from '@/utils/cell';
import { send } from '../api/client';
import { CACHE, perAccount, type AccountStorage } from './account-storage';

const LARGEST_PAGE = 200;
const MOST_IN_MEMORY = 300;

export interface ResourceState<Data> {
  data?: Data;
  error?: Refusal;
}

/** One GET address: its last answer, kept on the device and shown at once, and the means to ask again. */
export interface CachedResource<Data> {
  path: string;
  state: Cell<ResourceState<Data>>;
  hasCopy(): boolean;
  /** Joins a fetch that is under way. Like the two below, it never throws: a failure lands in `state`. */
  load(): Promise<void>;
  /** Fetches after any fetch that is under way, for when something has changed since that began. */
  refresh(): Promise<void>;
  /** Adds a list's next page. */
  loadMore(): Promise<void>;
  /** Changes the copy without asking the server. */
  update(change: (data: Data) => Data): void;
  /** Like `update`, and again on the answer to a fetch that is under way, so `change` must be safe to repeat. */
  patch(change: (data: Data) => Data): void;
}

type Input = { params?: unknown; query?: object };

function createResource<Data>(
  storage: AccountStorage,
  declared: Endpoint,
  input: Input,
  url: string,
): CachedResource<Data> {
  const isSearch = Boolean((input.query as { q?: string } | undefined)?.q);
  const state = cell<ResourceState<Data>>({ data: storage.read(CACHE + url) });
  let scrolledTo = 0;
  let running: Promise<void> | undefined;
  let queued: Promise<void> | undefined;
  let patches: ((data: Data) => Data)[] = [];

  function accept(data: Data): void {
    const shown = state.peek();
    const isSame = JSON.stringify(data) === JSON.stringify(shown.data);
    if (!isSame || shown.error) state.set({ data: isSame ? shown.data : data });
    // A copy that finds no room is only fetched again next time.
    if (!isSame && !isSearch) storage.write(CACHE + url, data).catch(() => undefined);
  }

  function reject(error: Refusal): void {
    state.set({ data: error.isTemporary ? state.peek().data : undefined, error });
    if (!error.isTemporary) void storage.remove([CACHE + url]);
  }

  async function extend(page: Page<unknown>, query: object = {}): Promise<Page<unknown>> {
    const next = await send<Page<unknown>>(
      requestOf(declared, { ...input, query: { ...input.query, ...query, cursor: page.nextCursor } }),
    );
    return { ...next, items: [...page.items, ...next.items] };
  }

  /** A list comes back as long as it was scrolled, so that the reader keeps her place. */
  async function fetchAll(): Promise<unknown> {
    let page = await send<Page<unknown>>({ method: 'GET', url });
    while (page.nextCursor && page.items.length < scrolledTo) {
      page = await extend(page, { limit: Math.min(LARGEST_PAGE, scrolledTo - page.items.length) });
    }
    return page;
  }

  async function fetchMore(): Promise<unknown> {
    const shown = state.peek().data as Page<unknown>;
    const page = shown.nextCursor ? await extend(shown) : shown;
    scrolledTo = page.items.length;
    return page;
  }

  function run(fetch: () => Promise<unknown>): Promise<void> {
    if (!running) patches = [];
    const patched = (data: unknown): Data => patches.reduce((latest, change) => change(latest), data as Data);
    return (running ??= fetch()
      .then((data) => accept(patched(data)), reject)
      .finally(() => (running = undefined)));
  }

  function update(change: (data: Data) => Data): void {
    const { data } = state.peek();
    if (data !== undefined) accept(change(data));
  }

  const load = (): Promise<void> => run(fetchAll);

  return {
    path: declared.path,
    state,
    hasCopy: () => state.peek().data !== undefined,
    load,
    refresh: () => (running ? (queued ??= running.then(() => ((queued = undefined), load()))) : load()),
    async loadMore() {
      await running;
      if (state.peek().data) await run(fetchMore);
    },
    update,
    patch(change) {
      if (running) patches.push(change);
      update(change);
    },
  };
}

const cache = perAccount((storage) => ({ storage, byUrl: new Map<string, CachedResource<unknown>>() }));

/** Every answer of a list's endpoint that is on the device, whatever its query, in order of arrival. */
export function copiesOf<E extends Endpoint>(declared: E): OutputOf<E>[] {
  const { storage } = cache();
  const address = CACHE + requestOf(declared as Endpoint, {}).url;
  return storage
    .names(address)
    .filter((name) => name.split('?')[0] === address)
    .flatMap((name) => storage.read<OutputOf<E>>(name) ?? []) as OutputOf<E>[];
}

export function resourceOf<E extends Endpoint>(
  declared: E,
  ...[input]: InputArgs<E>
): CachedResource<OutputOf<E>> {
  const { storage, byUrl } = cache();
  const { url } = requestOf(declared, input);
  const resource = byUrl.get(url) ?? createResource(storage, declared, (input ?? {}) as Input, url);
  byUrl.delete(url);
  byUrl.set(url, resource);
  if (byUrl.size > MOST_IN_MEMORY) byUrl.delete(byUrl.keys().next().value as string);
  return resource as CachedResource<OutputOf<E>>;
}
