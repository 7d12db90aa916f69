import { cell, type Cell } from '@/utils/cell';
import { perAccount, type AccountStorage } from './account-storage';

/** A value that the account keeps on the device until it signs out. Read it in a component with `useKept`. */
export interface Kept<Value> {
  get(): Value;
  /** Changes run one after another. Each shows once it is on the device, and throws when it cannot be stored. */
  update(change: (current: Value) => Value): Promise<void>;
  set(value: Value): Promise<void>;
  /** For what is being typed, which cannot wait for the device: it shows at once, and a failure to store it is ignored. */
  jot(value: Value): void;
  clear(): Promise<void>;
  onChange: Cell<Value>['onChange'];
}

const PREFIX = 'kept/';

const shelf = perAccount((storage) => ({
  storage,
  slots: new Map<string, { value: Cell<unknown>; lastChange: Promise<unknown> }>(),
}));

/** Two calls with one name give the same value, so a name may be made on the fly: `draft/${id}`. */
export function kept<Value>(name: string, initial: Value): Kept<Value> {
  const key = PREFIX + name;

  function slot(): { value: Cell<Value>; lastChange: Promise<unknown> } {
    const { storage, slots } = shelf();
    if (!slots.has(key))
      slots.set(key, { value: cell(storage.read(key) ?? initial), lastChange: Promise.resolve() });
    return slots.get(key) as ReturnType<typeof slot>;
  }

  const store = (storage: AccountStorage, value: Value): Promise<void> =>
    value === initial ? storage.remove([key]) : storage.write(key, value);

  function update(change: (current: Value) => Value): Promise<void> {
    const { storage } = shelf();
    const own = slot();
    const done = own.lastChange.then(async () => {
      const next = change(own.value.peek());
      await store(storage, next);
      own.value.set(next);
    });
    own.lastChange = done.catch(() => undefined);
    return done;
  }

  return {
    get: () => slot().value.get(),
    update,
    set: (value) => update(() => value),
    jot(value) {
      const { storage } = shelf();
      const own = slot();
      own.value.set(value);
      own.lastChange = own.lastChange.then(() => store(storage, own.value.peek())).catch(() => undefined);
    },
    onChange: (listener) => slot().value.onChange(listener),
    clear: () => update(() => initial),
  };
}

/** What follows `prefix` in the name of each value that is kept now. */
export function keptUnder(prefix: string): string[] {
  const start = `${PREFIX}${prefix}`;
  return shelf()
    .storage.names(start)
    .map((key) => key.slice(start.length));
}
