import { cos, sin, vec, type Vec } from './geometry';

/** Three half-axes make an ellipsoid, two a disc, none a point. */
export interface Solid {
  centre: Vec;
  axes: Vec[];
}

/** Drawn as the convex outline around its solids, so two balls make a tapered limb and two discs a plate. */
export interface Shape {
  colour: string;
  solids: Solid[];
  opacity?: number;
}

export interface Point {
  x: number;
  y: number;
}

export const shape = (colour: string, ...solids: Solid[]): Shape => ({ colour, solids });

export function ball(centre: Vec, radius: number): Solid {
  return { centre, axes: [vec(radius, 0, 0), vec(0, radius, 0), vec(0, 0, radius)] };
}

export function rod(colour: string, from: Vec, to: Vec, radius: number, endRadius = radius): Shape {
  return shape(colour, ball(from, radius), ball(to, endRadius));
}

const CAMERA_TILT = 9;

/** `turn` is 0 for a view from the side and 90 for one from the front. */
function project({ x, y, z }: Vec, turn: number): Point {
  const nearness = x * sin(turn) + z * cos(turn);
  return { x: x * cos(turn) - z * sin(turn), y: nearness * sin(CAMERA_TILT) - y * cos(CAMERA_TILT) };
}

const DIRECTIONS = Array.from({ length: 72 }, (_, step) => ({ x: cos(step * 5), y: sin(step * 5) }));
const extent = (point: Point, direction: Point): number => point.x * direction.x + point.y * direction.y;

function outermost(centre: Point, axes: Point[], direction: Point): Point {
  const reach = Math.hypot(...axes.map((axis) => extent(axis, direction))) || 1;
  return axes.reduce((point, axis) => {
    const weight = extent(axis, direction) / reach;
    return { x: point.x + axis.x * weight, y: point.y + axis.y * weight };
  }, centre);
}

export function outline({ solids }: Shape, turn: number): Point[] {
  const flat = solids.map(({ centre, axes }) => ({
    centre: project(centre, turn),
    axes: axes.map((axis) => project(axis, turn)),
  }));
  return DIRECTIONS.map((direction) =>
    flat
      .map(({ centre, axes }) => outermost(centre, axes, direction))
      .reduce((a, b) => (extent(a, direction) >= extent(b, direction) ? a : b)),
  );
}
