import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database, Listener } from './database';
import { LOCKS } from './locks';

async function migrateAlone(pool: pg.Pool, migrationsFolder: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [LOCKS.migrations]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    client.release(true);
  }
}

export async function openPostgres(
  connectionString: string,
  migrationsFolder: string,
  log: Logger,
): Promise<Database> {
  const config = { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
  const pool = new pg.Pool(config);
  const report = (err: Error): void => log.warn({ err }, 'database connection lost');
  // A client in use reports a break to itself, an idle one also to the pool; unheard, either ends the process.
  pool.on('connect', (client) => client.on('error', report)).on('error', () => undefined);
  await migrateAlone(pool, migrationsFolder);

  let listening: pg.Client | undefined;
  let closed = false;

  async function listen(channel: string, listener: Listener): Promise<void> {
    const client = new pg.Client(config).on('error', report);
    await client.connect();
    if (closed) return client.end();
    listening = client;
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    client.once('end', () => void listenAgain(channel, listener));
  }

  async function listenAgain(channel: string, listener: Listener): Promise<void> {
    while (!closed) {
      try {
        await listen(channel, listener);
        return listener.onGap();
      } catch {
        await sleep(500);
      }
    }
  }

  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    executeSql: (text, values) => pool.query(text, values),
    listen,
    async close() {
      closed = true;
      await Promise.all([listening?.end(), pool.end()]);
    },
  };
}
