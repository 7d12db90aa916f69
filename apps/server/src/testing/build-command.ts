import { execFileSync } from 'node:child_process';

/** Some tests run the built `coaching` command, which must match the source. */
export function setup() {
  execFileSync(process.execPath, ['scripts/setup.js', 'server'], { stdio: 'inherit' });
}
