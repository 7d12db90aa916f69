import { barbell, bench, kettlebell, wall } from '../equipment';
import { add, atDepth, between, mix, sin, toward, vec } from '../geometry';
import type { Move } from '../picture';
import { BONE, frameAt, opposite, within, type Pose } from '../skeleton';
import { ease, hold, inTurn, repetition, wave } from '../tempo';
import {
  feetApart,
  flatFoot,
  gripOn,
  handOnHip,
  hipOver,
  leanTo,
  LEG_LENGTH,
  ON_LACES,
  onToes,
  straightArm,
} from './stances';

function squat(depth: number, shin: number, thigh: number, shouldersAt: number): Omit<Pose, 'arm'> {
  const hip = hipOver(shin * sin(depth * 90), thigh * depth);
  const lean = leanTo(hip, mix(1, shouldersAt, depth));
  return { hip, lean, headLean: lean * 0.4, leg: feetApart(16) };
}

const armsForward =
  (depth: number): Pose['arm'] =>
  (_, shoulder) =>
    straightArm(shoulder, mix(174, 90, depth));

export const LEG_MOVES: Record<string, Move> = {
  drep: {
    seconds: 3.2,
    turn: 22,
    poster: 0.5,
    pose: (phase) => {
      const depth = repetition(phase);
      return { ...squat(depth, 28, -90, 7), arm: armsForward(depth) };
    },
  },
  'sadanie-na-lavicku': {
    seconds: 3.6,
    turn: 18,
    poster: 0.5,
    pose: (phase) => {
      const depth = repetition(phase);
      return {
        ...squat(depth, 14, -85, -1),
        arm: armsForward(depth),
        props: { behind: bench(-62, -27, 30) },
      };
    },
  },
  'goblet-drep': {
    seconds: 3.4,
    turn: 28,
    poster: 0.5,
    pose: (phase) => {
      const body = squat(repetition(phase), 31, -95, 1);
      const handle = within(frameAt(body.hip, body.lean), 22, 47);
      return {
        ...body,
        arm: (side) => gripOn(add(handle, vec(0, -3)), side * 7),
        props: { held: kettlebell(handle, toward(180)) },
      };
    },
  },
  'drep-s-cinkou': {
    seconds: 3.6,
    turn: 50,
    poster: 0.5,
    pose: (phase) => {
      const body = squat(repetition(phase), 29, -92, 10);
      const bar = within(frameAt(body.hip, body.lean), -6, BONE.trunk + 5);
      return {
        ...body,
        arm: (side) => gripOn(bar, side * 42, vec(-0.5, -1)),
        props: barbell(bar, 20, 'behind'),
      };
    },
  },
  vypad: {
    seconds: 5,
    turn: 14,
    poster: 0.25,
    pose: (phase) => {
      const depth = inTurn(phase, 1) + inTurn(phase, -1);
      const hip = hipOver(9 * depth, -84 * depth);
      return {
        hip,
        lean: 9 * depth,
        headLean: 0,
        leg: (side) => {
          const step = ease(inTurn(phase, opposite(side)), 0, 0.72);
          const foot = onToes(-96 * step, side * 10, step * mix(50, 78, depth));
          return { ...foot, to: add(foot.to, vec(0, 7 * sin(step * 180))) };
        },
        arm: (side) => handOnHip(hip, side),
      };
    },
  },
  'bulharsky-drep': {
    seconds: 3.4,
    turn: 14,
    poster: 0.5,
    pose: (phase) => {
      const depth = repetition(phase);
      return {
        hip: between(vec(-19, 88), vec(-33, 54), depth),
        lean: mix(10, 22, depth),
        headLean: 8,
        leg: (side) => (side === 1 ? flatFoot(0, 9) : { to: vec(-80, 49, -9), pitch: ON_LACES - 8 }),
        arm: (side, shoulder) => ({ to: add(shoulder, vec(0, -58.4, side * 7)), dumbbell: toward(90) }),
        props: { behind: bench(-116, -82, 30) },
      };
    },
  },
  'sed-pri-stene': {
    seconds: 5,
    turn: 18,
    poster: 0.5,
    pose: (phase) => ({
      hip: vec(-43, mix(74, 50, hold(phase))),
      lean: 0,
      leg: feetApart(12),
      arm: armsForward(hold(phase)),
      effort: { area: 'thighs', strength: hold(phase) * mix(0.7, 1, wave(phase, 3)) },
      props: { behind: wall(-55) },
    }),
  },
  vypony: {
    seconds: 3,
    turn: 12,
    poster: 0.5,
    pose: (phase) => {
      const pitch = 42 * repetition(phase);
      const hip = add(atDepth(onToes(0, 0, pitch).to, 0), vec(0, LEG_LENGTH - 0.05));
      return {
        hip,
        lean: 0,
        leg: (side) => onToes(0, side * 10, pitch),
        arm: (side) => handOnHip(hip, side),
        effort: { area: 'calves', strength: repetition(phase) },
      };
    },
  },
};
