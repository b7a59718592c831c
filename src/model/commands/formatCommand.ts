import { toBoardValue } from '../board';
import { PULSE_RANGE_US } from '../pose';
import type { Move } from './command';

export const LINE_END = '\r\n';

/** Upper case and no spaces: some firmware reads a space as a digit. */
export function formatMove({ targets, timeMs }: Move, values = PULSE_RANGE_US): string {
  let line = '';
  for (const { channel, pulseUs } of targets)
    line += `#${channel}P${toBoardValue(pulseUs, values)}`;
  return timeMs === null ? line : `${line}T${timeMs}`;
}
