import { open, type FileHandle } from 'node:fs/promises';

const HEADER = 8;
const LONG_HEADER = 16;

/** A part of an MP4 or MOV, by where its content lies in the file. */
export interface Box {
  type: string;
  start: number;
  end: number;
}

export async function withBoxes<Result>(
  path: string,
  read: (file: FileHandle, whole: Box) => Promise<Result>,
): Promise<Result> {
  const file = await open(path);
  try {
    return await read(file, { type: '', start: 0, end: (await file.stat()).size });
  } finally {
    await file.close();
  }
}

export async function* boxesIn(file: FileHandle, { start, end }: Box): AsyncGenerator<Box> {
  const header = Buffer.alloc(LONG_HEADER);
  for (let at = start; at + HEADER <= end;) {
    await file.read(header, 0, LONG_HEADER, at);
    const isLong = header.readUInt32BE(0) === 1;
    const length = isLong ? Number(header.readBigUInt64BE(HEADER)) : header.readUInt32BE(0);
    if (length < HEADER) return;
    const type = header.toString('latin1', 4, HEADER);
    yield { type, start: at + (isLong ? LONG_HEADER : HEADER), end: at + length };
    at += length;
  }
}

/**
 * Whether an MP4 or MOV ends before its own headers say. The reader would take what is there for the whole clip.
 * Anything else after the last box is let be, since some cameras append notes of their own.
 */
export function endsEarly(path: string): Promise<boolean> {
  return withBoxes(path, async (file, whole) => {
    for await (const { type, end } of boxesIn(file, whole)) {
      if (end > whole.end) return /^(mdat|moov|moof)$/.test(type);
    }
    return false;
  });
}
