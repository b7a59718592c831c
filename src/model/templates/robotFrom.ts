import { ok, refuse, type Result } from '../../support/result';
import { BOARD_PROFILES, channelsOf, type BoardName, type BoardProfile } from '../boards/board';
import { controlOf, type ControlId } from '../drive/controls';
import { makeGaits } from '../gaits/makeGaits';
import { defaultJoint, type Joint } from '../joints/joint';
import { anglesOfPose, poseOfAngles, pulseAtAngle } from '../linkage/angles';
import type { Angles } from '../linkage/figure';
import type { RobotDraft } from '../robot';
import type { Step } from '../sequences/sequence';
import { showOf } from '../sequences/show';
import { StepList } from '../sequences/stepList';
import { swapSides, type Pairing } from '../poses/symmetry';
import { buildWiring, listedChannels, type Wiring } from '../joints/wiring';
import { TEMPLATES, type TemplateName } from '.';
import { spokenPartsOf } from './spoken';
import { idOfName, type Template, type TemplateStep } from './template';

/** The default board, and the nearest thing to it that has more channels. */
const USUAL_BOARDS: BoardName[] = ['standard', 'torobot-24'];

/** The order in which servos are usually plugged in. */
export const socketsOf = (profile: BoardProfile): number[] =>
  channelsOf(profile).filter(
    (channel) => channel >= (profile.usualChannels?.min ?? 0) && channel !== profile.noisyChannel,
  );

function findMisfit({ title, joints }: Template, profile: BoardProfile): string | null {
  const count = socketsOf(profile).length;
  if (count < joints.length)
    return `${title} has ${joints.length} servos, and ${profile.label} has only ${count} channels`;
  if (profile.unit.noun === 'position' && joints.some(({ isWheel }) => isWheel))
    return `${title} has wheels, and bus servos are driven only to positions`;
  return null;
}

export const boardsFor = (template: Template): BoardProfile[] =>
  Object.values(BOARD_PROFILES).filter((profile) => !findMisfit(template, profile));

/** Its own board, or else the first of these that will do. */
export const suggestBoard = (template: Template, preferred: BoardName[] = []): BoardName =>
  template.board ??
  [...preferred, ...USUAL_BOARDS].find((name) => !findMisfit(template, BOARD_PROFILES[name]))!;

/** The template's joints on the board's first channels. Its other channels are hidden. */
function jointsOf(template: Template, profile: BoardProfile): Joint[] {
  const sockets = socketsOf(profile);
  const placed = template.joints.map(({ name, reversed = false, isWheel = false }, index) => ({
    ...defaultJoint(index + 1),
    channel: sockets[index]!,
    name,
    reversed,
    continuous: isWheel,
  }));
  return listedChannels(buildWiring(profile, placed)).map((wired) => {
    const { joint } = wired.own;
    const { limits, capDegreesPerS } = template.joints[joint.id - 1] ?? {};
    if (!limits) return { ...joint, hidden: true };
    return {
      ...joint,
      minUs: pulseAtAngle(wired, limits[0]),
      maxUs: pulseAtAngle(wired, limits[1]),
      speedCapUsPerS: capDegreesPerS ? pulseAtAngle(wired, capDegreesPerS) - joint.homeUs : null,
    };
  });
}

const pairingsOf = ({ joints }: Template): Pairing[] =>
  joints.flatMap(({ name, ways }, index) => {
    const partnerIndex = joints.findIndex((other) => other.name === swapSides(name));
    const flips = ways.includes('Left');
    return partnerIndex > index || flips ? { id: index + 1, partner: partnerIndex + 1, flips } : [];
  });

function stepOf([to, moveMs, holdMs = 0]: TemplateStep, { poses }: Template, wiring: Wiring): Step {
  const isLinked = typeof to === 'string';
  return {
    pose: poseOfAngles(isLinked ? poses[to]! : to, wiring),
    ...(isLinked && { poseId: idOfName(to) }),
    moveMs,
    holdMs,
    easing: 'ease-in-out',
  };
}

const listOf = <Value, Fields>(
  named: Record<string, Value>,
  fieldsOf: (value: Value, name: string) => Fields,
) =>
  Object.entries(named).map(([name, value], createdAt) => ({
    id: idOfName(name),
    name,
    createdAt,
    ...fieldsOf(value, name),
  }));

export function robotFrom(name: TemplateName, board?: BoardName): Result<RobotDraft> {
  const template = TEMPLATES[name];
  const profile = BOARD_PROFILES[board ?? suggestBoard(template)];
  const misfit = findMisfit(template, profile);
  if (misfit) return refuse(`${misfit}: choose another board, such as ${suggestBoard(template)}`);

  const joints = jointsOf(template, profile);
  const wiring = buildWiring(profile, joints);
  const { walker } = template;
  const gaits = walker ? makeGaits(walker.legs, walker.gait, wiring) : ok([]);
  if (!gaits.ok) return gaits;
  const sequences = listOf(template.sequences, (steps, title) => ({
    steps: StepList.of(steps.map((step) => stepOf(step, template, wiring))),
    ...(template.lines?.[title] && spokenPartsOf(title, template.lines[title], wiring)),
  }));
  const stand = gaits.value.find(({ gait }) => gait?.move === 'stand')?.steps.poseAfter(0);
  const standing = anglesOfPose(stand ?? {}, wiring);
  const fromStand = (angles: Angles): Angles =>
    Object.fromEntries(
      Object.entries(angles).map(([id, degrees]) => [id, degrees + (standing[Number(id)] ?? 0)]),
    );

  return ok({
    name: template.title,
    template: name,
    board: profile.name,
    unit: 'degrees',
    joints,
    pairings: pairingsOf(template),
    poses: listOf(template.poses, (angles) => ({ values: poseOfAngles(angles, wiring) })),
    sequences: [...gaits.value, ...sequences].map((one, createdAt) => ({ ...one, createdAt })),
    mixes: listOf(template.mixes, ([low, high]) => ({
      low: poseOfAngles(fromStand(low), wiring),
      high: poseOfAngles(fromStand(high), wiring),
      ...(stand && { origin: stand }),
    })),
    shows: listOf(template.shows ?? {}, (show) => show).map(showOf),
    controls: Object.entries(template.controls).map(([id, binding]) =>
      controlOf(id as ControlId, binding),
    ),
    control: {
      channels: joints
        .filter(({ hidden }) => !hidden)
        .map(({ channel, homeUs }) => ({ channel, enabled: true, pulseUs: homeUs })),
    },
  });
}
