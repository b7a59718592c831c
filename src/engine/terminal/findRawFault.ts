import { resolveTargets, type Wiring } from '../../model/joints/wiring';
import { parseCommand } from '../../model/commands/parseCommand';

const RAW_MAX_TIME_MS = 9999;
const READS_AS_MOVE = /^\s*#\s*\d+\s*P\s*\d/i;

/** Why a raw line that reads as a move would have been refused, with a longer T allowed. */
export function findRawFault(text: string, wiring: Wiring): string | null {
  if (!READS_AS_MOVE.test(text)) return null;
  const { min, max } = wiring.profile.timeRangeMs;
  const timeRangeMs = { min, max: Math.max(max, RAW_MAX_TIME_MS) };
  const command = parseCommand(text, { ...wiring.profile, timeRangeMs });
  if (!command.ok) return command.reason;
  if (command.value.kind !== 'move') return null;
  const resolved = resolveTargets(wiring, command.value.targets);
  if (!resolved.ok) return resolved.reason;
  const { targets } = command.value;
  const mirror = resolved.value.find(({ channel }) => !targets.some((t) => t.channel === channel));
  if (mirror) return `channel ${mirror.channel} is a mirror, and will be left behind`;
  return /\s/.test(text) ? 'some boards read a space as a digit' : null;
}
