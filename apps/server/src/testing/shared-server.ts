import { afterAll, afterEach, onTestFinished } from 'vitest';
import { startServer } from './server';
import { createStorage } from './storage';

/** One server for a whole test file: `const server = await sharedServer()`. Its clock is reset after each test. */
export async function sharedServer(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  afterEach(() => server.clock.reset());
  afterAll(() => server.close());
  return server;
}

/** The settings of an empty installation that is removed when the running test ends. */
export async function emptyStorage(...kind: Parameters<typeof createStorage>) {
  const storage = await createStorage(...kind);
  onTestFinished(storage.remove);
  return storage.env;
}
