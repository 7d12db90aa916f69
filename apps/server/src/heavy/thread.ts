import { Refusal } from '@coaching/core/http/refusal';
import { HEAVY_WORK, type WorkName } from './work';

// pdf-lib warns of each oddity in a file, which would let an upload write into the server's log.
console.warn = () => undefined;

export interface Order {
  name: WorkName;
  args: unknown[];
}

/** An error that is copied between threads loses its class and its own fields, so those travel beside it. */
export type Outcome =
  | { result: unknown }
  | { refusal: Pick<Refusal, 'code' | 'message' | 'fields'> }
  | { error: Error; details: object };

export async function carryOut({ name, args }: Order): Promise<Outcome> {
  try {
    const work = (await HEAVY_WORK[name]()) as (...args: unknown[]) => Promise<unknown>;
    return { result: await work(...args) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { ...error, message: error.message } };
    return { error: error as Error, details: { ...(error as Error) } };
  }
}
