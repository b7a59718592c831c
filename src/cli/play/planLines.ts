import { BOARD_PROFILES } from '../../model/board';
import { buildWiring, resolveTargets, type Wiring } from '../../model/wiring';
import { formatMove, LINE_END } from '../../model/commands/formatCommand';
import { byteTimeMs } from '../../engine/connection/lineSettings';
import type { FileSequence } from '../../formats/read/contents';
import { planExport } from '../../engine/files/write/planExport';
import type { Joint } from '../../model/joint';
import { poseOf, targetsOf } from '../../model/pose';
import type { Step } from '../../model/sequence';
import { WIRE_SHARE, type Segment } from '../../engine/player/segments';
import { ok, type Result } from '../../support/result';
import type { Status } from '../remote/status';

/** A wire with no slack would fall behind, and the device would then skip moves. */
const WIRE_SLACK_MS = 2;

export interface TimedLine {
  /** Null where a sequence opens with a wait. */
  text: string | null;
  /** Until the next line. */
  lastsMs: number;
  slowedBy: 'wire' | 'board' | null;
}

function timeLine(segment: Segment, { profile }: Wiring, byteMs: number): TimedLine {
  const text = segment.targets.length > 0 ? formatMove(segment) : null;
  const lineMs = text === null ? 0 : (text.length + LINE_END.length) * byteMs + WIRE_SLACK_MS;
  const boardMs = profile.queuesMoves ? segment.timeMs : 0;
  const lastsMs = Math.max(segment.lastsMs, lineMs, boardMs);
  const slowedBy = lastsMs === segment.lastsMs ? null : lineMs > boardMs ? 'wire' : 'board';
  return { text, lastsMs, slowedBy };
}

/** The lines of each pass, cut for the device's board and baud rate. None is ever skipped. */
export function planLines(
  file: { sequences: readonly FileSequence[]; setups: readonly Joint[] },
  passCount: number,
  status: Pick<Status, 'board' | 'baud' | 'pose'>,
): Result<TimedLine[][]> {
  const wiring = buildWiring(BOARD_PROFILES[status.board], file.setups);
  const byteMs = byteTimeMs({ baud: status.baud, dataBits: 8, parity: 'none', stopBits: 1 });
  // From outside the file's limits there is no legal way-point, so that counts as unknown.
  const pose = poseOf(targetsOf(status.pose).filter((one) => resolveTargets(wiring, [one]).ok));
  const moved = new Set<string>();

  /** After a Stop a servo is short of its reported pose, and easing would start with a jump to it. */
  function easedOnceKnown(step: Step): Step {
    const channels = Object.keys(step.pose);
    if (channels.every((channel) => moved.has(channel))) return step;
    channels.forEach((channel) => moved.add(channel));
    return { ...step, easing: 'linear' };
  }

  function planPass(): Result<TimedLine[]> {
    const lines: TimedLine[] = [];
    for (const { name, steps } of file.sequences) {
      const sequence = { name, steps: steps.map(easedOnceKnown) };
      const planned = planExport([sequence], wiring, byteMs / WIRE_SHARE, pose);
      if (!planned.ok) return planned;
      for (const segment of planned.value.flatMap(({ segments }) => segments)) {
        lines.push(timeLine(segment, wiring, byteMs));
        Object.assign(pose, poseOf(segment.targets));
      }
    }
    return ok(lines);
  }

  const first = planPass();
  if (!first.ok) return first;
  // Every later pass starts where the first ends, so they are all alike.
  const later = passCount > 1 ? planPass() : first;
  return later.ok ? ok([first.value, ...new Array(passCount - 1).fill(later.value)]) : later;
}
