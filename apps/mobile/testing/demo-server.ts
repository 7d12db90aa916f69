import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { API_PREFIX } from '@coaching/core/http/endpoint';
import { AxiosError } from 'axios';
import { http } from '@/services/api/client';

// `node scripts/setup.js server` builds it.
const COMMAND = join(__dirname, '../../../bin/coaching.js');

async function addressIn(output) {
  for await (const line of createInterface(output)) {
    const address = /beží na (\S+)/.exec(line)?.[1];
    if (!address) continue;
    setImmediate(() => output.resume());
    return address;
  }
  throw new Error('The demo did not start.');
}

/** Runs `coaching demo`, and points the app's real client at it. */
export async function startDemoServer() {
  const folder = mkdtempSync(join(tmpdir(), 'coaching-phone-'));
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: folder, RATE_LIMIT_PER_MINUTE: '1000000' };
  const child = spawn(process.execPath, [COMMAND, 'demo'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const origin = await addressIn(child.stdout);

  const server = {
    /** Requests that have not been answered yet. */
    busy: 0,
    async stop() {
      child.kill('SIGKILL');
      await exited;
      rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
    },
  };

  // jest-expo has no network under XMLHttpRequest.
  http.defaults.adapter = async (config) => {
    const { method, url, data } = config;
    const headers = config.headers.setContentType(data ? 'application/json' : false).toJSON();
    server.busy++;
    try {
      const sent = request(origin + API_PREFIX + url, { method, headers, agent: false }).end(data);
      const [reply] = await once(sent, 'response');
      const response = { status: reply.statusCode, headers: {}, config, data: await text(reply) };
      if (response.status >= 400) throw new AxiosError('Refused', undefined, config, undefined, response);
      return response;
    } finally {
      server.busy--;
    }
  };
  return server;
}
