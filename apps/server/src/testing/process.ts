import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createClient } from './client';
import { UNLIMITED } from './server';

// The built command, as an operator runs it; `node scripts/setup.js server` makes it.
const COMMAND = fileURLToPath(new URL('../../../../bin/coaching.js', import.meta.url));

/** What `coaching serve` cannot start without. Nothing listens at this mail address. */
export const REAL_SETTINGS = { PUBLIC_URL: 'https://example.com', SMTP_URL: 'smtp://127.0.0.1:1' };

const environment = (env: NodeJS.ProcessEnv) => ({ PATH: process.env.PATH, PORT: '0', ...UNLIMITED, ...env });

/** Runs a one-off `coaching` command to its end. */
export function runCommand(args: string[], env: NodeJS.ProcessEnv = {}) {
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      [COMMAND, ...args],
      { env: environment(env), maxBuffer: 2 ** 28 },
      (error, stdout, stderr) => resolve({ code: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
    );
  });
}

/** Starts `coaching demo` or `coaching serve` as a process of its own, and waits until it listens. */
export async function startProcess(command: 'demo' | 'serve', env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [COMMAND, command], { env: environment(env) });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer) => {
      const address = /beží na (http\S+)\n/.exec((output += chunk))?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    void exited.then(() => reject(new Error(output)));
  });
  return {
    url,
    pid: child.pid as number,
    visitor: createClient(url),
    output: () => output,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
