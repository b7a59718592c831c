import type { Joint } from '../../model/joints/joint';
import type { Target } from '../../model/poses/pose';
import { neutralOf, servosOf, type Wiring } from '../../model/joints/wiring';
import { isWithin } from '../../support/range';
import type { MotionParts } from './createMotion';
import type { Input } from './inputs';

/** All of a joint's set-up that bears on a move, which its name and display do not. */
function rulesOf({ channels, locked }: Wiring, channel: number): string {
  const { joint, rangeUs, leader, followers } = channels.get(channel) ?? {};
  const mirrors = [leader, ...(followers ?? [])].map((one) => one && [one.channel, one.homeUs]);
  const own = [joint?.id, joint?.reversed, joint?.homeUs, joint?.speedCapUsPerS, joint?.continuous];
  return JSON.stringify([rangeUs, own, mirrors, locked.includes(channel)]);
}

const waitingTargets = ({ queue, longMoves }: MotionParts): Target[] => [
  ...queue.entries().flatMap(({ targets }) => targets),
  ...longMoves.targets(),
];

interface Steps {
  stop(): void;
  /** Makes the new wiring the one in force. */
  adopt(): void;
  releaseWheels(owner: Input): void;
}

/** Takes on a new set-up, and first ends whatever that one cannot answer for. */
export function rewire(
  parts: MotionParts,
  next: Wiring,
  { stop, adopt, releaseWheels }: Steps,
): void {
  const { clock, log, board, owners, ramps } = parts;
  const old = parts.wiring();
  const channelsWithOther = (...fields: (keyof Joint)[]): number[] =>
    [...old.channels].flatMap(([channel, { joint }]) => {
      const now = next.channels.get(channel)?.joint ?? joint;
      return fields.some((field) => now[field] !== joint[field]) ? [channel] : [];
    });

  const replaced = channelsWithOther('id');
  const turned = channelsWithOther('id', 'reversed');
  const isChanged = ({ channel }: Target): boolean =>
    next.profile !== old.profile || rulesOf(next, channel) !== rulesOf(old, channel);
  const isDisowned = ({ channel }: Target): boolean =>
    next.profile.firmware !== old.profile.firmware ||
    turned.includes(channel) ||
    !neutralOf(next, channel);
  const headsAstray = [...board.positions.travels].some(([channel, { to, endMs }]) => {
    const rangeUs = next.channels.get(channel)?.rangeUs;
    const isAllowed = rangeUs !== undefined && isWithin(to.pulseUs, rangeUs);
    return clock.nowMs() < endMs && (!isAllowed || replaced.includes(channel));
  });
  const losesRamps = next.profile !== old.profile && ramps.hasPartsLeft();
  // In the old board's own words, and with the old neutrals.
  if (
    headsAstray ||
    losesRamps ||
    waitingTargets(parts).some(isChanged) ||
    board.turningWheels().some(isDisowned)
  ) {
    log.note('error', 'Stopped: the board or a channel was changed while it was being moved');
    stop();
  }

  // A run that went on would jump, since its next frame means another pulse now.
  const refitter: Input = {};
  const refitted = channelsWithOther('id', 'reversed', 'trimUs').flatMap((channel) =>
    servosOf(old, channel),
  );
  owners.take(
    refitter,
    refitted.map((channel) => ({ channel })),
  );
  board.noteOtherServos(replaced);
  adopt();
  // A trim moves a wheel's neutral.
  if (board.turningWheels().some(({ channel }) => refitted.includes(channel)))
    releaseWheels(refitter);
}
