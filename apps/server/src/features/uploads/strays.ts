import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '@coaching/core/time/calendar';
import type { Deps } from '../../deps';
import { incomingDir } from './disk';

/** Another process may still be at work on anything younger. */
export const STRAY_AGE = HOUR;

/** A folder that is not there, or has just gone, holds nothing. */
const pathsIn = (dir: string): Promise<string[]> =>
  readdir(dir).then(
    (names) => names.map((name) => join(dir, name)),
    () => [],
  );

/** By the system's clock, as the file's own time is. */
async function isAbandoned(path: string): Promise<boolean> {
  const stats = await stat(path).catch(() => undefined);
  return stats !== undefined && Date.now() - stats.mtimeMs > STRAY_AGE;
}

/**
 * Removes the half-done work of a killed process. A stored file is never removed just for having no row:
 * a start with the wrong database would then cost every one.
 */
export async function clearStrays(deps: Deps): Promise<void> {
  for (const dir of await pathsIn(incomingDir(deps))) {
    const abandoned = await Promise.all([dir, ...(await pathsIn(dir))].map(isAbandoned));
    if (abandoned.every(Boolean)) await rm(dir, { recursive: true, force: true });
  }
}
