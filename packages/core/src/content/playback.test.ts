import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasExpired, resumeAt, withResumePoint, type ResumePoint } from './playback';

test.each([
  ['the middle of a long video', 312.7, 600, 312],
  ['its first seconds', 3, 600, 0],
  ['its last seconds', 598, 600, 0],
  ['a short clip', 20, 40, 0],
  ['a video of unknown length', 20, NaN, 0],
])('stopping in %s', (_, position, duration, expected) => {
  const earlier = [{ file: 'a', seconds: 100 }];
  expect(resumeAt(withResumePoint(earlier, 'a', position, duration), 'a')).toBe(expected);
});

test('the latest stop is always remembered, in a list that stays short', () => {
  const stop = fc.record({ file: fc.nat(200).map(String), seconds: fc.integer({ min: 5, max: 500 }) });
  fc.assert(
    fc.property(fc.array(stop, { minLength: 1, maxLength: 150, size: 'max' }), (stops) => {
      const points = stops.reduce<ResumePoint[]>(
        (all, one) => withResumePoint(all, one.file, one.seconds, 600),
        [],
      );
      expect(resumeAt(points, stops.at(-1)!.file)).toBe(stops.at(-1)!.seconds);
      expect(points.length).toBeLessThanOrEqual(50);
    }),
    { seed: 1 },
  );
});

test('an address is expired from its stated end on', () => {
  const address = 'https://example.com/v1/files/a?expires=2000&signature=s';
  expect([1999, 2000].map((time) => hasExpired(address, new Date(time)))).toEqual([false, true]);
});
