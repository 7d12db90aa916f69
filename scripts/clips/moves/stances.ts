import { add, asin, atDepth, minus, toward, vec, type Vec } from '../geometry';
import { BONE, frameAt, HIP_OFFSET, within, type Arm, type Leg, type Pose, type Side } from '../skeleton';

export const ANKLE_HEIGHT = 7.5;
export const LEG_LENGTH = BONE.thigh + BONE.shin;
export const ARM_LENGTH = BONE.upperArm + BONE.forearm;
/** Heights of the spine and of a knee that rest on the floor. */
export const LYING_HEIGHT = 10.5;
export const KNEE_HEIGHT = 6;
/** The pitch of a foot that lies on its laces. */
export const ON_LACES = 168;

export function flatFoot(x: number, z: number): Leg {
  return { to: vec(x, ANKLE_HEIGHT, z), pitch: 0 };
}

/** The heel lifts around the toes, which stay where those of `flatFoot(x, z)` are. */
export function onToes(x: number, z: number, pitch: number): Leg {
  const toes = (angle: number): Vec => within(frameAt(vec(0, 0), angle), 16, -4);
  return { to: add(flatFoot(x, z).to, minus(toes(0), toes(pitch))), pitch };
}

/** The hips above feet at x = 0, given the lean of the shins and of the thighs. */
export function hipOver(shin: number, thigh: number): Vec {
  return add(vec(0, ANKLE_HEIGHT), toward(shin, BONE.shin), toward(thigh, BONE.thigh));
}

/** The lean that keeps the shoulders at `x`, which is how a lifter stays balanced. */
export const leanTo = (hip: Vec, x: number): number => asin((x - hip.x) / BONE.trunk);

/** Places the trunk by its upper end. */
export function fromShoulders(shoulders: Vec, lean: number): Pick<Pose, 'hip' | 'lean'> {
  return { hip: minus(shoulders, toward(lean, BONE.trunk)), lean };
}

export function feetApart(z: number): Pose['leg'] {
  return (side) => ({ ...flatFoot(0, side * z), bend: vec(1, 0.3, (side * (z - HIP_OFFSET)) / 30) });
}

export const STANDING = { hip: hipOver(1, -1), lean: 0, leg: feetApart(12) };

export function legAt(hip: Vec, thigh: number, shin: number): Leg {
  return { to: add(hip, toward(thigh, BONE.thigh), toward(shin, BONE.shin)) };
}

export function straightArm(shoulder: Vec, angle: number): Arm {
  return { to: add(shoulder, toward(angle, ARM_LENGTH - 0.3)), fingers: toward(angle) };
}

export function handOnHip(hip: Vec, side: Side): Arm {
  return { to: add(hip, vec(3, 11, side * 17)), bend: vec(-1, 0, side) };
}

export function palmOnFloor(x: number, z: number): Arm {
  return { to: vec(x, 3.6, z), fingers: vec(1, -0.15), bend: vec(-1, 0.4, Math.sign(z) * 0.55) };
}

export function gripOn(bar: Vec, z: number, bend?: Vec): Arm {
  return { to: atDepth(bar, z), bend };
}

/** On hands and knees, with the hands under the shoulders. */
export const ALL_FOURS = {
  hip: vec(0, KNEE_HEIGHT + BONE.thigh),
  lean: 74.6,
  leg: (_: Side, hip: Vec): Leg => ({ ...legAt(hip, 180, 271), pitch: ON_LACES }),
  arm: (side: Side): Arm => palmOnFloor(48, side * 17),
};
