import { fsyncSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { createStorage } from '../testing/storage';
import { openEmbedded } from './embedded';
import { installation } from './tables';

vi.mock('node:fs', async (original) => {
  const fs = await original<typeof import('node:fs')>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('a commit is synced to disk before it is acknowledged', async () => {
  const storage = await createStorage(null);
  const database = await openEmbedded(storage.env.DATA_DIR);
  vi.mocked(fsyncSync).mockClear();
  await database.db.insert(installation).values({ demo: true, secret: 'x' });
  expect(fsyncSync).toHaveBeenCalled();
  await database.close();
  await storage.remove();
});
