// Exports the phone bundles, which catches an import that only the web accepts.
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expoExport } from './setup/web.js';

/** Gives each platform's script size in bytes. The Hermes compiler exists only for x64 on Linux. */
export function exportBundles(platforms) {
  const dir = mkdtempSync(join(tmpdir(), 'coaching-bundles-'));
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  try {
    expoExport([
      ...platforms.flatMap((platform) => ['--platform', platform]),
      '--output-dir',
      dir,
      ...bytecode,
    ]);
    const sizeOf = (folder) =>
      readdirSync(folder).reduce((sum, name) => sum + statSync(join(folder, name)).size, 0);
    return Object.fromEntries(
      platforms.map((platform) => [platform, sizeOf(join(dir, '_expo/static/js', platform))]),
    );
  } finally {
    rmSync(dir, { recursive: true, force: true });
  }
}

if (process.argv[1] === fileURLToPath(import.meta.url))
  console.log('Bundle bytes:', exportBundles(['ios', 'android']));
