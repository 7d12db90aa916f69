import type { Logger } from 'pino';
import { MIGRATIONS_DIR } from '../paths';
import type { Settings } from '../settings';
import type { Database } from './database';

/** Opens the database and brings it up to date. */
export async function openDatabase(
  settings: Settings,
  log: Logger,
  migrations = MIGRATIONS_DIR,
): Promise<Database> {
  if (settings.DATABASE_URL)
    return (await import('./postgres')).openPostgres(settings.DATABASE_URL, migrations, log);
  return (await import('./embedded')).openEmbedded(settings.DATA_DIR, migrations);
}
