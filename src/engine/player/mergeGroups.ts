import type { Move } from '../../model/commands/command';
import type { ServoGroup } from '../../model/group';
import { findRepeatedChannel } from '../../model/pose';
import { ok, refuse, type Result } from '../../support/result';

/** One line for all the groups, in channel order, over the longest of their times. */
export function mergeGroups(groups: readonly ServoGroup[]): Result<Move & { timeMs: number }> {
  const targets = groups.flatMap(({ members }) => members).sort((a, b) => a.channel - b.channel);
  const shared = findRepeatedChannel(targets);
  if (shared !== undefined) return refuse(`Channel ${shared} is in two groups`);
  return ok({ targets, timeMs: Math.max(...groups.map(({ timeMs }) => timeMs)) });
}
