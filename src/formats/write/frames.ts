import type { Pace, TimedFrame } from '../../model/sequences/plan';
import { isEmpty } from '../../model/timeline/curve';
import { planSequence } from '../../model/timeline/planCurve';
import type { FileSequence } from '../contents';
import { fail, quoteName } from '../faults';

/** As much text as a phone turns into bytes, and those into base64, in a few milliseconds. */
const PIECE_LENGTH = 16_384;

export function withSteps(sequences: readonly FileSequence[]): FileSequence[] {
  const filled = sequences.filter((sequence) => !isEmpty(sequence));
  return filled.length > 0 ? filled : fail('there are no steps to write');
}

/** The moves that the app would send. Waits join the move before them, where there is one. */
export function* writeFrames(
  sequence: FileSequence,
  pace: Pace,
  format: (frame: TimedFrame) => string,
): Iterable<string> {
  const { name, mixes } = sequence;
  let last: TimedFrame | undefined;
  for (const frame of planSequence(sequence, { ...pace, mixes })) {
    if (!frame.ok) fail(name ? `sequence ${quoteName(name)}, ${frame.reason}` : frame.reason);
    const { targets, lastsMs } = frame.value;
    yield last && targets.length > 0 ? format(last) : '';
    if (last && targets.length === 0) last.lastsMs += lastsMs;
    else last = frame.value;
  }
  if (last) yield format(last);
}

/** Joins a writer's short texts. Between the long ones come empty ones, where work can pause. */
export function* inLongPieces(texts: Iterable<string>): Iterable<string> {
  let pending = '';
  for (const text of texts) {
    const isLong = (pending += text).length >= PIECE_LENGTH;
    yield isLong ? pending : '';
    if (isLong) pending = '';
  }
  yield pending;
}
