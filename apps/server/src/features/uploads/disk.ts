import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Deps } from '../../deps';

export const filesDir = ({ settings }: Pick<Deps, 'settings'>): string => join(settings.DATA_DIR, 'files');

/** Beside the files, so that a finished one moves in by a rename. A backup has no need of it. */
export const incomingDir = ({ settings }: Deps): string => join(settings.DATA_DIR, 'incoming');

/** Spread over 256 folders, so that none grows large. */
export const storedName = (id: string): string => `${id.slice(0, 2)}/${id}`;

export const storedPath = (deps: Deps, id: string): string => join(filesDir(deps), storedName(id));

/** Lends `work` a folder, and removes it however the work ends. */
export async function withWorkDir<Result>(
  deps: Deps,
  work: (dir: string) => Promise<Result>,
): Promise<Result> {
  const dir = join(incomingDir(deps), randomUUID());
  await mkdir(dir, { recursive: true });
  try {
    return await work(dir);
  } finally {
    await rm(dir, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Gives the size of what it has synced. */
async function sync(path: string): Promise<number> {
  const handle = await open(path);
  try {
    await handle.sync();
    return (await handle.stat()).size;
  } finally {
    await handle.close();
  }
}

/** Moves a finished file into place so that it survives a power cut, and gives its size. */
export async function keepFile(deps: Deps, id: string, path: string): Promise<number> {
  const target = storedPath(deps, id);
  const [size, madeFolder] = await Promise.all([sync(path), mkdir(dirname(target), { recursive: true })]);
  await rename(path, target);
  await Promise.all([sync(dirname(target)), madeFolder && sync(filesDir(deps))]);
  return size;
}

export function removeFile(deps: Deps, id: string): Promise<void> {
  return rm(storedPath(deps, id), { force: true });
}

/** Only the system's own errors name a call; the rest come from what was sent. */
export const isDiskError = (error: unknown): boolean => error instanceof Error && 'syscall' in error;
