import type { Wiring } from '../../../model/wiring';
import type { Move } from '../../../model/commands/command';
import { formatMove, LINE_END } from '../../../model/commands/formatCommand';
import { planSteps, type TimedFrame } from '../../../model/plan';
import { ok, refuse, type Result } from '../../../support/result';
import type { FileSequence } from '../../../formats/read/contents';
import { quoteName } from '../../../formats/read/place';

export interface PlannedSequence {
  name: string;
  /** Each `lastsMs` includes the hold. Only the first can be a wait with no targets. */
  segments: TimedFrame[];
}

/** The lines that the app would send. `byteMs` is 0 where no wire is known. */
export function planExport(
  sequences: readonly FileSequence[],
  wiring: Wiring,
  byteMs = 0,
): Result<PlannedSequence[]> {
  const wireMs = (move: Move): number =>
    Math.ceil((formatMove(move).length + LINE_END.length) * byteMs);
  const planned: PlannedSequence[] = [];
  for (const { name, steps } of sequences) {
    const segments: TimedFrame[] = [];
    for (const frame of planSteps(steps, { wiring, wireMs })) {
      if (!frame.ok) return name ? refuse(`sequence ${quoteName(name)}, ${frame.reason}`) : frame;
      const last = segments.at(-1);
      if (last && frame.value.targets.length === 0) last.lastsMs += frame.value.lastsMs;
      else segments.push(frame.value);
    }
    if (steps.length > 0) planned.push({ name, segments });
  }
  return planned.length > 0 ? ok(planned) : refuse('there are no steps to write');
}
