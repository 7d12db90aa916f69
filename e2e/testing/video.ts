import { expect, type Locator, type Page } from '@playwright/test';

export const shownVideo = (page: Page) => page.locator('video').filter({ visible: true });

export const videoState = (video: Locator) =>
  video.evaluate(({ paused, muted, loop, playbackRate, currentTime, src }: HTMLVideoElement) => ({
    ...{ paused, muted, loop, playbackRate, currentTime, src },
  }));

function coloursInFrame(video: HTMLVideoElement) {
  const canvas = new OffscreenCanvas(64, 36).getContext('2d');
  canvas.drawImage(video, 0, 0, 64, 36);
  return new Set(new Uint32Array(canvas.getImageData(0, 0, 64, 36).data.buffer)).size;
}

/** The clock advances, and the frame holds a decoded picture rather than one flat colour. */
export async function expectPlaying(page: Page) {
  const video = shownVideo(page);
  await expect.poll(() => video.evaluate(coloursInFrame)).toBeGreaterThan(10);
  const { currentTime } = await videoState(video);
  await expect.poll(async () => (await videoState(video)).currentTime).not.toBe(currentTime);
}
