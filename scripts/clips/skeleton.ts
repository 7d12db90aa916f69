import {
  add,
  angleOf,
  cos,
  jointBetween,
  minus,
  sideways,
  sin,
  times,
  toward,
  vec,
  type Vec,
} from './geometry';
import type { Shape } from './shapes';

export const BONE = { thigh: 43, shin: 42, trunk: 50, upperArm: 30, forearm: 29 };
export const HIP_OFFSET = 8.5;
const SHOULDER_OFFSET = 17;
const SPINE_LINKS = 6;

/** 1 is the side nearer to the camera. */
export type Side = 1 | -1;
export const opposite = (side: Side): Side => (side === 1 ? -1 : 1);

export interface Limb {
  /** The ankle or the hand. */
  to: Vec;
  /** Where the knee or elbow points, if not simply forward or back. */
  bend?: Vec;
}

export interface Leg extends Limb {
  /** 0 is a flat foot and 90 has the toes straight down. Left out, the foot follows the shin. */
  pitch?: number;
}

export interface Arm extends Limb {
  /** Where the fingers of an open hand point. Left out, the hand is a fist. */
  fingers?: Vec;
  /** The direction of the handle of a dumbbell in this hand. */
  dumbbell?: Vec;
}

export interface Pose {
  hip: Vec;
  lean: number;
  /** Degrees of rounding along the spine; negative arches it. */
  curl?: number;
  sideBend?: number;
  /** Left out, the head continues the spine. */
  headLean?: number;
  leg: (side: Side, hip: Vec) => Leg;
  arm: (side: Side, shoulder: Vec) => Arm;
  /** Marks the muscle at work where the movement alone is too small to show it. */
  effort?: { area: 'core' | 'thighs' | 'calves'; strength: number };
  props?: Partial<Record<'behind' | 'betweenLegs' | 'held' | 'front', Shape[]>>;
}

export interface Frame {
  origin: Vec;
  forward: Vec;
  up: Vec;
  across: Vec;
}

export type Jointed<End extends Limb> = End & { root: Vec; joint: Vec };

export function frameAt(origin: Vec, lean: number, sideBend = 0): Frame {
  const up = add(toward(lean, cos(sideBend)), vec(0, 0, sin(sideBend)));
  return { origin, forward: toward(lean + 90), up, across: sideways(90 + sideBend) };
}

export function within({ origin, forward, up, across }: Frame, x: number, y: number, z = 0): Vec {
  return add(origin, times(forward, x), times(up, y), times(across, z));
}

/** The frame at a `share` of the way from the hips (0) to the shoulders (1). */
export function spineAt({ hip, lean, curl = 0, sideBend = 0 }: Pose, share: number): Frame {
  const turned = (origin: Vec, at: number): Frame => frameAt(origin, lean + curl * (at - 0.5), sideBend * at);
  const links = Array.from({ length: SPINE_LINKS }, (_, link) =>
    times(turned(hip, (share * (link + 0.5)) / SPINE_LINKS).up, (share * BONE.trunk) / SPINE_LINKS),
  );
  return turned(add(hip, ...links), share);
}

export function solveLeg(pose: Pose, side: Side): Jointed<Leg> {
  const root = add(pose.hip, vec(0, 0, side * HIP_OFFSET));
  const leg = pose.leg(side, root);
  const bend = leg.bend ?? toward(angleOf(minus(leg.to, root)) - 90);
  return { ...leg, root, joint: jointBetween(root, leg.to, BONE.thigh, BONE.shin, bend) };
}

export function solveArm(pose: Pose, side: Side): Jointed<Arm> {
  const root = within(spineAt(pose, 1), 0, 0, side * SHOULDER_OFFSET);
  const arm = pose.arm(side, root);
  const bend = arm.bend ?? toward(angleOf(minus(arm.to, root)) + 90);
  return { ...arm, root, joint: jointBetween(root, arm.to, BONE.upperArm, BONE.forearm, bend) };
}
