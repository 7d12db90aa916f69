/** Centimetres: x is where the figure faces, y is up from the floor, z is towards its near side. */
export interface Vec {
  x: number;
  y: number;
  z: number;
}

export const vec = (x: number, y: number, z = 0): Vec => ({ x, y, z });
export const add = (...terms: Vec[]): Vec => terms.reduce((a, b) => vec(a.x + b.x, a.y + b.y, a.z + b.z));
export const times = (a: Vec, factor: number): Vec => vec(a.x * factor, a.y * factor, a.z * factor);
export const minus = (a: Vec, b: Vec): Vec => add(a, times(b, -1));
export const dot = (a: Vec, b: Vec): number => a.x * b.x + a.y * b.y + a.z * b.z;
const size = (a: Vec): number => Math.sqrt(dot(a, a));
const unit = (a: Vec): Vec => times(a, 1 / size(a));
export const atDepth = (a: Vec, z: number): Vec => ({ ...a, z });

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;
export const between = (from: Vec, to: Vec, share: number): Vec => add(from, times(minus(to, from), share));

const DEGREE = Math.PI / 180;
export const sin = (degrees: number): number => Math.sin(degrees * DEGREE);
export const cos = (degrees: number): number => Math.cos(degrees * DEGREE);
export const asin = (ratio: number): number => Math.asin(ratio) / DEGREE;

/** Angles are read like a compass in the side view: 0 up, 90 forward, 180 down, 270 back. */
export const toward = (angle: number, length = 1): Vec => vec(sin(angle) * length, cos(angle) * length);
export const angleOf = (a: Vec): number => Math.atan2(a.x, a.y) / DEGREE;

/** The same compass in the front view: 90 points to the near side. */
export const sideways = (angle: number, length = 1): Vec => vec(0, cos(angle) * length, sin(angle) * length);

/** Smaller than a drawn joint, so a limb that falls this short still looks planted. */
const REACH_TOLERANCE = 1.5;

/** Inverse kinematics: the joint of two rigid bones that run from `root` to `end`, bent towards `bend`. */
export function jointBetween(root: Vec, end: Vec, upper: number, lower: number, bend: Vec): Vec {
  const span = minus(end, root);
  const shortBy = size(span) - upper - lower;
  if (shortBy > REACH_TOLERANCE) throw new Error(`A limb is ${shortBy.toFixed(1)} cm short of its target.`);

  const axis = unit(span);
  const along = (upper ** 2 - lower ** 2 + size(span) ** 2) / (2 * size(span));
  const across = unit(minus(bend, times(axis, dot(bend, axis))));
  return add(root, times(axis, along), times(across, Math.sqrt(Math.max(0, upper ** 2 - along ** 2))));
}
