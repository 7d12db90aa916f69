import { dumbbell } from './equipment';
import { add, angleOf, between, cos, dot, minus, sin, times, vec } from './geometry';
import { FACING, FAR, NEAR, PALETTE, type Tone } from './palette';
import { ball, rod, shape, type Shape, type Solid } from './shapes';
import { frameAt, solveArm, solveLeg, spineAt, within, type Frame, type Pose, type Side } from './skeleton';

/** From this angle on the camera sees the chest, so both arms pass in front of it and no side is shaded. */
const FRONT_VIEW = 55;

/** Sections of the trunk: the share of the spine, then half its depth, height and width. */
const SECTIONS = [
  [0, 11, 10.5, 16],
  [0.2, 10.2, 3, 14.6],
  [0.38, 9.4, 5, 13],
  [0.55, 10.2, 6, 14],
  [0.74, 11.6, 9, 15.8],
  [0.98, 8.2, 7, 18],
] as const;

/** Where the dots that make up the mouth lie across the face. */
const SMILE = Array.from({ length: 13 }, (_, step) => (step - 6) * 0.45);

function oval(frame: Frame, x: number, y: number, depth: number, height: number, width: number): Solid {
  return {
    centre: within(frame, x, y),
    axes: [times(frame.forward, depth), times(frame.up, height), times(frame.across, width)],
  };
}

function effort(pose: Pose, area: NonNullable<Pose['effort']>['area'], ...solids: Solid[]): Shape[] {
  return pose.effort?.area === area
    ? [{ colour: PALETTE.accent, solids, opacity: pose.effort.strength }]
    : [];
}

function trunk(pose: Pose): { hips: Shape; shirt: Shape[] } {
  const sections = SECTIONS.map(([share, depth, height, width]) =>
    oval(spineAt(pose, share), 0, 0, depth, height, width),
  );
  const belly = [0.27, 0.55].map((share) => oval(spineAt(pose, share), 4, 0, 4.6, 5, 7));
  const shirt = sections
    .slice(2)
    .map((_, index) => shape(PALETTE.shirt, ...sections.slice(index + 1, index + 3)));
  return {
    hips: shape(NEAR.leggings, ...sections.slice(0, 2)),
    shirt: [...shirt, ...effort(pose, 'core', ...belly)],
  };
}

function head(pose: Pose, turn: number): Shape[] {
  const shoulders = spineAt(pose, 1);
  const lean = pose.headLean ?? pose.lean + (pose.curl ?? 0) / 2;
  const neck = frameAt(within(shoulders, 0, 6.5), lean, pose.sideBend);
  const skull = { ...neck, origin: within(neck, 1, 15.5) };
  const camera = vec(sin(turn), 0, cos(turn));
  const inView = (x: number, y: number, z: number, radius: number, colour: string): Shape[] => {
    const spot = within(skull, x, y, z);
    return dot(minus(spot, skull.origin), camera) > 1.5 ? [shape(colour, ball(spot, radius))] : [];
  };
  return [
    shape(PALETTE.hair, ball(within(skull, -6, 12), 5.2)),
    rod(FAR.skin, within(shoulders, 0, 7.5), skull.origin, 3.9),
    shape(PALETTE.hair, oval(skull, -1.2, 1.8, 11.2, 11, 10.6)),
    shape(NEAR.skin, oval(skull, 2.6, -0.8, 8, 9, 8.4), ball(within(skull, 5, -7), 4.4)),
    shape(NEAR.skin, ball(within(skull, 10.4, -2), 1.8)),
    shape(PALETTE.hair, oval(skull, 1.5, 7.6, 8.6, 4, 8)),
    ...[-3.8, 3.8].flatMap((z) => inView(7.4, 0.6, z, 1.05, PALETTE.hair)),
    ...SMILE.flatMap((z) => inView(9 - Math.abs(z) * 0.4, -6.2 + z * z * 0.16, z, 0.55, PALETTE.lips)),
    ...[-9, 9].flatMap((z) => inView(-2, -1, z, 2.3, NEAR.skin)),
  ];
}

function leg(pose: Pose, side: Side, tone: Tone): Shape[] {
  const { root, joint, to, pitch } = solveLeg(pose, side);
  const calf = between(joint, to, 0.3);
  const cuff = between(joint, to, 0.78);
  const foot = frameAt(to, pitch ?? angleOf(minus(joint, to)) + 20);
  return [
    rod(tone.skin, cuff, to, 3.6, 3.2),
    shape(PALETTE.sole, oval(foot, -2.5, -5, 4, 2.5, 4.2), oval(foot, 16, -5, 4, 2.5, 4.8)),
    shape(
      tone.shoe,
      oval(foot, -2.5, -2.6, 3.8, 3.2, 4),
      oval(foot, 1.5, -0.6, 4, 3, 3.8),
      oval(foot, 16, -3.4, 3.6, 2.4, 4.4),
    ),
    shape(tone.leggings, ball(joint, 5.7), ball(calf, 5.9), ball(cuff, 4)),
    rod(tone.leggings, root, joint, 9, 5.8),
    ...effort(pose, 'thighs', ball(between(root, joint, 0.3), 5), ball(between(root, joint, 0.78), 3.6)),
    ...effort(pose, 'calves', ball(calf, 4.4), ball(between(joint, to, 0.62), 2.8)),
  ];
}

function arm(pose: Pose, side: Side, tone: Tone): Shape[] {
  const { root, joint, to, fingers, dumbbell: handle } = solveArm(pose, side);
  const weight = handle && dumbbell(to, handle);
  return [
    rod(tone.skin, root, joint, 4.9, 3.9),
    rod(tone.sleeve, root, between(root, joint, 0.36), 5.5, 5.1),
    ...(weight?.far ?? []),
    rod(tone.skin, joint, to, 4.1, 2.7),
    fingers ? rod(tone.skin, to, add(to, times(fingers, 9)), 3.4, 2.1) : shape(tone.skin, ball(to, 4)),
    ...(weight?.near ?? []),
  ];
}

/** The figure and its equipment, from back to front. */
export function drawFigure(pose: Pose, turn: number): Shape[] {
  const { behind = [], betweenLegs = [], held = [], front = [] } = pose.props ?? {};
  const { hips, shirt } = trunk(pose);
  const fromFront = turn >= FRONT_VIEW;
  const [near, far] = fromFront ? [FACING, FACING] : [NEAR, FAR];
  const farArm = arm(pose, -1, far);
  return [
    ...behind,
    ...(fromFront ? [] : farArm),
    ...leg(pose, -1, far),
    ...betweenLegs,
    hips,
    ...leg(pose, 1, near),
    ...shirt,
    ...head(pose, turn),
    ...held,
    ...(fromFront ? farArm : []),
    ...arm(pose, 1, near),
    ...front,
  ];
}
