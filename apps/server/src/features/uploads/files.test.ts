import { once } from 'node:events';
import { HOUR } from '@coaching/core/time/calendar';
import { MB } from '@coaching/core/uploads/purposes';
import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { sharedServer } from '../../testing/shared-server';
import { addTrustedFile, fileUrl } from './service';
import { sampleClip, tinyPdf } from './testing/files';
import { download, readyVideo, upload } from './testing/uploads';

const server = await sharedServer();
const addLongVideo = (deps) =>
  addTrustedFile(deps, Buffer.alloc(50 * MB), { purpose: 'video', mime: 'video/mp4' });
const statusOf = async (url: string, init?: RequestInit) => (await fetch(url, init)).status;

describe('a signed address', () => {
  test('serves the whole file or a range of it, with no header', async () => {
    const url = fileUrl(server.deps, (await readyVideo(server.deps)).id);
    const clip = await sampleClip();
    expect((await download(url)).equals(clip)).toBe(true);

    const part = await fetch(url, { headers: { range: 'bytes=10-19' } });
    expect(part.status).toBe(206);
    expect(part.headers.get('content-type')).toBe('video/mp4');
    expect(part.headers.get('content-range')).toBe(`bytes 10-19/${clip.length}`);
    expect(Buffer.from(await part.arrayBuffer())).toEqual(clip.subarray(10, 20));

    const pastEnd = await fetch(url, { headers: { range: `bytes=${clip.length}-` } });
    expect([pastEnd.status, pastEnd.headers.get('content-range')]).toEqual([416, `bytes */${clip.length}`]);
    expect((await fetch(url, { method: 'HEAD' })).headers.get('content-length')).toBe(String(clip.length));
  });

  test('stops at the very moment that the paid time ends', async () => {
    const { id } = await readyVideo(server.deps);
    server.clock.stopAt('2027-03-01T10:00:00Z');
    const url = fileUrl(server.deps, id, '2027-03-01T10:20:00Z');
    server.clock.stopAt('2027-03-01T10:19:55Z');
    expect((await fetch(url)).headers.get('cache-control')).toBe('private, max-age=5');
    server.clock.stopAt('2027-03-01T10:20:00Z');
    expect(await statusOf(url)).toBe(403);
  });

  test('also ends a reply that a player is holding open', async () => {
    const { id } = await addLongVideo(server.deps);
    server.clock.stopAt('2027-03-01T10:00:00Z');
    const ended = once(server.api.app.server, 'request').then(([, reply]) => once(reply, 'close'));
    const held = fetch(fileUrl(server.deps, id, '2027-03-01T10:00:00.500Z'));
    await expect(Promise.all([held, ended]).then(([reply]) => reply.arrayBuffer())).rejects.toThrow();
  });

  test('stays the same for a while, lasts three hours at least and six at most', async () => {
    const { id } = await readyVideo(server.deps);
    server.clock.stopAt('2027-03-01T09:00:00Z');
    const url = fileUrl(server.deps, id);
    server.clock.advance(3 * HOUR - 1);
    expect(fileUrl(server.deps, id, '2028-01-01')).toBe(url);
    server.clock.advance(3 * HOUR - 5000);
    expect(await statusOf(url)).toBe(200);
    server.clock.advance(5001);
    expect(await statusOf(url)).toBe(403);
  });

  test('opens no other file and no later time', async () => {
    const { id, posterId } = await readyVideo(server.deps);
    const url = fileUrl(server.deps, posterId!);
    const altered = [
      url.replace(posterId!, id),
      url.replace('expires=', 'expires=9'),
      url.replace(/\?.*/, ''),
      `${url}č`,
    ];
    for (const address of altered) expect(await statusOf(address)).toBe(403);
  });
});

test('a legal file has no name and no time in its reply, address or headers', async () => {
  const sent = await upload(await server.member(), 'legal', await tinyPdf(), 'Zmluva Jana Nováková.pdf');
  const { headers } = await fetch(sent.url);
  expect(JSON.stringify([sent, [...headers]])).not.toMatch(/Zmluva|Jana/);
  expect([headers.get('last-modified'), headers.get('etag')]).toEqual([null, null]);
  expect(headers.get('content-disposition')).toBe("attachment; filename*=UTF-8''priloha.pdf");
});

test("the coach's file is saved under its own name, with the extension of its bytes", async () => {
  const sent = await upload(await server.coach(), 'content', await tinyPdf(), 'Jedálniček (1).exe');
  expect(sent.name).toBe('Jedálniček (1).pdf');
  expect((await fetch(sent.url)).headers.get('content-disposition')).toBe(
    "attachment; filename*=UTF-8''Jed%C3%A1lni%C4%8Dek%20%281%29.pdf",
  );
});

test('a paused player does not keep the server from stopping', async () => {
  const own = await startServer();
  const held = await fetch(fileUrl(own.deps, (await addLongVideo(own.deps)).id));
  await own.close();
  await expect(held.arrayBuffer()).rejects.toThrow();
});
