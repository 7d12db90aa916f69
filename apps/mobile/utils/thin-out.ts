export type Point = { x: number; y: number };

/**
 * Keeps the ends, and the lowest and the highest point of each of `columns` equal stretches of x,
 * so that a drawn line loses no peak. `points` are in order of x.
 */
export function thinOut(points: readonly Point[], columns: number): readonly Point[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || points.length <= 2 * columns) return points;

  const span = last.x - first.x || 1;
  const extremes = new Map<number, { low: Point; high: Point }>();
  for (const point of points) {
    const column = Math.min(columns - 1, Math.floor(((point.x - first.x) / span) * columns));
    const seen = extremes.get(column);
    if (!seen) extremes.set(column, { low: point, high: point });
    else if (point.y < seen.low.y) seen.low = point;
    else if (point.y > seen.high.y) seen.high = point;
  }
  const kept = new Set([first, last, ...[...extremes.values()].flatMap(({ low, high }) => [low, high])]);
  return points.filter((point) => kept.has(point));
}
