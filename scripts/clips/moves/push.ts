import { ACROSS, barbell, bench, BENCH_HEIGHT, mat } from '../equipment';
import { add, atDepth, between, mix, sideways, toward, vec } from '../geometry';
import type { Move } from '../picture';
import { BONE } from '../skeleton';
import { repetition } from '../tempo';
import {
  flatFoot,
  fromShoulders,
  gripOn,
  KNEE_HEIGHT,
  LEG_LENGTH,
  LYING_HEIGHT,
  onToes,
  palmOnFloor,
  STANDING,
} from './stances';

export const PUSH_MOVES: Record<string, Move> = {
  kluk: {
    seconds: 3,
    turn: 14,
    poster: 0.17,
    pose: (phase) => {
      const lean = mix(72.6, 88.5, repetition(phase));
      return {
        hip: add(onToes(-86, 0, 80).to, toward(lean, LEG_LENGTH)),
        lean,
        leg: (side) => onToes(-86, side * 8.5, 80),
        arm: (side) => palmOnFloor(49, side * 24),
        props: { behind: mat(-88, 104) },
      };
    },
  },
  'kluk-na-kolenach': {
    seconds: 3,
    turn: 14,
    poster: 0.2,
    pose: (phase) => {
      const lean = mix(53.5, 79, repetition(phase));
      const knees = vec(-35, KNEE_HEIGHT);
      return {
        hip: add(knees, toward(lean, BONE.thigh)),
        lean,
        leg: (_, hip) => ({ to: atDepth(add(knees, toward(-62, BONE.shin)), hip.z) }),
        arm: (side) => palmOnFloor(43, side * 24),
        props: { behind: mat(-88, 84) },
      };
    },
  },
  'tlak-na-lavicke': {
    seconds: 3.4,
    turn: 39,
    poster: 0,
    pose: (phase) => {
      const bar = between(vec(-33, 109), vec(-21, 67), repetition(phase));
      const props = barbell(bar, 16);
      return {
        hip: vec(15, BENCH_HEIGHT + LYING_HEIGHT),
        lean: -90,
        headLean: -84,
        leg: (side) => flatFoot(54, side * 22),
        arm: (side) => gripOn(bar, side * 33, vec(0.6, -1, side)),
        props: { ...props, behind: [...props.behind, ...bench(-76, 26, 14)] },
      };
    },
  },
  'tlak-nad-hlavu': {
    seconds: 3.2,
    turn: 74,
    poster: 0.22,
    pose: (phase) => {
      const press = repetition(phase);
      return {
        ...STANDING,
        arm: (side, shoulder) => ({
          to: add(shoulder, vec(mix(8, 1, press), mix(10, 58, press), side * mix(28, 3, press ** 3.5))),
          bend: vec(0.4, -1, side),
          dumbbell: ACROSS,
        }),
      };
    },
  },
  upazovanie: {
    seconds: 3.4,
    turn: 72,
    poster: 0.5,
    pose: (phase) => ({
      ...STANDING,
      arm: (side, shoulder) => ({
        to: add(shoulder, vec(8, 0), sideways(side * mix(170, 92, repetition(phase)), 57.5)),
        bend: vec(-1, 0),
        dumbbell: toward(90),
      }),
    }),
  },
  'tricepsovy-kluk': {
    seconds: 3.2,
    turn: 12,
    poster: 0.4,
    pose: (phase) => ({
      ...fromShoulders(
        between(vec(-18, 103.5), vec(-11, 80), repetition(phase)),
        mix(-6, 2, repetition(phase)),
      ),
      leg: (side) => flatFoot(50, side * 10),
      arm: (side) => ({ to: vec(-31, BENCH_HEIGHT + 3.6, side * 20), fingers: vec(0.8, -0.3) }),
      props: { behind: bench(-62, -27, 32) },
    }),
  },
};
