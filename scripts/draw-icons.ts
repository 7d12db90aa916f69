/** Draws the app's icons into apps/mobile/assets. Run with `npx tsx scripts/draw-icons.ts`. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BLUE = '#2B59C3';

/** A figure with raised arms, which is also the V of the name. `scale` shrinks it about the centre. */
function figure(scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <circle cx="50" cy="30" r="9.5" fill="#fff"/>
    <path d="M25 35 50 74 75 35" fill="none" stroke="#fff" stroke-width="12" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

const ground = (radius: number): string => `<rect width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;

const PICTURES = [
  // The App Store refuses an icon with an alpha channel.
  { name: 'icon', size: 1024, shapes: ground(0) + figure(1), opaque: true },
  // Android's launchers keep only a central circle, 61 % of the width.
  { name: 'adaptive-icon', size: 1024, shapes: figure(0.68) },
  { name: 'notification-icon', size: 96, shapes: figure(1.4) },
  { name: 'splash', size: 512, shapes: ground(24) + figure(1) },
  { name: 'favicon', size: 96, shapes: ground(24) + figure(1.15) },
];

for (const { name, size, shapes, opaque } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${shapes}</svg>`;
  const picture = sharp(Buffer.from(svg));
  await (opaque ? picture.removeAlpha() : picture)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../apps/mobile/assets/${name}.png`, import.meta.url)));
}
