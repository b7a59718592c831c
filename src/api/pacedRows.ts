import type { Engine } from '../engine/createEngine';
import type { ControlRow } from '../engine/inputs/control/createControl';
import type { Source } from './define';

/** A dragged slider draws its own thumb, so this is the pace only of numbers and of other moves. */
export const ROWS_EVERY_MS = 50;
const GAP_PER_MOVED_ROW_MS = 10;
/** Nobody can read more numbers than this while they run, and a field is dear to draw. */
const READABLE_NUMBERS = 4;

/** By channel. `numberUs` is the pulse for a row's field. */
type Rows = Record<number, ControlRow & { numberUs: number }>;

/** Control's rows, at a cost to the screen that stays level however many of them move. */
export function pacedRows({ control, joints }: Pick<Engine, 'control' | 'joints'>): Source<Rows> {
  let shown: Rows = {};
  let movedCount = 0;
  let readCount = 0;

  function read(): Rows {
    const rows = joints.wiring().shown.map(control.row);
    const moved = rows.filter(({ channel, pulseUs }) => shown[channel]?.pulseUs !== pulseUs);
    // The numbers of a stream take turns. A single move, and the row in hand, show at once.
    const turns = Math.ceil(Math.min(movedCount, moved.length) / READABLE_NUMBERS) || 1;
    const numberOf = ({ channel, pulseUs, wasSetLast }: ControlRow): number =>
      wasSetLast || (readCount + channel) % turns === 0
        ? pulseUs
        : (shown[channel]?.numberUs ?? pulseUs);
    movedCount = moved.length;
    readCount += 1;
    shown = Object.fromEntries(
      rows.map((row) => [row.channel, { ...row, numberUs: numberOf(row) }]),
    );
    return shown;
  }

  return {
    read,
    on: [control.onChange],
    isMoving: () => movedCount > READABLE_NUMBERS,
    get everyMs() {
      return Math.max(ROWS_EVERY_MS, GAP_PER_MOVED_ROW_MS * movedCount);
    },
  };
}
