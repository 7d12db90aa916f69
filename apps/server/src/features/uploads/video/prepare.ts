import { Refusal } from '@coaching/core/http/refusal';
import type { Deps } from '../../../deps';
import type { PreparedFile } from '../tables';
import { hasFfmpeg } from './ffmpeg';
import { inspectVideo } from './inspect';
import { assertWhole, remux } from './remux';

export const HOW_TO_EXPORT =
  'Uložte ho ako MP4 s obrazom H.264 a zvukom AAC. Na iPhone pred nakrúcaním zvoľte Nastavenia → Kamera → Formáty → Najkompatibilnejšie.';

/** A video that plays everywhere is ready at once. Any other waits, unserved, for its conversion. */
export async function prepareVideo(deps: Deps, received: string, cleaned: string): Promise<PreparedFile> {
  const [{ facts, unplayable, isHeavy }, canConvert] = await Promise.all([
    inspectVideo(received),
    hasFfmpeg(),
  ]);
  if (canConvert && (unplayable || isHeavy)) {
    await assertWhole(received);
    return { ...facts, path: received, state: 'processing', workDueAt: deps.now() };
  }
  if (unplayable) {
    throw new Refusal(
      'invalid',
      `Video má ${unplayable}, ktorý sa neprehrá na každom telefóne. ${HOW_TO_EXPORT}`,
    );
  }
  await remux(received, cleaned);
  return { ...facts, path: cleaned, workDueAt: canConvert ? deps.now() : null };
}
