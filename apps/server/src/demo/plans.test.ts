import { plansApi } from '@coaching/core/plans/contract';
import { expect, test } from 'vitest';
import { startDemo } from '../testing/demo';
import { sharedServer } from '../testing/shared-server';
import { SAMPLE_PLANS } from './sample-plans';

const { member } = await startDemo(await sharedServer());

test('the demo lists its plans in their order, and every exercise in them has a clip', async () => {
  const { items } = await member.call(plansApi.list);
  expect(items).toMatchObject(SAMPLE_PLANS.map(({ title }) => ({ title, posterUrl: expect.any(String) })));
  for (const plan of items) {
    const { library } = await member.call(plansApi.detail, { params: plan });
    expect(library.length).toBeGreaterThan(5);
    expect(library.filter((card) => !card.videoUrl)).toEqual([]);
  }
});
