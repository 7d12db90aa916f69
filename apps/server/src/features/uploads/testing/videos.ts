import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { uploadsApi, type Uploaded } from '@coaching/core/uploads/contract';
import type { Client } from '../../../testing/client';
import { eventually } from '../../../testing/server';
import { removeDir, scratchDir } from '../../../testing/storage';

const run = promisify(execFile);

async function inScratch<Result>(work: (dir: string) => Promise<Result>) {
  const dir = await scratchDir();
  return work(dir).finally(() => removeDir(dir));
}

export const H264 = '-c:v libx264 -preset ultrafast -bf 2 -pix_fmt yuv420p -c:a aac';
export const HEVC = '-c:v libx265 -preset ultrafast -x265-params log-level=none -tag:v hvc1 -c:a aac';

/** A clip with sound, red on the left and blue on the right. `wrapping` is applied in a second, copying pass. */
export function film({
  codecs = H264,
  wrapping = '',
  size = '128x72',
  seconds = 1,
  frames = 10,
  kind = 'mov',
} = {}) {
  return inScratch(async (dir) => {
    const picture = `color=blue:s=${size}:r=${frames},drawbox=w=iw/2:c=red:t=fill`;
    const passes = [
      `-f lavfi -i ${picture} -f lavfi -i sine -t ${seconds} ${codecs} raw.${kind}`,
      `-i raw.${kind} -c copy ${wrapping} clip.${kind}`,
    ];
    for (const pass of passes) await run('ffmpeg', `-v error ${pass}`.split(/ +/), { cwd: dir });
    return readFile(join(dir, `clip.${kind}`));
  });
}

/** What another program than ours makes of the bytes: their streams, and the picture as it is shown. */
export function examine(bytes: Buffer) {
  return inScratch(async (cwd) => {
    await writeFile(join(cwd, 'clip'), bytes);
    const probe = await run('ffprobe', '-v error -show_streams -show_format -of json clip'.split(' '), {
      cwd,
    });
    const decoding = await run('ffmpeg', '-v error -i clip -f null - -frames:v 1 frame.png'.split(' '), {
      cwd,
    });
    const { streams, format } = JSON.parse(probe.stdout);
    return { streams, format, complaints: decoding.stderr, frame: await readFile(join(cwd, 'frame.png')) };
  });
}

/** The video once the server has nothing more to do with it. */
export function settled(coach: Client, id: string) {
  return eventually(async () => {
    const video = await coach.call(uploadsApi.video, { params: { id } });
    return video.busy ? undefined : video;
  }, 90_000) as Promise<Uploaded>;
}
