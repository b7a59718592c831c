import { sumBy } from 'es-toolkit/math';
import type { ShownLog, ShownRow } from '../../../model/terminal/log';

/** Both err on the small side, so that a row is never taken for more lines than it has. */
const CHARACTER_DP = 7;
const STAMP_DP = 70;

/** Undefined outside the engine's window. */
export const rowAt = ({ rows, count, skip }: ShownLog, place: number): ShownRow | undefined =>
  rows[count - 1 - place - skip];

/** Where the last rows begin that fill so many lines of that width. Never at the very first row. */
export function tailStartOf(shown: ShownLog, lineCount: number, widthDp: number): number {
  let place = shown.count;
  for (let lines = 0; lines < lineCount && place > 1;) {
    const length = sumBy(rowAt(shown, --place)?.spans ?? [], ({ text }) => text.length);
    lines += Math.ceil((STAMP_DP + length * CHARACTER_DP) / widthDp);
  }
  return place;
}

/** By place, with holes outside the engine's window. */
export function rowsBefore(shown: ShownLog, end: number): (ShownRow | undefined)[] {
  const rows = Array<ShownRow | undefined>(end);
  const windowEnd = shown.count - shown.skip;
  for (let place = windowEnd - shown.rows.length; place < Math.min(end, windowEnd); place++)
    rows[place] = rowAt(shown, place);
  return rows;
}
