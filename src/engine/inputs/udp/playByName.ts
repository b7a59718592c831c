import { quote } from '../../../model/commands/parseCommand';
import { RepeatSchema } from '../../../model/group';
import type { Input } from '../../motion/inputs';
import type { Player } from '../../player/createPlayer';
import type { Sequences } from '../../library/sequences/createSequences';
import { check } from '../../../support/check';
import { refuse, type Result } from '../../../support/result';

const TRAILING_COUNT = /^(.*\S)\s+(-?\d+(?:\.\d*)?)$/;

/** `PLAY <name> [count]`. Quotes round the name settle whether a last number is part of it. */
export function playByName(
  { sequences, player }: { sequences: Sequences; player: Player },
  words: string,
  starter: Input,
): Result {
  if (words === '') return refuse('PLAY needs the name of a sequence');
  const find = (name: string) =>
    sequences.findByName(name) ?? sequences.findByName(name.replace(/^"(.*)"$/, '$1'));
  const [, name, countText] = TRAILING_COUNT.exec(words) ?? [];
  const whole = find(words);
  const counted = name === undefined ? undefined : find(name);
  if (whole && counted) return refuse(`${quote(words)} fits two sequences: put the name in quotes`);
  if (whole) return player.play(whole.id, { starter });
  if (!counted) return refuse(`no sequence is named ${quote(words)}`);
  const passes = check(RepeatSchema, Number(countText));
  return passes.ok ? player.play(counted.id, { passes: passes.value, starter }) : passes;
}
