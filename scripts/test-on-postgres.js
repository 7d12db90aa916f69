// Runs the server's tests on a PostgreSQL of their own. Run it with tsx.
import { spawnSync } from 'node:child_process';
import { startPostgres } from '../apps/server/src/testing/postgres.ts';

const postgres = await startPostgres();
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
const { status } = spawnSync('npx', ['vitest', 'run', 'apps/server', ...process.argv.slice(2)], {
  env,
  stdio: 'inherit',
});
await postgres.stop();
process.exit(status ?? 1);
