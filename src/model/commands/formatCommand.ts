import { toBoardValue } from '../boards/board';
import { PULSE_RANGE_US } from '../poses/pose';
import type { Move } from './command';

export const LINE_END = '\r\n';

/** Upper case and no spaces: some firmware reads a space as a digit. */
export function formatMove({ targets, timeMs, pauseMs }: Move, values = PULSE_RANGE_US): string {
  let line = '';
  for (const { channel, pulseUs, speedUsPerS } of targets) {
    line += `#${channel}P${toBoardValue(pulseUs, values)}`;
    if (speedUsPerS) line += `S${speedUsPerS}`;
  }
  if (timeMs !== null) line += `T${timeMs}`;
  return pauseMs === undefined ? line : `${line}D${pauseMs}`;
}

export const padded = (value: number, digits: number): string =>
  String(Math.round(value)).padStart(digits, '0');

/** For the `!` dialect, as in `#007PDST!`. */
export const addressed = (id: number, order: string): string => `#${padded(id, 3)}P${order}!`;

/** Such as `#000P1500T1000!#001P0900T1000!`. */
export const formatServoMoves = ({ targets, timeMs }: Move): string =>
  targets
    .map(({ channel, pulseUs, ownTimeMs = 0 }) =>
      addressed(channel, `${padded(pulseUs, 4)}T${padded(Math.max(timeMs ?? 0, ownTimeMs), 4)}`),
    )
    .join('');
