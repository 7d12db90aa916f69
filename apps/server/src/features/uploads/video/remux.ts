import { open, type FileHandle } from 'node:fs/promises';
import { MB } from '@coaching/core/uploads/purposes';
import {
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
} from 'mediabunny';
import { withTracks } from './inspect';
import { sourcesOf, wholePackets } from './packets';

/** A disk that is filling up takes only part of a write, with no error. The library's own file target misses that. */
function wholeWrites(file: FileHandle): StreamTarget {
  async function write({ data, position }: { data: Uint8Array; position: number }): Promise<void> {
    for (let done = 0; done < data.length;) {
      done += (await file.write(data, done, data.length - done, position + done)).bytesWritten;
    }
  }
  return new StreamTarget(new WritableStream({ write }), { chunked: true, chunkSize: MB });
}

/**
 * Copies H.264 and AAC, as they are, into a new MP4 with its index first, so that it plays at once. The rotation
 * carries over. The place, the device, the time and every other track do not.
 */
export async function remux(source: string, target: string): Promise<void> {
  const file = await open(target, 'w');
  await withTracks(source, async (tracks) => {
    const { video, audio } = tracks;
    const sources = await sourcesOf(tracks);
    const [frames = 0, sounds = 0] = sources.map(({ count }) => count);
    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: wholeWrites(file),
    });
    output.setMetadataTags({ creationTime: null });

    const [picture, sound] = [new EncodedVideoPacketSource('avc'), new EncodedAudioPacketSource('aac')];
    const turn = { rotation: await video.getRotation(), flip: await video.getFlip() };
    output.addVideoTrack(picture, { ...turn, maximumPacketCount: frames });
    if (sounds > 0) output.addAudioTrack(sound, { maximumPacketCount: sounds });
    const pictureSetup = { decoderConfig: (await video.getDecoderConfig()) ?? undefined };
    const soundSetup = { decoderConfig: (await audio?.getDecoderConfig()) ?? undefined };

    await output.start();
    for await (const { track, packet } of wholePackets(sources)) {
      await (track === video ? picture.add(packet, pictureSetup) : sound.add(packet, soundSetup));
    }
    await output.finalize();
  }).finally(() => file.close());
}

/** Reads a file to its end, to refuse a broken one now and not after its conversion. */
export function assertWhole(path: string): Promise<void> {
  return withTracks(path, async (tracks) => {
    const packets = wholePackets(await sourcesOf(tracks));
    while (!(await packets.next()).done);
  });
}
