import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE = /^(node_modules|dist|testing|android|ios|expo-env\.d\.ts|\..*)$|\.test\.tsx?$/;

export function run(command, args, options = {}) {
  execFileSync(command, args, { stdio: 'inherit', shell: process.platform === 'win32', ...options });
}

/** Compares the lock file with npm's own record of what it installed. */
export function isInstallStale() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(record)) return true;
  const packagesOf = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;
  const installed = packagesOf(record);
  return Object.entries(packagesOf('package-lock.json')).some(
    ([path, { version, optional, devOptional }]) =>
      path && !optional && !devOptional && installed[path]?.version !== version,
  );
}

function digest(path, hash) {
  if (!statSync(path).isDirectory()) return hash.update(path).update(readFileSync(path));
  for (const name of readdirSync(path).sort()) if (!NOT_SOURCE.test(name)) digest(join(path, name), hash);
}

/** Builds `output` anew unless it was built from these very sources. */
export async function ensure(output, sources, build) {
  const hash = createHash('sha1');
  for (const source of [...sources, 'scripts/setup']) digest(source, hash);
  const fingerprint = hash.digest('hex');
  const stamp = join(output, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  console.error(`Building ${output}`);
  rmSync(output, { recursive: true, force: true });
  await build();
  writeFileSync(stamp, fingerprint);
}
