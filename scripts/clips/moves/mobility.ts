import { mat } from '../equipment';
import { add, angleOf, atDepth, jointBetween, minus, mix, sideways, times, toward, vec } from '../geometry';
import type { Move } from '../picture';
import { BONE, HIP_OFFSET } from '../skeleton';
import { hold, inTurn, repetition, wave } from '../tempo';
import {
  ALL_FOURS,
  ARM_LENGTH,
  feetApart,
  flatFoot,
  handOnHip,
  hipOver,
  KNEE_HEIGHT,
  LEG_LENGTH,
  LYING_HEIGHT,
  ON_LACES,
  onToes,
  palmOnFloor,
  STANDING,
  straightArm,
} from './stances';

export const MOBILITY_MOVES: Record<string, Move> = {
  'macaci-chrbat': {
    seconds: 5,
    turn: 8,
    poster: 0.5,
    pose: (phase) => ({
      ...ALL_FOURS,
      curl: mix(-42, 70, wave(phase)),
      headLean: mix(44, 140, wave(phase)),
      props: { behind: mat(-74, 88) },
    }),
  },
  uklony: {
    seconds: 5,
    turn: 84,
    poster: 0.25,
    pose: (phase) => ({
      ...STANDING,
      leg: feetApart(17),
      sideBend: 44 * (inTurn(phase, -1) - inTurn(phase, 1)),
      arm: (side, shoulder) => {
        const raised = inTurn(phase, side);
        const direction = sideways(side * mix(170, -42, raised));
        return {
          to: add(shoulder, times(direction, ARM_LENGTH - mix(0.5, 4, raised))),
          fingers: sideways(side * mix(170, -66, raised)),
          bend: sideways(side * mix(80, 48, raised ** 4)),
        };
      },
    }),
  },
  kobra: {
    seconds: 5,
    turn: 10,
    poster: 0.5,
    pose: (phase) => {
      const lift = repetition(phase);
      return {
        hip: vec(0, LYING_HEIGHT),
        lean: mix(86, 52, lift),
        curl: mix(-6, -62, lift),
        headLean: mix(82, 16, lift),
        leg: (_, hip) => ({ to: vec(-84.8, 6.5, hip.z), pitch: ON_LACES }),
        arm: (side) => palmOnFloor(42, side * 25),
        props: { behind: mat(-108, 90) },
      };
    },
  },
  strecha: {
    seconds: 5,
    turn: 8,
    poster: 0.5,
    pose: (phase) => {
      const lift = hold(phase);
      const pitch = mix(80, 28, lift);
      const shoulders = add(palmOnFloor(58, 0).to, toward(mix(0, -47, lift), ARM_LENGTH - 0.1));
      const hip = jointBetween(onToes(-86, 0, pitch).to, shoulders, LEG_LENGTH - 0.05, BONE.trunk, toward(0));
      return {
        hip,
        lean: angleOf(minus(shoulders, hip)),
        leg: (side) => onToes(-86, side * 8.5, pitch),
        arm: (side) => palmOnFloor(58, side * 18),
        props: { behind: mat(-98, 88) },
      };
    },
  },
  'natiahnutie-bedier': {
    seconds: 5,
    turn: 14,
    poster: 0.5,
    pose: (phase) => {
      const stretch = repetition(phase);
      const knee = vec(-25, KNEE_HEIGHT);
      const hip = add(knee, toward(mix(2, 24, stretch), BONE.thigh));
      const kneeling = { to: atDepth(add(knee, toward(271, BONE.shin)), -HIP_OFFSET), pitch: ON_LACES };
      return {
        hip,
        lean: -3 * stretch,
        leg: (side) => (side === 1 ? flatFoot(30, 11) : kneeling),
        arm: (side, shoulder) =>
          side === 1 ? handOnHip(hip, side) : straightArm(shoulder, mix(170, -10, stretch)),
        props: { behind: mat(-94, 66) },
      };
    },
  },
  predklon: {
    seconds: 5,
    turn: 12,
    poster: 0.5,
    pose: (phase) => {
      const fold = repetition(phase);
      return {
        ...STANDING,
        hip: hipOver(1, mix(-1, -20, fold)),
        lean: 112 * fold,
        curl: 58 * Math.sqrt(fold),
        headLean: 150 * fold ** 0.8,
        arm: (_, shoulder) => straightArm(shoulder, mix(176, 196, fold)),
      };
    },
  },
};
