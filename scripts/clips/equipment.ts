import { add, atDepth, times, vec, type Vec } from './geometry';
import { PALETTE } from './palette';
import { ball, rod, shape, type Shape, type Solid } from './shapes';
import type { Pose } from './skeleton';

/** A box between two corners, with its lit faces drawn over its body. */
function block(from: Vec, to: Vec, colour: string, litColour: string): Shape[] {
  const face = (y: number): Solid[] =>
    [from.x, to.x].flatMap((x) => [from.z, to.z].map((z) => ball(vec(x, y, z), 0.8)));
  return [shape(colour, ...face(from.y), ...face(to.y)), shape(litColour, ...face(to.y))];
}

export function mat(from: number, to: number): Shape[] {
  return block(vec(from, -2, -34), vec(to, -0.8, 34), PALETTE.matEdge, PALETTE.mat);
}

export const BENCH_HEIGHT = 42;

export function bench(from: number, to: number, halfWidth: number): Shape[] {
  const legs = [3 - halfWidth, halfWidth - 3].flatMap((z) =>
    [from + 5, to - 5].map((x) => rod(PALETTE.steel, vec(x, 2, z), vec(x, BENCH_HEIGHT - 5, z), 2)),
  );
  return [
    ...legs,
    ...block(
      vec(from, BENCH_HEIGHT - 6, -halfWidth),
      vec(to, BENCH_HEIGHT - 1, halfWidth),
      PALETTE.matEdge,
      PALETTE.mat,
    ),
  ];
}

export function wall(x: number): Shape[] {
  const face = (at: number): Solid[] =>
    [0, 165].flatMap((y) => [-45, 45].map((z) => ball(vec(at, y, z), 0.8)));
  return [shape(PALETTE.steelLight, ...face(x - 9), ...face(x)), shape(PALETTE.floor, ...face(x))];
}

/** `axis` is level and points towards the camera. */
function plate(centre: Vec, axis: Vec, radius: number, thickness: number): Shape[] {
  const disc = (offset: number, size: number): Solid => ({
    centre: add(centre, times(axis, offset)),
    axes: [vec(0, size), vec(axis.z * size, 0, -axis.x * size)],
  });
  return [
    shape(PALETTE.accentDark, disc(-thickness / 2, radius), disc(thickness / 2, radius)),
    shape(PALETTE.accent, disc(thickness / 2, radius)),
    shape(PALETTE.accentLight, disc(thickness / 2, radius * 0.28)),
  ];
}

export function dumbbell(hand: Vec, axis: Vec): { far: Shape[]; near: Shape[] } {
  const [far, near] = [add(hand, times(axis, -9)), add(hand, times(axis, 9))];
  return {
    far: [...plate(far, axis, 7, 6), rod(PALETTE.steel, far, near, 1.5)],
    near: plate(near, axis, 7, 6),
  };
}

export const ACROSS = vec(0, 0, 1);

/** The bar passes either `behind` the body or in front of it, where it is `held`. */
export function barbell(
  centre: Vec,
  radius: number,
  layer: 'behind' | 'held' = 'held',
): Required<Pick<NonNullable<Pose['props']>, 'behind' | 'held' | 'front'>> {
  const bar = (from: number, to: number): Shape =>
    rod(PALETTE.steel, atDepth(centre, from), atDepth(centre, to), 1.6);
  const loaded = (z: number): Shape[] => plate(atDepth(centre, z), ACROSS, radius, 6);
  const layers = {
    behind: [bar(-82, -66), ...loaded(-66)],
    held: [] as Shape[],
    front: [...loaded(66), bar(70, 82)],
  };
  layers[layer].push(bar(-62, 66));
  return layers;
}

/** `hang` is the unit direction from the handle to the weight. */
export function kettlebell(handle: Vec, hang: Vec): Shape[] {
  const weight = add(handle, times(hang, 16));
  const spread = add(vec(hang.y * 4, -hang.x * 4), vec(0, 0, -5));
  const [left, right] = [add(handle, spread), add(handle, times(spread, -1))];
  return [
    rod(PALETTE.accentDark, left, right, 1.7),
    ...[left, right].map((end) => rod(PALETTE.accentDark, end, add(end, times(hang, 12)), 1.7)),
    shape(PALETTE.accent, ball(weight, 10.5)),
    shape(PALETTE.accentLight, ball(add(weight, vec(3, 4)), 2.2)),
  ];
}

export function pullUpFrame(height: number): { behind: Shape[]; held: Shape[] } {
  const posts = [-62, 62].flatMap((z) => [
    rod(PALETTE.steel, vec(-28, 2, z), vec(28, 2, z), 2.4),
    rod(PALETTE.steel, vec(0, 2, z), vec(0, height + 5, z), 2.6),
  ]);
  return { behind: posts, held: [rod(PALETTE.accent, vec(0, height, -62), vec(0, height, 62), 2)] };
}

/** The weight stack rises by as much as the bar has been `pulled`. */
export function pulldownMachine(bar: Vec, pulled: number): { behind: Shape[]; held: Shape[] } {
  const [pulley, column, top] = [vec(8, 180), 78, 184];
  const stack = [0, 1, 2, 3].flatMap((slab) => {
    const y = 8 + pulled + slab * 7;
    return block(vec(column - 9, y, -13), vec(column + 9, y + 4, 13), PALETTE.accentDark, PALETTE.accent);
  });
  return {
    behind: [
      rod(PALETTE.steel, vec(-10, 2), vec(column + 12, 2), 2.6),
      rod(PALETTE.steel, vec(column, 2), vec(column, top), 2.6),
      rod(PALETTE.steel, vec(pulley.x, top), vec(column, top), 2.6),
      rod(PALETTE.steel, vec(32, 66), vec(column, 66), 2),
      rod(PALETTE.hair, pulley, bar, 0.6),
      shape(PALETTE.steel, ball(pulley, 5.5)),
      ...stack,
      ...bench(-18, 20, 17),
    ],
    held: [
      rod(PALETTE.matEdge, vec(32, 65, -16), vec(32, 65, 16), 5.5),
      rod(PALETTE.accent, atDepth(bar, -50), atDepth(bar, 50), 1.8),
    ],
  };
}
