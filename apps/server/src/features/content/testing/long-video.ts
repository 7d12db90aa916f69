import {
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import type { Deps } from '../../../deps';
import { addTrustedFile } from '../../uploads/service';
import { sampleClip } from '../../uploads/testing/files';

/** The sample clip, repeated until it lasts at least this long. It needs no ffmpeg. */
export async function longVideo(deps: Deps, seconds: number) {
  const input = new Input({ source: new BufferSource(await sampleClip()), formats: [MP4] });
  const track = (await input.getPrimaryVideoTrack())!;
  const [length, decoderConfig] = [await track.computeDuration(), (await track.getDecoderConfig())!];
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const packets = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(packets);
  await output.start();
  for (let start = 0; start < seconds; start += length) {
    for await (const packet of new EncodedPacketSink(track).packets()) {
      await packets.add(packet.clone({ timestamp: start + packet.timestamp }), { decoderConfig });
    }
  }
  await output.finalize();
  return addTrustedFile(deps, new Uint8Array(output.target.buffer!), { purpose: 'video', mime: 'video/mp4' });
}
