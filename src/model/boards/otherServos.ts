import { clamp, isWithin } from '../../support/range';
import { degreesOf, spanDegreesOf, type AngleScale } from '../joints/angle';
import { SPEED_CAP_RANGE_US_PER_S, type Joint } from '../joints/joint';
import { CENTRE_US, PULSE_RANGE_US, roundUs, type Pose, type Target } from '../poses/pose';
import type { Robot } from '../robot';
import { StepList } from '../sequences/stepList';
import { mapPulses } from '../sequences/stepPage';
import { KeyList } from '../timeline/keyList';
import { mapValues } from '../timeline/keyPage';
import type { Track } from '../timeline/track';
import { anglesOf, type Wiring } from '../joints/wiring';

type Convert = (pulseUs: number, jointId: number) => number;

/** Converts every position that a robot holds but for its joints' set-up. */
function mapMotion(robot: Robot, convert: Convert): Robot {
  const pose = (values: Pose): Pose =>
    Object.fromEntries(Object.entries(values).map(([id, us]) => [id, convert(us, Number(id))]));
  const member = (one: Target): Target => ({ ...one, pulseUs: convert(one.pulseUs, one.channel) });

  function track({ lane, keys }: Track): Track {
    if (typeof lane === 'string') return { lane, keys };
    const pages = keys.pages.map((page) => mapValues(page, (us) => convert(us, lane)));
    return { lane, keys: new KeyList(pages) };
  }

  return {
    ...robot,
    groups: robot.groups.map((one) => ({ ...one, members: one.members.map(member) })),
    poses: robot.poses.map((one) => ({ ...one, values: pose(one.values) })),
    mixes: robot.mixes.map((one) => ({
      ...one,
      low: pose(one.low),
      high: pose(one.high),
      ...(one.origin && { origin: pose(one.origin) }),
    })),
    sequences: robot.sequences.map((one) => ({
      ...one,
      steps: new StepList(one.steps.pages.map((page) => mapPulses(page, convert))),
      ...(one.tracks && { tracks: one.tracks.map(track) }),
    })),
  };
}

const hasLimits = ({ minUs, maxUs }: Joint): boolean =>
  minUs > PULSE_RANGE_US.min || maxUs < PULSE_RANGE_US.max;

/** With the same angle at the centre, and counting the same way. Null if that is the usual one. */
function overSpan(angles: AngleScale, spanDegrees: number): AngleScale | null {
  const centre = degreesOf(angles, CENTRE_US);
  const half = (Math.sign(spanDegreesOf(angles)) * spanDegrees) / 2;
  return centre === 0 && half > 0
    ? null
    : { degreesAt500Us: centre - half, degreesAt2500Us: centre + half };
}

/**
 * The robot on servos with another travel, with every angle as it was. A joint that goes further than
 * they can is `unfit`. It keeps its positions and its angle scale, so that nothing of it is lost.
 */
export function onOtherServos(
  robot: Robot,
  wiring: Wiring,
  spanDegrees: number,
): { robot: Robot; unfit: Joint[] } {
  const factors = new Map<number, number>();
  const unfitIds = new Set<number>();

  function factorOf(id: number): number {
    if (!factors.has(id)) {
      const joint = wiring.jointOf(id);
      const ownSpan = Math.abs(spanDegreesOf(anglesOf(joint, wiring.profile)));
      const isWheel =
        joint.continuous || wiring.neutrals.some((one) => one.channel === joint.channel);
      factors.set(id, isWheel ? 1 : ownSpan / spanDegrees);
    }
    return factors.get(id)!;
  }

  const scaled: Convert = (pulseUs, id) =>
    CENTRE_US + roundUs((pulseUs - CENTRE_US) * factorOf(id));

  function tryOut(pulseUs: number, id: number): number {
    if (!isWithin(scaled(pulseUs, id), PULSE_RANGE_US)) unfitIds.add(id);
    return pulseUs;
  }

  mapMotion(robot, tryOut);
  for (const joint of robot.joints) {
    const limitsUs = hasLimits(joint) ? [joint.minUs, joint.maxUs] : [];
    for (const us of [...limitsUs, joint.homeUs, CENTRE_US + joint.trimUs]) tryOut(us, joint.id);
  }
  for (const id of unfitIds) factors.set(id, 1);

  const convert: Convert = (pulseUs, id) => clamp(scaled(pulseUs, id), PULSE_RANGE_US);

  function refitted(joint: Joint): Joint {
    const { id, speedCapUsPerS: cap } = joint;
    return {
      ...joint,
      minUs: convert(joint.minUs, id),
      maxUs: convert(joint.maxUs, id),
      homeUs: convert(joint.homeUs, id),
      trimUs: convert(CENTRE_US + joint.trimUs, id) - CENTRE_US,
      speedCapUsPerS: cap && clamp(cap * factorOf(id), SPEED_CAP_RANGE_US_PER_S),
      angleScale: overSpan(anglesOf(joint, wiring.profile), spanDegrees),
    };
  }

  const unfit = [...unfitIds]
    .map(wiring.jointOf)
    .map((joint) => ({ ...joint, angleScale: anglesOf(joint, wiring.profile) }));
  const joints = [...robot.joints.filter(({ id }) => !unfitIds.has(id)).map(refitted), ...unfit];
  const channels = robot.control.channels.map((row) => ({
    ...row,
    pulseUs: convert(row.pulseUs, row.channel),
  }));
  return {
    robot: { ...mapMotion(robot, convert), joints, control: { ...robot.control, channels } },
    unfit,
  };
}
