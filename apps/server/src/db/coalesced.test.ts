import { expect, test, vi } from 'vitest';
import type { Deps } from '../deps';
import { coalesced } from './coalesced';

const deps = {} as Deps;

test('only equal calls on the same dependencies share a read', async () => {
  let reads = 0;
  const read = coalesced(async (_, name: string) => `${name}${++reads}`);
  const results = await Promise.all([
    read(deps, 'a'),
    read(deps, 'a'),
    read(deps, 'b'),
    read({ ...deps }, 'a'),
  ]);
  expect(results).toEqual(['a1', 'a1', 'b2', 'a3']);
});

test('a call never joins a read that has begun', async () => {
  const finishers: ((value: string) => void)[] = [];
  const read = coalesced(() => new Promise<string>((finish) => finishers.push(finish)));
  const first = read(deps, 'a');
  await vi.waitUntil(() => finishers[0]);
  const second = read(deps, 'a');
  (await vi.waitUntil(() => finishers[1]))('new');
  finishers[0]!('old');
  expect([await first, await second]).toEqual(['old', 'new']);
});
