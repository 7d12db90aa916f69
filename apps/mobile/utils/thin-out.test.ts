import * as fc from 'fast-check';
import { thinOut } from './thin-out';

test('a thinned line is short and in order, and keeps its ends and its extremes', () => {
  const heights = fc.array(fc.integer({ min: -500, max: 500 }), {
    minLength: 1,
    maxLength: 600,
    size: 'max',
  });
  const holds = fc.property(heights, fc.integer({ min: 1, max: 60 }), (ys, columns) => {
    const points = ys.map((y, index) => ({ x: index ** 2, y }));
    const kept = thinOut(points, columns);
    expect(kept.length).toBeLessThanOrEqual(2 * columns + 2);
    expect(kept).toEqual([...kept].sort((a, b) => a.x - b.x));
    expect([kept[0], kept.at(-1)]).toEqual([points[0], points.at(-1)]);
    expect(kept.map(({ y }) => y)).toEqual(expect.arrayContaining([Math.min(...ys), Math.max(...ys)]));
  });
  fc.assert(holds, { seed: 1 });
});
