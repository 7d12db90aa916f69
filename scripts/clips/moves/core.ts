import { mat } from '../equipment';
import { add, between, mix, sideways, sin, times, toward, vec } from '../geometry';
import type { Move } from '../picture';
import { BONE, opposite } from '../skeleton';
import { ease, hold, inTurn, repetition, wave } from '../tempo';
import {
  ALL_FOURS,
  ANKLE_HEIGHT,
  ARM_LENGTH,
  flatFoot,
  fromShoulders,
  legAt,
  LEG_LENGTH,
  LYING_HEIGHT,
  ON_LACES,
  onToes,
  palmOnFloor,
  straightArm,
} from './stances';

export const CORE_MOVES: Record<string, Move> = {
  doska: {
    seconds: 5,
    turn: 12,
    poster: 0.5,
    pose: (phase) => {
      const raised = hold(phase);
      const elbows = vec(65, 4.2);
      return {
        ...fromShoulders(add(elbows, toward(mix(-15, 0, raised), BONE.upperArm)), mix(86, 84, raised)),
        leg: (side) => onToes(-86, side * 8.5, 80),
        arm: (side) => ({ to: add(elbows, vec(BONE.forearm, 0, side * 17)) }),
        effort: { area: 'core', strength: raised * mix(0.7, 1, wave(phase, 3)) },
        props: { behind: mat(-86, 108) },
      };
    },
  },
  'mrtvy-chrobak': {
    seconds: 5,
    turn: 12,
    poster: 0.21,
    pose: (phase) => ({
      hip: vec(0, LYING_HEIGHT),
      lean: -90,
      headLean: -82,
      leg: (side, hip) => legAt(hip, mix(0, 76, inTurn(phase, side)), mix(90, 80, inTurn(phase, side))),
      arm: (side, shoulder) => straightArm(shoulder, -76 * inTurn(phase, opposite(side))),
      props: { behind: mat(-100, 80) },
    }),
  },
  'vtaci-pes': {
    seconds: 5,
    turn: 12,
    poster: 0.25,
    pose: (phase) => ({
      ...ALL_FOURS,
      headLean: 80,
      leg: (side, hip) => ({
        ...legAt(hip, mix(180, 268, inTurn(phase, side)), 271),
        pitch: mix(ON_LACES, 130, inTurn(phase, side)),
      }),
      arm: (side, shoulder) => {
        const reach = inTurn(phase, opposite(side));
        const planted = ALL_FOURS.arm(side);
        return reach > 0
          ? { ...straightArm(shoulder, mix(180, 86, reach)), fingers: toward(mix(98, 86, reach)) }
          : planted;
      },
      props: { behind: mat(-78, 92) },
    }),
  },
  skracovacky: {
    seconds: 3,
    turn: 10,
    poster: 0.5,
    pose: (phase) => {
      const crunch = repetition(phase);
      return {
        hip: vec(0, LYING_HEIGHT),
        lean: mix(-90, -68, crunch),
        curl: 48 * crunch,
        headLean: mix(-82, -32, crunch),
        leg: (side) => flatFoot(50, side * 10),
        arm: (_, shoulder) => straightArm(shoulder, mix(72, 80, crunch)),
        effort: { area: 'core', strength: crunch },
        props: { behind: mat(-92, 80) },
      };
    },
  },
  horolezec: {
    seconds: 3.2,
    turn: 12,
    poster: 0.125,
    pose: (phase) => ({
      ...fromShoulders(vec(58, 62), 82),
      leg: (side) => {
        const drive = inTurn((phase * 2) % 1, side);
        const planted = onToes(-85, side * 8.5, 80);
        return { to: between(planted.to, vec(-8, 27, side * 8.5), drive), pitch: mix(80, 105, drive) };
      },
      arm: (side) => palmOnFloor(57, side * 20),
      props: { behind: mat(-88, 92) },
    }),
  },
  panak: {
    seconds: 3.6,
    turn: 80,
    poster: 0.145,
    pose: (phase) => {
      const jumps = phase * 6;
      const jump = jumps % 1;
      // The feet travel only in the air, between a fifth and four fifths of each jump.
      const travel = ease(jump, 0.2, 0.8);
      const open = Math.floor(jumps) % 2 === 0 ? travel : 1 - travel;
      const flight = Math.max(0, sin(((jump - 0.2) / 0.6) * 180));
      const stance = mix(9, 38, open);
      const ankle = ANKLE_HEIGHT + 9 * flight;
      return {
        hip: vec(0, ankle + Math.sqrt(LEG_LENGTH ** 2 - (stance - 8.5) ** 2) - 4 * (1 - wave(jump))),
        lean: 0,
        leg: (side) => ({
          to: vec(0, ankle, side * stance),
          pitch: 18 * flight,
          bend: vec(1, 0, side * 0.3 * open),
        }),
        arm: (side, shoulder) => {
          const direction = sideways(side * mix(170, 18, wave(phase, 3)));
          return {
            to: add(shoulder, times(direction, ARM_LENGTH - 0.5)),
            fingers: direction,
            bend: vec(-1, 0),
          };
        },
      };
    },
  },
};
