import { valueOf } from '../../../support/result';
import type { Command } from '../command';
import { readTarget } from '../fields';
import { addressed } from '../formatCommand';
import type { Grammar } from '../parseCommand';
import { channelIn, countIn, each, namedOnce, programIn, rule, timeIn, type Rule } from './rule';

const servoMovesIn = each(/#nPnTn!/);
const idsIn = each(/#n/);

const channelsIn = (line: string, grammar: Grammar): number[] =>
  idsIn(line).map(([, text]) => channelIn(text, grammar));

function moveIn(line: string, grammar: Grammar): Command {
  const targets = namedOnce(
    servoMovesIn(line).map((fields) => ({
      ...valueOf(readTarget(fields, grammar)),
      ownTimeMs: timeIn(fields[3], grammar),
    })),
  );
  return { kind: 'move', targets, timeMs: Math.min(...targets.map(({ ownTimeMs }) => ownTimeMs)) };
}

/** The `#000P1500T1000!` dialect. */
export const ZHONGLING: Rule[] = [
  // The maker's editor numbers each pose with a G, which the board passes over.
  rule(/(?:#nPnTn!)+|\{(?:Gn)?(?:#nPnTn!)+\}/, ([line], grammar) => moveIn(line, grammar)),
  rule(/\$DST!|#255PDST!/, () => ({ kind: 'stop' })),
  rule(/\$DST:n!/, ([, id], grammar) => ({ kind: 'halt', channels: [channelIn(id, grammar)] })),
  rule(/(?:#nPDST!)+/, ([line], grammar) => ({
    kind: 'halt',
    channels: channelsIn(line, grammar),
  })),
  rule(/(?:#nPULK!)+/, ([line], grammar) => ({
    kind: 'relax',
    channels: channelsIn(line, grammar),
  })),
  rule(/(?:#nPULR!)+/, ([line], grammar) => ({
    kind: 'hold',
    channels: channelsIn(line, grammar),
  })),
  rule(/#nPRAD!/, ([, text], grammar) => {
    const id = channelIn(text, grammar);
    return {
      kind: 'query',
      line: addressed(id, 'RAD'),
      answer: new RegExp(addressed(id, '\\d{4}')),
    };
  }),
  rule(/\$DGS:n!/, ([, pose], grammar) => ({
    kind: 'program',
    line: `$DGS:${programIn(pose, grammar)}!`,
  })),
  rule(/\$DGT:n-n,n!/, ([, first, last, count], grammar) => ({
    kind: 'program',
    line: `$DGT:${programIn(first, grammar)}-${programIn(last, grammar)},${countIn(count)}!`,
  })),
];
