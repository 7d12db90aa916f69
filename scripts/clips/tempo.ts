import { cos } from './geometry';
import type { Side } from './skeleton';

/** Rises smoothly from 0 at `start` to 1 at `end`. */
export function ease(value: number, start: number, end: number): number {
  return (1 - cos(180 * Math.min(1, Math.max(0, (value - start) / (end - start))))) / 2;
}

/** One repetition over a phase of 0 to 1: out, a short stop, and back. */
export const repetition = (phase: number): number => ease(phase, 0.03, 0.46) - ease(phase, 0.54, 0.97);

/** Into a position, a long stay, and out again. */
export const hold = (phase: number): number => ease(phase, 0, 0.24) - ease(phase, 0.78, 1);

/** Swings from 0 to 1 and back without stopping. */
export const wave = (phase: number, count = 1): number => (1 - cos(360 * phase * count)) / 2;

/** One repetition for the near side, then one for the far side. */
export function inTurn(phase: number, side: Side): number {
  return repetition(side === 1 ? phase * 2 : phase * 2 - 1);
}
