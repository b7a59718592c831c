import { valueOf } from '../../../support/result';
import { readRounded, readTarget } from '../fields';
import { countIn, each, namedOnce, programIn, rule, timeIn, type Rule } from './rule';

const pairsIn = each(/#nPn/);

export const TOROBOT: Rule[] = [
  rule(/#READ/, () => ({ kind: 'query', line: '#Read', answer: /^#R\+/ })),
  rule(/#FLIST/, () => ({ kind: 'query', line: '#Flist', answer: /^#(Name|$)/ })),
  rule(/#VERI\+(\d{0,14})/, ([, date]) => ({
    kind: 'query',
    line: `#Veri+${date}`,
    answer: /^#Veri/i,
  })),
];

export const RTROBOT: Rule[] = [
  rule(/~ST/, () => ({ kind: 'stop' })),
  rule(/GnFn/, ([, group, count], grammar) => ({
    kind: 'program',
    line: `G${programIn(group, grammar)}F${countIn(count)}`,
  })),
  rule(/(?:#nPn)+TnDn/, ([line, , , time, pause], grammar) => {
    const targets = pairsIn(line).map((pair) => valueOf(readTarget(pair, grammar)));
    return {
      kind: 'move',
      targets: namedOnce(targets),
      timeMs: timeIn(time, grammar),
      pauseMs: valueOf(readRounded('pause', pause, grammar.timeRangeMs)),
    };
  }),
];
