import { formatMove } from '../../model/commands/formatCommand';
import type { TimedFrame } from '../../model/sequences/plan';
import { STEP_TIME_RANGE_MS } from '../../model/sequences/sequence';
import type { Wiring } from '../../model/joints/wiring';
import type { FileSequence } from '../contents';
import { oneLine } from '../faults';
import { withSteps, writeFrames } from './frames';

function formatFrame(frame: TimedFrame, { profile }: Wiring): string {
  let text = frame.targets.length > 0 ? formatMove(frame, profile.unit.range) : '';
  let holdMs = frame.lastsMs - frame.timeMs;
  for (; holdMs > STEP_TIME_RANGE_MS.max; holdMs -= STEP_TIME_RANGE_MS.max) {
    text += `D${STEP_TIME_RANGE_MS.max}\n`;
  }
  return holdMs > 0 || text === '' ? `${text}D${holdMs}\n` : `${text}\n`;
}

export function* writeLines(sequences: readonly FileSequence[], wiring: Wiring): Iterable<string> {
  for (const [index, sequence] of withSteps(sequences).entries()) {
    if (sequence.name || index > 0) yield `; Sequence: ${oneLine(sequence.name)}\n`;
    yield* writeFrames(sequence, { wiring, wireMs: () => 0 }, (frame) =>
      formatFrame(frame, wiring),
    );
  }
}
