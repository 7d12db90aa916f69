import { ACROSS, barbell, mat, pulldownMachine, pullUpFrame } from '../equipment';
import { add, atDepth, between, mix, toward, vec } from '../geometry';
import { PALETTE } from '../palette';
import type { Move } from '../picture';
import { rod, type Shape } from '../shapes';
import { BONE, type Side } from '../skeleton';
import { inTurn, repetition } from '../tempo';
import {
  feetApart,
  flatFoot,
  fromShoulders,
  gripOn,
  hipOver,
  legAt,
  LYING_HEIGHT,
  STANDING,
} from './stances';

const BAR_HEIGHT = 205;

export const PULL_MOVES: Record<string, Move> = {
  zhyb: {
    seconds: 3.6,
    turn: 64,
    poster: 0.5,
    pose: (phase) => {
      const pull = repetition(phase);
      return {
        ...fromShoulders(
          between(vec(-3, BAR_HEIGHT - 56.5), vec(-14, BAR_HEIGHT - 5), pull),
          mix(-2, -12, pull),
        ),
        leg: (_, hip) => legAt(hip, 170, 232),
        arm: (side) => gripOn(vec(0, BAR_HEIGHT), side * 33, vec(0.4, -1, side)),
        props: pullUpFrame(BAR_HEIGHT),
      };
    },
  },
  'stahovanie-kladky': {
    seconds: 3.4,
    turn: 42,
    poster: 0.14,
    pose: (phase) => {
      const pull = repetition(phase);
      const bar = between(vec(9, 156), vec(3, 100), pull);
      return {
        hip: vec(0, 52),
        lean: mix(-7, -18, pull),
        leg: (side) => flatFoot(42, side * 12),
        arm: (side) => gripOn(bar, side * 34, vec(0, -1, side * 0.8)),
        props: pulldownMachine(bar, 156 - bar.y),
      };
    },
  },
  'pritahy-v-predklone': {
    seconds: 3,
    turn: 36,
    poster: 0.4,
    pose: (phase) => {
      const bar = between(vec(23, 44.5), vec(8, 79), repetition(phase));
      return {
        hip: hipOver(8, -40),
        lean: 66,
        headLean: 54,
        leg: feetApart(12),
        arm: (side) => gripOn(bar, side * 24),
        props: barbell(bar, 16),
      };
    },
  },
  'pritahy-gumy': {
    seconds: 3.2,
    turn: 14,
    poster: 0.4,
    pose: (phase) => {
      const pull = repetition(phase);
      const hand = between(vec(20, 38), vec(-24, 32), pull);
      const band = (side: Side): Shape[] => [
        rod(PALETTE.accent, atDepth(hand, side * 18), vec(56, 15, side * 12), mix(1.8, 1.2, pull)),
      ];
      return {
        hip: vec(-35, LYING_HEIGHT),
        lean: mix(5, -4, pull),
        leg: (side) => ({ to: vec(47, 7, side * 8.5), pitch: -78 }),
        arm: (side) => gripOn(hand, side * 18),
        props: { behind: [...mat(-66, 76), ...band(-1)], held: band(1) },
      };
    },
  },
  'bicepsovy-zdvih': {
    seconds: 4.6,
    turn: 8,
    poster: 0.145,
    pose: (phase) => ({
      ...STANDING,
      arm: (side, shoulder) => {
        const curl = inTurn(phase, side);
        const elbow = add(shoulder, toward(mix(180, 172, curl), BONE.upperArm));
        return {
          to: add(elbow, toward(mix(168, 34, curl), BONE.forearm), vec(0, 0, side * 3)),
          dumbbell: ACROSS,
        };
      },
    }),
  },
};
