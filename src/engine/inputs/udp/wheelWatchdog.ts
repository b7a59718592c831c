import type { Cancel } from '../../../support/cancel';
import { isContinuous } from '../../../model/wiring';
import type { Context } from '../../context';
import type { Target } from '../../../model/pose';
import { neutralMove } from '../../motion/boardModel';

const STREAM_SILENCE_MS = 500;

interface Wheel {
  host: string;
  datagramNumber: number;
  commandedAtMs: number;
  /** Two datagrams drove it within the silence time, so it is not a one-off. */
  streamed: boolean;
  /** When its sender last moved anything. */
  heardAtMs: number;
}

/** Sends continuous-rotation channels to neutral when the stream that drives them falls silent. */
export function createWheelWatchdog({
  clock,
  log,
  joints,
  motion,
}: Context): (host: string, datagramNumber: number, targets: readonly Target[]) => void {
  const wheels = new Map<number, Wheel>();
  let cancelTimer: Cancel | null = null;

  function arm(): void {
    const heardAtMs = [...wheels.values()]
      .filter((one) => one.streamed)
      .map((one) => one.heardAtMs);
    if (cancelTimer || heardAtMs.length === 0) return;
    cancelTimer = clock.at(Math.min(...heardAtMs) + STREAM_SILENCE_MS, expire);
  }

  function expire(): void {
    cancelTimer = null;
    const isSilent = ({ channel }: Target): boolean => {
      const wheel = wheels.get(channel);
      return wheel?.streamed === true && clock.nowMs() >= wheel.heardAtMs + STREAM_SILENCE_MS;
    };
    const { targets: all, timeMs } = neutralMove(joints.wiring());
    const targets = all.filter(isSilent);
    for (const channel of wheels.keys())
      if (isSilent({ channel, pulseUs: 0 })) wheels.delete(channel);
    if (targets.length > 0) {
      motion.move({ targets, timeMs }, { urgent: true });
      const names = targets.map(({ channel }) => channel).join(', ');
      log.note('error', `The UDP stream fell silent, so channel ${names} went to neutral`);
    }
    arm();
  }

  motion.events.on('halted', () => wheels.clear());
  motion.events.on('accepted', ({ source, targets }) => {
    if (source === 'udp' || wheels.size === 0) return;
    for (const { channel } of targets) wheels.delete(channel);
  });

  return (host, datagramNumber, targets) => {
    const nowMs = clock.nowMs();
    const wiredJoints = joints.wiring().channels;
    for (const { channel, pulseUs } of targets) {
      const found = wiredJoints.get(channel);
      if (!found || found.leader || !isContinuous(found)) continue;
      const last = wheels.get(channel);
      const repeated =
        last !== undefined &&
        last.datagramNumber !== datagramNumber &&
        nowMs - last.commandedAtMs < STREAM_SILENCE_MS;
      const streamed = (repeated || last?.streamed === true) && pulseUs !== found.joint.homeUs;
      wheels.set(channel, {
        host,
        datagramNumber,
        streamed,
        commandedAtMs: nowMs,
        heardAtMs: nowMs,
      });
    }
    if (wheels.size === 0) return;
    for (const wheel of wheels.values()) if (wheel.host === host) wheel.heardAtMs = nowMs;
    arm();
  };
}
