import { execFileSync } from 'node:child_process';

/** The `coaching` command and the thread for heavy work run as built, and must match the source. */
export default function buildServer() {
  execFileSync(process.execPath, ['scripts/setup.js', 'server'], { stdio: 'inherit' });
}
