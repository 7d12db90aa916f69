// Draws the sample exercises' clips and posters. Needs ffmpeg.
// Usage: npx tsx scripts/clips/render.ts [slug...]
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { MOVES } from './moves';
import { HEIGHT, pictureOf, WIDTH, type Move } from './picture';

const FRAMES_PER_SECOND = 30;
const OUTPUT = fileURLToPath(new URL('../../apps/server/assets/demo/', import.meta.url));

const INPUT_OPTIONS = `-f rawvideo -pix_fmt rgb24 -s ${WIDTH}x${HEIGHT} -r ${FRAMES_PER_SECOND} -i -`;
// Untagged video is decoded with a guessed matrix, and its blue would differ from the poster's.
const COLOUR_OPTIONS =
  '-vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1';
const CODEC_OPTIONS =
  '-c:v libx264 -preset slow -tune animation -crf 25 -pix_fmt yuv420p -movflags +faststart';

async function render(slug: string, move: Move): Promise<void> {
  const picture = pictureOf(move);
  const image = (phase: number) => sharp(Buffer.from(picture(phase))).removeAlpha();
  await image(move.poster).jpeg({ quality: 86, mozjpeg: true }).toFile(`${OUTPUT}${slug}.jpg`);

  const count = Math.round(move.seconds * FRAMES_PER_SECOND);
  const frames = await Promise.all(
    Array.from({ length: count }, (_, frame) =>
      image(frame / count)
        .raw()
        .toBuffer(),
    ),
  );
  const options = `-y -v error ${INPUT_OPTIONS} ${COLOUR_OPTIONS} ${CODEC_OPTIONS}`.split(' ');
  execFileSync('ffmpeg', [...options, `${OUTPUT}${slug}.mp4`], { input: Buffer.concat(frames) });
}

const requested = process.argv.slice(2);
for (const slug of requested.length > 0 ? requested : Object.keys(MOVES)) {
  const move = MOVES[slug];
  if (!move) throw new Error(`No move is named "${slug}". Choose from: ${Object.keys(MOVES).join(', ')}.`);
  await render(slug, move);
  console.log(slug);
}
