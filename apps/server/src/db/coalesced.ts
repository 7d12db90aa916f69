import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Deps } from '../deps';

/**
 * Calls with the same input that arrive together share one read, and must not change its result. The read
 * starts only after the last of them has joined, so none can get an answer older than its own request.
 */
export function coalesced<Input, Result>(
  read: (deps: Deps, input: Input) => Promise<Result>,
): (deps: Deps, input: Input) => Promise<Result> {
  const gathering = new WeakMap<Deps, Map<string, Promise<Result>>>();

  return (deps, input) => {
    const waiting = gathering.get(deps) ?? new Map<string, Promise<Result>>();
    gathering.set(deps, waiting);
    const key = JSON.stringify(input);
    const result =
      waiting.get(key) ??
      nextTurn().then(() => {
        waiting.delete(key);
        return read(deps, input);
      });
    waiting.set(key, result);
    return result;
  };
}
