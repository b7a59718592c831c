import isSame from 'fast-deep-equal';
import { quoteName } from '../../formats/faults';
import { BOARD_PROFILES } from '../../model/board';
import type { Joint } from '../../model/joint';
import { withBoardBaud } from '../../model/preferences';
import { scaleOf } from '../../model/scale';
import { jointOf, type Setup } from './setup';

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

function jointFacts({ settings, channels }: Setup, channel: number): Facts {
  const { show, label, symbol, usPerUnit } = scaleOf(BOARD_PROFILES[settings.board].unit);
  const joint = jointOf(channels, channel);
  const cap = joint.speedCapUsPerS;
  return {
    Name: joint.name ? quoteName(joint.name) : 'none',
    Limits: `${show(joint.minUs)}-${label(joint.maxUs)}`,
    Home: label(joint.homeUs),
    'Speed cap': cap === null ? 'none' : `${Math.round(cap / usPerUnit)} ${symbol}/s`,
    Angles: joint.angleScale ? `${Object.values(joint.angleScale).join('° to ')}°` : 'none',
    'Continuous rotation': yesOrNo(joint.continuous),
    Mirrors: joint.mirrors === null ? 'none' : `channel ${joint.mirrors}`,
    Hidden: yesOrNo(joint.hidden),
  };
}

function groupFacts({ settings, groups }: Setup, wanted: number): Facts {
  const { show } = scaleOf(BOARD_PROFILES[settings.board].unit);
  const group = groups.find(({ slot }) => slot === wanted);
  if (!group) return {};
  const members = group.members.map((one) => `${one.channel} at ${show(one.pulseUs)}`);
  return {
    Name: quoteName(group.name),
    Channels: members.join(', '),
    Time: `${group.repeat} × ${group.timeMs} ms`,
  };
}

const settingFacts = ({ settings }: Setup): Facts => ({
  Board: BOARD_PROFILES[settings.board].label,
  'Baud rate': `${withBoardBaud(settings).baud}`,
});

const remoteFacts = ({ remote }: Setup): Facts => ({
  Port: `${remote.port}`,
  'Approved senders': remote.approvedHosts.join(', ') || 'none',
});

const isLooser = (old: Joint, next: Joint): boolean =>
  next.minUs < old.minUs ||
  next.maxUs > old.maxUs ||
  (next.speedCapUsPerS ?? Infinity) > (old.speedCapUsPerS ?? Infinity) ||
  (old.continuous && !next.continuous);

/** Each thing that differs, with its old and new numbers. */
export function describeSetupChange(before: Setup, after: Setup): SetupChange[] {
  function compare(
    subject: string,
    factsOf: (setup: Setup) => Facts,
    rest?: string | false,
  ): SetupChange {
    const old = factsOf(before);
    const details = Object.entries(factsOf(after))
      .filter(([name, value]) => value !== old[name])
      .map(([name, value]) => `${name}: ${old[name] ?? 'none'} → ${value}`);
    return { subject, details: rest ? [...details, rest] : details, isLooser: false };
  }
  const differs = (part: keyof Setup): boolean => !isSame(before[part], after[part]);
  const { board, baud } = after.settings;
  const otherSettingsDiffer = !isSame({ ...before.settings, board, baud }, after.settings);
  const channels = new Set([...before.channels, ...after.channels].map(({ channel }) => channel));

  return [
    compare('Settings', settingFacts, otherSettingsDiffer && 'The other settings are replaced.'),
    ...[...channels]
      .sort((a, b) => a - b)
      .map((channel) => ({
        ...compare(`Channel ${channel}`, (setup) => jointFacts(setup, channel)),
        isLooser: isLooser(jointOf(before.channels, channel), jointOf(after.channels, channel)),
      })),
    ...after.groups.map(({ slot }) => compare(`Group ${slot}`, (setup) => groupFacts(setup, slot))),
    compare(
      'Remote',
      remoteFacts,
      differs('remote') && 'Its options are replaced, but not the UDP switch.',
    ),
    compare('Control', () => ({}), differs('control') && 'Its sliders and switches are replaced.'),
  ].filter(({ details }) => details.length > 0);
}
