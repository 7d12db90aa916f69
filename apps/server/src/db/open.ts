import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Database } from './database';

export async function openDatabase(settings: Settings, log: Logger): Promise<Database> {
  if (settings.DATABASE_URL) return (await import('./postgres')).openPostgres(settings.DATABASE_URL, log);
  return (await import('./embedded')).openEmbedded(settings.DATA_DIR);
}
