import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '@coaching/core/http/refusal';
import { MINUTE } from '@coaching/core/time/calendar';
import { FILE_FIELD } from '@coaching/core/uploads/contract';
import { emptyFile, MB } from '@coaching/core/uploads/purposes';
import type { FastifyRequest } from 'fastify';
import { isDiskError } from './disk';

/** Room for the multipart headers around the file. */
const ENVELOPE = 64 * 1024;

/** An upload may take any time, but a phone that has lost its signal never says goodbye. */
const LONGEST_SILENCE = 2 * MINUTE;

interface SizeLimit {
  mostBytes: number;
  tooLarge: () => Refusal;
}

const noFile = (): Refusal =>
  new Refusal('invalid', `V požiadavke chýba súbor. Pošlite ho ako multipart v poli „${FILE_FIELD}“.`);

const cutOff = (): Refusal => new Refusal('invalid', 'Súbor neprišiel celý. Nahrajte ho znova.');

async function streamToDisk(request: FastifyRequest, limit: SizeLimit, path: string): Promise<string> {
  const { mostBytes, tooLarge } = limit;
  if (Number(request.headers['content-length']) > mostBytes + ENVELOPE) throw tooLarge();

  const limits = { fileSize: mostBytes, fields: 10, fieldSize: 1024 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(() => undefined);
  if (part?.fieldname !== FILE_FIELD) throw noFile();

  const target = createWriteStream(path, { highWaterMark: MB });
  part.file.once('limit', () => target.destroy());
  await pipeline(part.file, target).catch((error: unknown) => {
    if (!part.file.truncated) throw isDiskError(error) ? error : cutOff();
  });
  if (part.file.truncated) throw tooLarge();
  if (target.bytesWritten === 0) throw emptyFile();
  return part.filename ?? '';
}

/** Streams the request's file to `path`, and gives the name that it came under. */
export async function receiveFile(request: FastifyRequest, limit: SizeLimit, path: string): Promise<string> {
  request.socket.setTimeout(LONGEST_SILENCE);
  try {
    return await streamToDisk(request, limit, path);
  } finally {
    request.socket.setTimeout(0);
    // A browser reads the refusal only once it has sent everything, so the rest is let through to nowhere.
    request.raw.unpipe().resume();
  }
}
