import type { Move } from './command';

export const LINE_END = '\r\n';

/** Upper case and no spaces: some firmware reads a space as a digit. */
export function formatMove({ targets, timeMs }: Move): string {
  let line = '';
  for (const { channel, pulseUs } of targets) line += `#${channel}P${pulseUs}`;
  return timeMs === null ? line : `${line}T${timeMs}`;
}
