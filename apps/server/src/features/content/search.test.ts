import { contentApi } from '@coaching/core/content/contract';
import { fold } from '@coaching/core/text/fold';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sharedServer } from '../../testing/shared-server';
import { addContent } from './editing';

const server = await sharedServer();
const coach = await server.coach();

test('a search finds exactly the titles that hold all of its words', async () => {
  const letters = fc.string({ unit: fc.constantFrom(...'aaÁcČč %_\\"{,💪'), minLength: 1, maxLength: 12 });
  const titles = fc.sample(letters, { seed: 1, numRuns: 150 }).map((title) => `x${title}x`);
  await addContent(
    server.deps,
    coach.viewer,
    titles.map((title) => ({ category: 'mindset', title })),
  );
  const pieceOfTitle = fc
    .tuple(fc.constantFrom(...titles), fc.nat(6), fc.nat(9))
    .map(([title, start, length]) =>
      [...title]
        .slice(start, start + length)
        .join('')
        .toUpperCase(),
    );

  await fc.assert(
    fc.asyncProperty(fc.oneof(letters, pieceOfTitle), async (q) => {
      const { items } = await coach.call(contentApi.list, { query: { q, limit: 200 } });
      const expected = titles.filter((title) =>
        fold(q)
          .split(' ')
          .every((word) => fold(title).includes(word)),
      );
      expect(items.map((item) => item.title).sort()).toEqual(expected.sort());
    }),
    { seed: 1, numRuns: 80 },
  );
});
