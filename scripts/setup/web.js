import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { splitScreens } from './split-screens.js';
import { run } from './steps.js';

const OUTPUT = 'apps/mobile/dist';

function expo(args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  run('npx', ['expo', ...args], { cwd: 'apps/mobile', env, stdio: ['ignore', 'pipe', 'inherit'] });
}

/** Tells the service worker which files make up this build. */
async function listForOffline(names) {
  const files = JSON.stringify(names.map((name) => `/${name.replaceAll(sep, '/')}`));
  const version = createHash('md5').update(files).digest('hex');
  const worker = join(OUTPUT, 'service-worker.js');
  await writeFile(
    worker,
    `const FILES = ${files};\nconst VERSION = '${version}';\n${await readFile(worker)}`,
  );
}

export const expoExport = (args) => expo(['export', ...args]);

/** Without these types, any string passes for a route. */
export const writeRouteTypes = () => expo(['customize', 'tsconfig.json']);

export async function buildWeb() {
  expoExport(['--platform', 'web']);
  splitScreens(OUTPUT);
  const names = (await readdir(OUTPUT, { recursive: true })).filter((name) =>
    /[0-9a-f]{32}\.(js|css|ttf)$/.test(name),
  );
  await listForOffline(names);

  // The server sends these copies as they are, and spends no time on compressing.
  for (const path of names.map((name) => join(OUTPUT, name))) {
    await writeFile(`${path}.gz`, await promisify(gzip)(await readFile(path), { level: 9 }));
  }
}
