import { afterAll, afterEach } from 'vitest';
import { startServer } from './server';

/** One server for a whole test file: `const server = await sharedServer()`. Its clock is reset after each test. */
export async function sharedServer(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  afterEach(() => server.clock.reset());
  afterAll(() => server.close());
  return server;
}
