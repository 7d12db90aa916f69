import type { Move } from '../picture';
import { CORE_MOVES } from './core';
import { HIP_MOVES } from './hips';
import { LEG_MOVES } from './legs';
import { MOBILITY_MOVES } from './mobility';
import { PULL_MOVES } from './pull';
import { PUSH_MOVES } from './push';

/** The animation of each sample exercise, by its slug. */
export const MOVES: Record<string, Move> = {
  ...LEG_MOVES,
  ...HIP_MOVES,
  ...PUSH_MOVES,
  ...PULL_MOVES,
  ...CORE_MOVES,
  ...MOBILITY_MOVES,
};
