import { ACROSS, barbell, bench, kettlebell, mat } from '../equipment';
import { add, mix, toward, vec } from '../geometry';
import type { Move } from '../picture';
import { BONE, frameAt, within } from '../skeleton';
import { ease, repetition, wave } from '../tempo';
import {
  ARM_LENGTH,
  feetApart,
  flatFoot,
  fromShoulders,
  gripOn,
  hipOver,
  leanTo,
  LYING_HEIGHT,
  palmOnFloor,
} from './stances';

export const HIP_MOVES: Record<string, Move> = {
  'mrtvy-tah': {
    seconds: 4,
    turn: 36,
    poster: 0.13,
    pose: (phase) => {
      const depth = 1 - repetition(phase);
      const hip = hipOver(16 * depth ** 2, -72 * depth);
      const lean = leanTo(hip, mix(0, 16.5, depth));
      const shoulders = add(hip, toward(lean, BONE.trunk));
      const bar = vec(12, shoulders.y - Math.sqrt(ARM_LENGTH ** 2 - (shoulders.x - 12) ** 2 - 25));
      return {
        hip,
        lean,
        headLean: lean * 0.75,
        leg: feetApart(11),
        arm: (side) => gripOn(bar, side * 22),
        props: barbell(bar, 22.5),
      };
    },
  },
  'rumunsky-mrtvy-tah': {
    seconds: 3.8,
    turn: 6,
    poster: 0.5,
    pose: (phase) => {
      const depth = repetition(phase);
      return {
        hip: hipOver(3, mix(-4, -38, depth)),
        lean: 76 * depth,
        headLean: 64 * depth,
        leg: feetApart(11),
        arm: (_, shoulder) => ({
          to: add(shoulder, toward(mix(165, 188, depth), ARM_LENGTH - 0.2)),
          dumbbell: ACROSS,
        }),
      };
    },
  },
  mostik: {
    seconds: 3.4,
    turn: 10,
    poster: 0.5,
    pose: (phase) => ({
      ...fromShoulders(vec(-50, LYING_HEIGHT), mix(-90, -116, repetition(phase))),
      headLean: -80,
      leg: (side) => flatFoot(38, side * 11),
      arm: (side) => palmOnFloor(8, side * 24),
      props: { behind: mat(-92, 70) },
    }),
  },
  'zdvih-panvy-s-cinkou': {
    seconds: 3.4,
    turn: -20,
    poster: 0.5,
    pose: (phase) => {
      const lift = repetition(phase);
      const trunk = fromShoulders(vec(-50, 51), mix(-52, -90, lift));
      const bar = within(frameAt(trunk.hip, trunk.lean), 12.5, 0);
      const props = barbell(bar, 15);
      return {
        ...trunk,
        headLean: mix(-30, -58, lift),
        leg: (side) => flatFoot(43, side * 14),
        arm: (side) => gripOn(bar, side * 30),
        props: { ...props, behind: [...props.behind, ...bench(-84, -50, 36)] },
      };
    },
  },
  'svih-s-kettlebellom': {
    seconds: 3.8,
    turn: 18,
    poster: 0.06,
    pose: (phase) => {
      const drop = wave(phase, 2);
      const hinge = ease(drop, 0.3, 1);
      const hip = hipOver(9 * hinge, -46 * hinge);
      const lean = mix(-1, 68, hinge);
      const swing = mix(90, 212, drop);
      const handle = add(hip, toward(lean, BONE.trunk), toward(swing, 57));
      return {
        hip,
        lean,
        headLean: lean * 0.7,
        leg: feetApart(20),
        arm: (side) => gripOn(handle, side * 4),
        props: { betweenLegs: kettlebell(handle, toward(swing + 14 * hinge)) },
      };
    },
  },
};
