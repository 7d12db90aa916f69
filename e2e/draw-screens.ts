// Draws docs/screens.png from the demo. Run `npm run build` first.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { startDemo } from '../apps/server/src/testing/demo';
import { startServer } from '../apps/server/src/testing/server';
import { browserOptions } from '../scripts/setup/browser.js';
import { openAs, PHONE } from './testing/phone';
import { button } from './testing/screen';

const SCREENS = [
  { who: 'member', path: '/', colorScheme: 'light' },
  { who: 'member', path: '/', tap: /Ďalší tréning/, colorScheme: 'dark' },
  { who: 'member', path: '/fitness?section=calculator', colorScheme: 'light' },
  { who: 'lapsed', path: '/paywall', colorScheme: 'dark' },
  { who: 'member', path: '/community', tap: /^Tréning/, colorScheme: 'light' },
] as const;

const server = await startServer();
const demo = await startDemo(server);
const browser = await chromium.launch(browserOptions());
const pictures: Buffer[] = [];
for (const { who, path, colorScheme, ...screen } of SCREENS) {
  const page = await browser.newPage({ ...PHONE, colorScheme });
  await openAs(page, server, demo[who], path);
  if ('tap' in screen) await button(page, screen.tap).click();
  await page.waitForTimeout(3000);
  pictures.push(await page.screenshot());
}
await browser.close();
await server.close();
await sharp(pictures, { join: { across: pictures.length, shim: 12, background: '#94A3B8' } })
  .png({ palette: true })
  .toFile('docs/screens.png');
