import { MOST_PROBLEMS_SHOWN } from '@coaching/core/imports/contract';
import type { SheetLimits } from '@coaching/core/imports/limits';
import type { Problem } from '@coaching/core/imports/sheet';
import type { FastifyRequest } from 'fastify';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Deps } from '../../deps';
import { withWorkDir } from '../uploads/disk';
import { receiveFile } from '../uploads/receive';
import type { SheetFile } from './read-files';
import { fileTooLarge } from '@coaching/core/imports/too-large';

export function receiveSheet(deps: Deps, request: FastifyRequest, limits: SheetLimits): Promise<SheetFile> {
  return withWorkDir(deps, async (dir) => {
    const path = join(dir, 'sheet');
    const name = await receiveFile(
      request,
      { mostBytes: limits.bytes, tooLarge: () => fileTooLarge(limits) },
      path,
    );
    return { name, bytes: await readFile(path) };
  });
}

export function shownProblems(problems: Problem[]): { problems: Problem[]; problemCount: number } {
  return { problems: problems.slice(0, MOST_PROBLEMS_SHOWN), problemCount: problems.length };
}
