import { byteTimeMs } from '../../engine/connection/lineSettings';
import { DRIVERS } from '../../engine/drivers';
import type { FileSequence } from '../../formats/contents';
import { quoteName } from '../../formats/faults';
import { BOARD_PROFILES, toPulseUs } from '../../model/boards/board';
import type { Move } from '../../model/commands/command';
import { formatMove } from '../../model/commands/formatCommand';
import type { Joint } from '../../model/joints/joint';
import type { PlanStart, TimedFrame } from '../../model/sequences/plan';
import { mapPose, pulsesByChannel, type Pose } from '../../model/poses/pose';
import { planSequence } from '../../model/timeline/planCurve';
import { neutralsOwed } from '../../model/joints/wiring';
import { ok, refuse, type Result } from '../../support/result';
import type { Limits, Status } from '../remote/status';
import { deviceWiring } from './deviceWiring';

/** A wire with no slack would fall behind, and the device would then skip moves. */
const WIRE_SLACK_MS = 2;

interface TimedLine {
  /** Null for a wait. */
  text: string | null;
  /** Until the next line. */
  lastsMs: number;
}

export interface PlannedLines {
  /** Made as they are asked for. */
  lines: Iterator<TimedLine>;
  totalMs: number;
  slowedBy: TimedFrame['slowedBy'];
}

/** Checks the whole file, and cuts it for the device's board and baud rate. No step is skipped. */
export function planLines(
  file: { sequences: readonly FileSequence[]; setups: readonly Joint[] },
  passCount: number,
  device: Pick<Status, 'board' | 'baud' | 'pose'> & Limits,
): Result<PlannedLines> {
  const wiring = deviceWiring(BOARD_PROFILES[device.board], device, file.setups);
  const values = wiring.profile.unit.range;
  const inUs = (pose: Pose): Pose => mapPose(pose, (value) => toPulseUs(value, values));
  const driver = DRIVERS[wiring.profile.firmware](wiring.profile);
  const byteMs = byteTimeMs({ baud: device.baud, dataBits: 8, parity: 'none', stopBits: 1 });
  const wireMs = (move: Move): number =>
    driver.move(move).reduce((sumMs, { length }) => sumMs + length * byteMs, WIRE_SLACK_MS);

  function* planPasses(count: number): Iterable<Result<TimedFrame> & { pass: number }> {
    const start: PlanStart = { reached: inUs(device.resting), reported: inUs(device.pose) };
    for (let pass = 1; pass <= count; pass++) {
      for (const { name, mixes, ...score } of file.sequences) {
        const place = name ? `sequence ${quoteName(name)}, ` : '';
        const isRepeat = pass > 1 && file.sequences.length === 1;
        for (const frame of planSequence(score, { wiring, mixes, wireMs }, start, isRepeat)) {
          yield { pass, ...(frame.ok ? frame : refuse(place + frame.reason)) };
        }
      }
    }
  }

  function* lines(): Iterator<TimedLine> {
    const told: Record<number, number> = {};
    for (const frame of planPasses(passCount)) {
      if (!frame.ok) return;
      const { targets, lastsMs } = frame.value;
      Object.assign(told, pulsesByChannel(targets));
      yield { text: targets.length > 0 ? formatMove(frame.value, values) : null, lastsMs };
    }
    const turning = neutralsOwed(wiring, told);
    const neutral = { targets: turning, timeMs: wiring.profile.timeRangeMs.min };
    if (turning.length > 0) yield { text: formatMove(neutral, values), lastsMs: 0 };
  }

  const planned: PlannedLines = { lines: lines(), totalMs: 0, slowedBy: null };
  // Every later pass starts where the first ends, so the second stands for them all.
  for (const frame of planPasses(Math.min(2, passCount))) {
    if (!frame.ok) return frame;
    planned.totalMs += frame.value.lastsMs * (frame.pass === 1 ? 1 : passCount - 1);
    planned.slowedBy ??= frame.value.slowedBy;
  }
  return ok(planned);
}
