import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { run } from './steps.js';

const OUTPUT = 'apps/mobile/dist';

export function expoExport(args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  run('npx', ['expo', 'export', ...args], { cwd: 'apps/mobile', env, stdio: ['ignore', 'pipe', 'inherit'] });
}

export async function buildWeb() {
  expoExport(['--platform', 'web']);

  // The server sends these copies as they are, and spends no time on compressing.
  const texts = (await readdir(OUTPUT, { recursive: true })).filter((name) => /\.(js|css|ttf)$/.test(name));
  for (const path of texts.map((name) => join(OUTPUT, name))) {
    await writeFile(`${path}.gz`, await promisify(gzip)(await readFile(path), { level: 9 }));
  }
}
