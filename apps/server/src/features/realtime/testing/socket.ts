import { once } from 'node:events';
import { API_PREFIX } from '@coaching/core/http/endpoint';
import { serverFrame, type FrameOf, type ServerFrame } from '@coaching/core/realtime/frames';
import {
  BEARER_PROTOCOL,
  SOCKET_PATH,
  type ClientFrame,
  type FrameInput,
  type FrameResult,
} from '@coaching/core/realtime/protocol';
import * as v from 'valibot';
import { WebSocket } from 'ws';
import { eventually } from '../../../testing/server';

type Answer = FrameOf<'accepted' | 'error'>;

export const dial = (url: string, token: string) =>
  new WebSocket(url.replace('http', 'ws') + API_PREFIX + SOCKET_PATH, [BEARER_PROTOCOL, token]);

/** A real WebSocket to a running server, which keeps every frame that it gets. */
export async function openSocket(server: { url: string }, user: { token: string }) {
  const socket = dial(server.url, user.token);
  const frames: ServerFrame[] = [];
  const waiting: ((answer: Answer) => void)[] = [];
  socket.on('message', (data) => {
    const frame = JSON.parse(String(data)) as ServerFrame;
    v.assert(serverFrame, frame);
    if (frame.type === 'accepted' || frame.type === 'error') waiting.shift()?.(frame);
    else frames.push(frame);
  });
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => undefined);

  /** Any frame, right or wrong. Text and bytes go as they are. */
  function attempt(frame: unknown) {
    socket.send(typeof frame === 'string' || frame instanceof Uint8Array ? frame : JSON.stringify(frame));
    return new Promise<Answer>((resolve) => waiting.push(resolve));
  }

  async function call<F extends ClientFrame>(declared: F, input: FrameInput<F>) {
    const answer = await attempt({ ...(input as object), type: declared.type });
    if (answer.type === 'error') throw new Error(`${declared.type}: ${JSON.stringify(answer)}`);
    return answer.result as FrameResult<F>;
  }

  const received = <Type extends ServerFrame['type']>(type: Type) =>
    frames.filter((frame): frame is FrameOf<Type> => frame.type === type);

  /** Waits for a frame, which may have come already. */
  async function next<Type extends ServerFrame['type']>(type: Type, fields: Partial<FrameOf<Type>> = {}) {
    const fits = (frame: object) =>
      Object.entries(fields).every(([name, value]) => Reflect.get(frame, name) === value);
    return (await eventually(() => received(type).find(fits))) as FrameOf<Type>;
  }

  return { socket, frames, closed, attempt, call, received, next };
}

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;
