import isSame from 'fast-deep-equal';
import { quoteName } from '../../formats/faults';
import type { Device } from '../../formats/rigFile';
import { BOARD_PROFILES } from '../../model/boards/board';
import { placingOf, type Joint } from '../../model/joints/joint';
import type { Robot } from '../../model/robot';
import { scaleOf } from '../../model/joints/scale';
import { wiringOf } from './setup';

/** What something is called, and its value in words. */
type Facts = Record<string, string>;

export interface SetupChange {
  subject: string;
  /** Each as "Limits: 900-2100 µs → 500-2500 µs". */
  details: string[];
  /** The joint could then go further or faster than its user allowed, or turn on after Stop. */
  isLooser: boolean;
}

const yesOrNo = (value: boolean): string => (value ? 'yes' : 'no');

function jointFacts({ board, joints }: Robot, id: number): Facts {
  const { show, label, symbol, usPerUnit } = scaleOf(BOARD_PROFILES[board].unit);
  const { jointOf } = placingOf(joints);
  const joint = jointOf(id);
  const cap = joint.speedCapUsPerS;
  return {
    Name: joint.name ? quoteName(joint.name) : 'none',
    Channel: `${joint.channel}`,
    Trim: `${Math.round(joint.trimUs / usPerUnit)} ${symbol}`,
    Reversed: yesOrNo(joint.reversed),
    Limits: `${show(joint.minUs)}-${label(joint.maxUs)}`,
    Home: label(joint.homeUs),
    'Speed cap': cap === null ? 'none' : `${Math.round(cap / usPerUnit)} ${symbol}/s`,
    Angles: joint.angleScale ? `${Object.values(joint.angleScale).join('° to ')}°` : 'none',
    'Continuous rotation': yesOrNo(joint.continuous),
    Mirrors: joint.mirrors === null ? 'none' : `channel ${jointOf(joint.mirrors).channel}`,
    Hidden: yesOrNo(joint.hidden),
  };
}

function groupFacts({ board, joints, groups }: Robot, wanted: number): Facts {
  const { show } = scaleOf(BOARD_PROFILES[board].unit);
  const group = groups.find(({ slot }) => slot === wanted);
  if (!group) return {};
  const members = group.members.map(
    (one) => `${placingOf(joints).jointOf(one.channel).channel} at ${show(one.pulseUs)}`,
  );
  return {
    Name: quoteName(group.name),
    Channels: members.join(', '),
    Time: `${group.repeat} × ${group.timeMs} ms`,
  };
}

const robotFacts = ({ board, unit, groupRun, chipClocksKHz }: Robot): Facts => ({
  Board: BOARD_PROFILES[board].label,
  'Chip clocks': chipClocksKHz.length > 0 ? `${chipClocksKHz.join(', ')} kHz` : 'usual',
  Unit: unit === 'board' ? "the board's" : unit,
  'Group run': groupRun ?? 'not chosen',
});

const settingFacts = ({ settings }: Device): Facts => ({
  'Baud rate': `${settings.baud ?? "the board's"}`,
});

const remoteFacts = ({ remote }: Device): Facts => ({
  Port: `${remote.port}`,
  'Approved senders': remote.approvedHosts.join(', ') || 'none',
});

const isLooser = (old: Joint, next: Joint): boolean =>
  next.minUs < old.minUs ||
  next.maxUs > old.maxUs ||
  (next.speedCapUsPerS ?? Infinity) > (old.speedCapUsPerS ?? Infinity) ||
  (old.continuous && !next.continuous);

const comparing =
  <Whole>(before: Whole, after: Whole) =>
  (subject: string, factsOf: (whole: Whole) => Facts, rest?: string | false): SetupChange => {
    const old = factsOf(before);
    const details = Object.entries(factsOf(after))
      .filter(([name, value]) => value !== old[name])
      .map(([name, value]) => `${name}: ${old[name] ?? 'none'} → ${value}`);
    return { subject, details: rest ? [...details, rest] : details, isLooser: false };
  };

const differs = ({ details }: SetupChange): boolean => details.length > 0;

/** Each thing that differs, with its old and new numbers. */
export function describeSetupChange(before: Robot, after: Robot): SetupChange[] {
  const compare = comparing(before, after);
  const [oldWiring, newWiring] = [wiringOf(before), wiringOf(after)];
  const ids = new Set([...before.joints, ...after.joints].map(({ id }) => id));

  const replaced = (subject: string, part: keyof Robot, words: string): SetupChange =>
    compare(subject, () => ({}), !isSame(before[part], after[part]) && words);

  function compareJoint({ id, channel }: Joint): SetupChange {
    // A trim or a direction moves the limits too.
    const [old, next] = [oldWiring, newWiring].map(
      (wiring) => wiring.joints.get(id)?.joint ?? wiring.jointOf(id),
    );
    return {
      ...compare(`Channel ${channel}`, (robot) => jointFacts(robot, id)),
      isLooser: isLooser(old!, next!),
    };
  }

  return [
    compare('Robot', robotFacts),
    ...[...ids]
      .map(oldWiring.jointOf)
      .sort((a, b) => a.channel - b.channel)
      .map(compareJoint),
    ...after.groups.map(({ slot }) => compare(`Group ${slot}`, (robot) => groupFacts(robot, slot))),
    replaced('Left and right', 'pairings', 'The pairs of joints are replaced.'),
    replaced('Drive', 'controls', 'What its controls do is replaced.'),
    replaced('Control', 'control', 'Its sliders and switches are replaced.'),
  ].filter(differs);
}

export function describeDeviceChange(before: Device, after: Device): SetupChange[] {
  const compare = comparing(before, after);
  const othersDiffer = !isSame({ ...before.settings, baud: after.settings.baud }, after.settings);
  return [
    compare('Settings', settingFacts, othersDiffer && 'The other settings are replaced.'),
    compare(
      'Remote',
      remoteFacts,
      !isSame(before.remote, after.remote) && 'Its options are replaced, but not the UDP switch.',
    ),
  ].filter(differs);
}
