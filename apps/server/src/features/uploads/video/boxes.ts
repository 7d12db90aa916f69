import { open } from 'node:fs/promises';

const HEADER = 8;
const LONG_HEADER = 16;

/**
 * Whether an MP4 or MOV ends before its own headers say. The reader would take what is there for the whole clip.
 * Anything else after the last box is let be, since some cameras append notes of their own.
 */
export async function endsEarly(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const header = Buffer.alloc(LONG_HEADER);
    for (let at = 0; at + HEADER <= size;) {
      await file.read(header, 0, LONG_HEADER, at);
      const length =
        header.readUInt32BE(0) === 1 ? Number(header.readBigUInt64BE(HEADER)) : header.readUInt32BE(0);
      if (length < HEADER) return false;
      at += length;
      if (at > size) return /^(mdat|moov|moof)$/.test(header.toString('latin1', 4, HEADER));
    }
    return false;
  } finally {
    await file.close();
  }
}
