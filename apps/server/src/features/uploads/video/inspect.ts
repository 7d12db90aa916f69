import { Refusal } from '@coaching/core/http/refusal';
import { FILE_TYPES } from '@coaching/core/uploads/purposes';
import { FilePathSource, Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';
import type { FileFacts } from '../tables';

export function brokenVideo(): Refusal {
  return new Refusal('invalid', 'Video je poškodené alebo neúplné. Uložte ho z telefónu či kamery znova.');
}

export async function withVideo<Result>(path: string, read: (input: Input) => Promise<Result>): Promise<Result> {
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    return await read(input);
  } finally {
    input.dispose();
  }
}

export function inspectVideo(path: string): Promise<{ facts: FileFacts }> {
  return withVideo(path, async (input) => {
    const video = await input.getPrimaryVideoTrack();
    if (!video) throw brokenVideo();
    const [width, height] = [await video.getDisplayWidth(), await video.getDisplayHeight()];
    return { facts: { mime: FILE_TYPES.mp4, width, height, durationSeconds: await video.computeDuration() } };
  });
}
