import { valueOf } from '../../../support/result';
import type { Command, MoveTarget } from '../command';
import { readRounded, readTarget } from '../fields';
import type { Grammar } from '../parseCommand';
import {
  ANY_WORD,
  channelIn,
  each,
  namedOnce,
  programIn,
  rule,
  timeIn,
  together,
  type Rule,
} from './rule';

const OFFSET_RANGE_US = { min: -100, max: 100 };
const PLAY_SPEED_PERCENT = { min: -200, max: 200 };

const pairsIn = each(/#nPn(?:Sn)?/);
const timesIn = each(/Tn/);
const offsetsIn = each(/#nPO\+?n/);
const levelsIn = each(/#n([LH])/);
const numbersIn = each(/n/);

const channelsIn = (line: string, grammar: Grammar): number[] =>
  numbersIn(line).map(([text]) => channelIn(text, grammar));

function targetIn(pair: readonly string[], grammar: Grammar): MoveTarget {
  const target = valueOf(readTarget(pair, grammar));
  const speedUsPerS = valueOf(readRounded('speed', pair[3] ?? '0', ANY_WORD));
  return speedUsPerS > 0 ? { ...target, speedUsPerS } : target;
}

/** P0 ends a channel's pulses. Scripts often repeat the T after each servo. */
function moveIn(line: string, grammar: Grammar): Command {
  const pairs = namedOnce(
    pairsIn(line).map((pair) => ({
      pair,
      channel: channelIn(pair[1], grammar),
      isOff: Number(pair[2]) === 0,
    })),
  );
  const [timeMs = null, otherMs] = new Set(timesIn(line).map(([, text]) => timeIn(text, grammar)));
  if (otherMs !== undefined) throw new Error(`a move has one time, not ${timeMs} and ${otherMs}`);
  const channels = pairs.filter(({ isOff }) => isOff).map(({ channel }) => channel);
  const targets = pairs.filter(({ isOff }) => !isOff).map(({ pair }) => targetIn(pair, grammar));
  const commands: Command[] = [];
  if (channels.length > 0) commands.push({ kind: 'relax', channels });
  if (targets.length > 0) commands.push({ kind: 'move', targets, timeMs });
  return together(commands);
}

export const SSC_32: Rule[] = [
  rule(/(?:#nPn(?:Sn)?(?:Tn)?)+/, ([line], grammar) => moveIn(line, grammar)),
  rule(/Q/, ([line]) => ({ kind: 'query', line, answer: 1 })),
  rule(/VER/, ([line]) => ({ kind: 'query', line, answer: /./ })),
  rule(/(?:QPn)+/, ([line], grammar) => {
    const queries = channelsIn(line, grammar).map((channel) => `QP${channel}`);
    return { kind: 'query', line: queries.join(''), answer: queries.length };
  }),
  rule(/(?:STOPn)+/, ([line], grammar) => ({ kind: 'halt', channels: channelsIn(line, grammar) })),
  rule(/(?:#n[LH])+/, ([line], grammar) =>
    together(
      levelsIn(line).map(([, name, level]) => {
        const channel = channelIn(name, grammar);
        return { kind: 'level', channel, isHigh: level === 'H', line: `#${channel}${level}` };
      }),
    ),
  ),
  rule(/(?:#nPO\+?n)+/, ([line], grammar) =>
    together(
      offsetsIn(line).map(([, name, offset]) => ({
        kind: 'offset',
        channel: channelIn(name, grammar),
        offsetUs: valueOf(readRounded('offset', offset, OFFSET_RANGE_US)),
      })),
    ),
  ),
  // Player 1 is left out, since Stop ends only player 0.
  rule(/PL0/, () => ({ kind: 'stop' })),
  rule(/PL0SQn(?:SMn)?(ONCE)?/, ([, number, percent, once = ''], grammar) => {
    const speed = percent ? `SM${valueOf(readRounded('speed', percent, PLAY_SPEED_PERCENT))}` : '';
    return { kind: 'program', line: `PL0SQ${programIn(number, grammar)}${speed}${once}` };
  }),
];
