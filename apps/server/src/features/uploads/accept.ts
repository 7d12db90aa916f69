import { join } from 'node:path';
import { assertAdmitted } from '@coaching/core/http/audience';
import type { Uploaded } from '@coaching/core/uploads/contract';
import { FILE_TYPES, isShared, UPLOAD_RULES, wrongKind, type Purpose } from '@coaching/core/uploads/purposes';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromFile } from 'file-type';
import type { Deps } from '../../deps';
import type { Viewer } from '../account/sessions';
import { cleanImage } from './clean-image';
import { withWorkDir } from './disk';
import { keptName } from './names';
import { receiveFile } from './receive';
import { describeUpload, storeUpload } from './service';
import type { FileFacts } from './tables';

/** Judges the file by its bytes, and gives the one to keep. */
async function prepare(purpose: Purpose, received: string, cleaned: string): Promise<FileFacts & { path: string }> {
  const detected = await fileTypeFromFile(received).catch(() => undefined);
  const kind = UPLOAD_RULES[purpose].kinds.find((allowed) => allowed === detected?.ext);
  if (!kind) throw wrongKind(purpose);
  if (FILE_TYPES[kind].startsWith('image/')) return { ...(await cleanImage(received, cleaned, kind, purpose)), path: cleaned };
  return { mime: FILE_TYPES[kind], path: received };
}

export async function acceptUpload(deps: Deps, viewer: Viewer, purpose: Purpose, request: FastifyRequest): Promise<Uploaded> {
  assertAdmitted(viewer, UPLOAD_RULES[purpose].audience, deps.now());
  const upload = await withWorkDir(deps, async (dir) => {
    const received = join(dir, 'received');
    const givenName = await receiveFile(request, purpose, received);
    const { path, ...facts } = await prepare(purpose, received, join(dir, 'cleaned'));
    const name = isShared(purpose) ? keptName(givenName, facts.mime) : null;
    return storeUpload(deps, path, { ...facts, purpose, name, ownerId: viewer.id });
  });
  return describeUpload(deps, upload);
}
