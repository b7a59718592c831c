import type { BoardProfile } from '../board';
import { ok, refuse, type Result } from '../../support/result';
import type { GroupRun, Move } from './command';

export const LINE_END = '\r\n';

/** Upper case and no spaces: some firmware reads a space as a digit. */
export function formatMove({ targets, timeMs }: Move): string {
  let line = '';
  for (const { channel, pulseUs } of targets) line += `#${channel}P${pulseUs}`;
  return timeMs === null ? line : `${line}T${timeMs}`;
}

/** The line that starts programs stored in the board. */
export function formatProgram({ groups, count }: GroupRun, profile: BoardProfile): Result<string> {
  const { each, count: countPattern, requiresCount, chains } = profile.programCommand;
  if (groups.length > 1 && !chains) {
    return refuse(`${profile.label} runs one stored program at a time`);
  }
  if (countPattern === null && count !== null && count > 1) {
    return refuse(`${profile.label} cannot repeat a stored program`);
  }
  const names = groups.map((group) => each.replace('{group}', String(group))).join('');
  const times = count ?? (requiresCount ? 1 : null);
  if (countPattern === null || times === null) return ok(names);
  return ok(names + countPattern.replace('{count}', String(times)));
}

export function formatStop({ stopCommand }: BoardProfile, channels: readonly number[]): string[] {
  if (!stopCommand.includes('{channel}')) return [stopCommand];
  return channels.map((channel) => stopCommand.replace('{channel}', String(channel)));
}
