import { steerableChannels } from '../../../../model/joints/wiring';
import type { Peer } from '../../../../ports/udp';
import { DONE, refuse, type Result } from '../../../../support/result';
import { encodeText } from '../../../../support/text';
import type { Context } from '../../../context';
import type { Servos } from '../../../servos/createServos';
import type { RemoteParts } from '../createRemote';
import { formatPeer } from '../traffic';
import { labelOf } from './list';

const LASTS_MS = 5000;
const MAX_WATCHERS = 8;

/** Answers `WATCH`. Asking again renews it, and a rate of 0 ends it. */
export function createWatcher(
  { clock, joints, motion }: Context,
  { server, access, names }: RemoteParts,
  servos: Servos,
): (peer: Peer, hz: number) => Result {
  const watches = new Map<string, { hz: number; untilMs: number }>();

  function describe(): string {
    const nowMs = clock.nowMs();
    const states = servos.states();
    const relaxed = servos.relaxed();
    const pose: [string, number][] = [];
    const feedback: [string, object][] = [];
    for (const wired of steerableChannels(joints.wiring())) {
      const { channel } = wired.joint;
      const { show } = wired.scaleIn('degrees');
      const expected = motion.board.positions.at(channel, nowMs);
      if (expected) pose.push([labelOf(wired, names), show(expected.pulseUs)]);
      const { pulseUs, isSilent, ...health } = states[channel] ?? { isSilent: true };
      if (isSilent || pulseUs === undefined) continue;
      const measured = { position: show(pulseUs), ...health, relaxed: relaxed.includes(channel) };
      feedback.push([labelOf(wired, names), measured]);
    }
    return JSON.stringify({
      ms: Math.round(nowMs),
      pose: Object.fromEntries(pose),
      feedback: Object.fromEntries(feedback),
    });
  }

  // These are left out of the log, which they would fill.
  function report(peer: Peer, dueMs: number): void {
    const { hz, untilMs } = watches.get(formatPeer(peer))!;
    const goesOn = hz > 0 && clock.nowMs() < untilMs && access.mayCommand(peer.host);
    if (goesOn && server.send(peer, encodeText(`WATCH ${describe()}`)))
      reportAt(peer, Math.max(clock.nowMs(), dueMs + 1000 / hz));
    else watches.delete(formatPeer(peer));
  }

  function reportAt(peer: Peer, dueMs: number): void {
    clock.at(dueMs, () => report(peer, dueMs));
  }

  return (peer, hz) => {
    const isNew = !watches.has(formatPeer(peer));
    if (isNew && hz === 0) return DONE;
    if (isNew && watches.size >= MAX_WATCHERS)
      return refuse(`${MAX_WATCHERS} others are already watching`);
    watches.set(formatPeer(peer), { hz, untilMs: clock.nowMs() + LASTS_MS });
    if (isNew) reportAt(peer, clock.nowMs());
    return DONE;
  };
}
