import { MB } from '@coaching/core/uploads/purposes';
import {
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  FilePathTarget,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { withTracks } from './inspect';
import { sourcesOf, wholePackets } from './packets';

/**
 * Copies H.264 and AAC, as they are, into a new MP4 with its index first, so that it plays at once. The rotation
 * carries over. The place, the device, the time and every other track do not.
 */
export function remux(source: string, target: string): Promise<void> {
  return withTracks(source, async (tracks) => {
    const { video, audio } = tracks;
    const sources = await sourcesOf(tracks);
    const [frames = 0, sounds = 0] = sources.map(({ count }) => count);
    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: new FilePathTarget(target, { chunkSize: MB }),
    });
    output.setMetadataTags({ creationTime: null });

    const [picture, sound] = [new EncodedVideoPacketSource('avc'), new EncodedAudioPacketSource('aac')];
    const turn = { rotation: await video.getRotation(), flip: await video.getFlip() };
    output.addVideoTrack(picture, { ...turn, maximumPacketCount: frames });
    if (sounds > 0) output.addAudioTrack(sound, { maximumPacketCount: sounds });
    const pictureSetup = { decoderConfig: (await video.getDecoderConfig()) ?? undefined };
    const soundSetup = { decoderConfig: (await audio?.getDecoderConfig()) ?? undefined };

    try {
      await output.start();
      for await (const { track, packet } of wholePackets(sources)) {
        await (track === video ? picture.add(packet, pictureSetup) : sound.add(packet, soundSetup));
      }
      await output.finalize();
    } catch (error) {
      await output.cancel().catch(() => undefined);
      throw error;
    }
  });
}

/** Reads a file to its end, to refuse a broken one now and not after its conversion. */
export function assertWhole(path: string): Promise<void> {
  return withTracks(path, async (tracks) => {
    const packets = wholePackets(await sourcesOf(tracks));
    while (!(await packets.next()).done);
  });
}
