import type { Deps } from '../deps';
import type { Topic } from './events';

/** Lets one feature take part in another's transaction without the other knowing of it. */
export interface Hooks {
  on<Payload>(to: Topic<Payload>, handler: (tx: Deps, payload: Payload) => Promise<unknown>): void;
  run<Payload>(tx: Deps, to: Topic<Payload>, payload: Payload): Promise<void>;
}

type Handler = (tx: Deps, payload: never) => Promise<unknown>;

export function createHooks(): Hooks {
  const handlers = new Map<string, Handler[]>();
  return {
    on(to, handler) {
      handlers.set(to.name, [...(handlers.get(to.name) ?? []), handler]);
    },
    async run(tx, to, payload) {
      for (const handler of handlers.get(to.name) ?? []) await handler(tx, payload as never);
    },
  };
}
