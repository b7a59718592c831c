import type { Wiring } from '../../../model/wiring';
import { formatMove } from '../../../model/commands/formatCommand';
import { STEP_TIME_RANGE_MS } from '../../../model/sequence';
import type { TimedFrame } from '../../../model/plan';
import { ok, type Result } from '../../../support/result';
import type { FileSequence } from '../../../formats/read/contents';
import { oneLine } from '../../../formats/oneLine';
import { planExport } from './planExport';

function formatSegment({ targets, timeMs, lastsMs }: TimedFrame): string {
  // A line cannot say "go on before T has passed", so a short move keeps its own time.
  const moveMs = Math.min(timeMs, lastsMs);
  let text = targets.length > 0 ? formatMove({ targets, timeMs: moveMs }) : '';
  let holdMs = lastsMs - moveMs;
  for (; holdMs > STEP_TIME_RANGE_MS.max; holdMs -= STEP_TIME_RANGE_MS.max) {
    text += `D${STEP_TIME_RANGE_MS.max}\n`;
  }
  return holdMs > 0 || text === '' ? `${text}D${holdMs}\n` : `${text}\n`;
}

export function writeLines(sequences: readonly FileSequence[], wiring: Wiring): Result<string> {
  const planned = planExport(sequences, wiring);
  if (!planned.ok) return planned;
  const blocks = planned.value.map(({ name, segments }, index) => {
    const heading = name || index > 0 ? `; Sequence: ${oneLine(name)}\n` : '';
    return heading + segments.map(formatSegment).join('');
  });
  return ok(blocks.join(''));
}
