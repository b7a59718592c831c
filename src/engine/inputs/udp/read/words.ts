import { readWhole } from '../../../../model/commands/fields';
import { matchAt } from '../../../../model/commands/parseCommand';
import { REPEAT_RANGE } from '../../../../model/poses/group';
import { SPEED_RANGE } from '../../../../model/sequences/sequence';
import type { Wiring } from '../../../../model/joints/wiring';
import { isWithin, outside } from '../../../../support/range';
import { ok, refuse, type Result } from '../../../../support/result';
import type { ControlValues } from '../../../drive/holds';
import type { Request } from '../request';
import {
  DECIMAL,
  hasUnclosedQuote,
  NAME,
  QUOTED,
  readTime,
  refuseRest,
  UNCLOSED,
  unquote,
} from './fields';
import { quotedForRequest } from './findNamed';
import type { Names } from './names';
import { readSet } from './set';

const USUAL_WATCH_HZ = 10;
const WATCH_RANGE_HZ = { min: 1, max: 50 };

const pattern = (source: string): RegExp => new RegExp(`^${source}$`, 'i');
const FIRST_WORD = /^([a-z]+)(?:\s+|$)/i;
const ONLY_QUOTED = pattern(QUOTED);
const ONLY_DECIMAL = pattern(DECIMAL);
const WITH_COUNT = pattern(String.raw`(.*\S)\s+(${DECIMAL})`);
const WITH_TIME = pattern(String.raw`(.*\S)\s+T\s*(${DECIMAL})`);
const SPEED = pattern(String.raw`(${DECIMAL})x?(?:\s+(.*))?`);
const PUSH = new RegExp(String.raw`(${NAME})(?:\s*=\s*|\s+)((?:${DECIMAL}(?:\s+|$))+)`, 'iy');

type Find<Item> = (typed: string) => Result<Item>;
type Reader = (words: string, names: Names, wiring: Wiring) => Result<Request>;

/** Where a name is all that is left of the line, it needs no quotes, and may hold some. */
function readName<Item>(words: string, find: Find<Item>): Result<{ item: Item; name: string }> {
  if (words === '') return refuse('the name is missing');
  const name = ONLY_QUOTED.test(words) && !find(words).ok ? unquote(words) : words;
  const found = find(name);
  if (found.ok) return ok({ item: found.value, name });
  return hasUnclosedQuote(words) ? UNCLOSED : found;
}

/** A name and perhaps a number. Quotes round the name settle whether that is part of it. */
function readNameAndNumber<Item>(
  words: string,
  find: Find<Item>,
  split: RegExp,
  readNumber: (text: string) => Result<number>,
): Result<{ item: Item; number?: number }> {
  const [, name, text] = split.exec(words) ?? [];
  const whole = readName(words, find);
  if (!name || !text) return whole;
  const part = readName(name, find);
  if (!part.ok) return whole.ok ? whole : part;
  if (whole.ok) return refuse(`${quotedForRequest(words)} fits two names: put the name in quotes`);
  const number = readNumber(text);
  return number.ok ? ok({ item: part.value.item, number: number.value }) : number;
}

/** Gives a control its value, or a pad its two. */
export function readPush(name: string, numbers: number[], names: Names): Result<ControlValues> {
  const control = names.control(name);
  if (!control.ok) return control;
  const { ids } = control.value;
  return numbers.length === ids.length
    ? ok(Object.fromEntries(ids.map((id, index) => [id, numbers[index]])))
    : refuse(`${control.value.name} takes ${ids.length > 1 ? 'two values, X and Y' : 'one value'}`);
}

const READERS: Record<string, Reader> = {
  SET: readSet,

  PLAY(words, names) {
    if (words === '') return refuse('PLAY needs the name of a sequence');
    const read = readNameAndNumber(words, names.sequence, WITH_COUNT, (text) =>
      readWhole('repeat count', text, REPEAT_RANGE),
    );
    return read.ok
      ? ok({ kind: 'play', sequence: read.value.item, passes: read.value.number })
      : read;
  },

  POSE(words, names) {
    const read = readNameAndNumber(words, names.pose, WITH_TIME, readTime);
    return read.ok ? ok({ kind: 'pose', pose: read.value.item, timeMs: read.value.number }) : read;
  },

  SHOW(words, names) {
    const show = readName(words, names.show);
    return show.ok ? ok({ kind: 'show', show: show.value.item }) : show;
  },

  HOME: (words) => (words === '' ? ok({ kind: 'home' }) : refuseRest(words, 'HOME')),

  RELAX(words, names) {
    const joint = words === '' ? ok(null) : readName(words, names.joint);
    return joint.ok
      ? ok({ kind: 'relax-joint', channel: joint.value?.item.joint.channel ?? null })
      : joint;
  },

  DRIVE(words, names) {
    const values: ControlValues = {};
    let index = 0;
    for (let match; (match = matchAt(PUSH, words, index)); index = PUSH.lastIndex) {
      const push = readPush(unquote(match[1]!), match[2]!.trim().split(/\s+/).map(Number), names);
      if (!push.ok) return push;
      const repeated = Object.keys(push.value).find((id) => id in values);
      if (repeated) return refuse(`${repeated} is named twice`);
      Object.assign(values, push.value);
    }
    if (words === '') return refuse('DRIVE needs a control and a value, like DRIVE left-y 0.5');
    return index < words.length
      ? refuseRest(words.slice(index), 'DRIVE left-y 0.5')
      : ok({ kind: 'drive', values });
  },

  SPEED(words, names) {
    const [, text, name] = SPEED.exec(words) ?? [];
    const speed = Number(text);
    if (!text) return refuse('SPEED needs a number, like SPEED 0.5');
    if (!isWithin(speed, SPEED_RANGE)) return refuse(outside('speed', speed, SPEED_RANGE));
    const sequence = name ? readName(name, names.sequence) : ok(null);
    return sequence.ok
      ? ok({ kind: 'speed', speed, sequence: sequence.value?.item ?? null })
      : sequence;
  },

  END(words, names) {
    const run = words === '' ? ok(null) : readName(words, names.sequenceOrShow);
    return run.ok ? ok({ kind: 'end', name: run.value?.name ?? null }) : run;
  },

  LIST: (words) =>
    /^\d*$/.test(words)
      ? ok({ kind: 'list', page: words === '' ? null : Number(words) })
      : refuseRest(words, 'LIST 2'),

  WATCH(words) {
    if (words !== '' && !ONLY_DECIMAL.test(words)) return refuseRest(words, 'WATCH 10');
    const hz = Number(words || USUAL_WATCH_HZ);
    return hz === 0 || isWithin(hz, WATCH_RANGE_HZ)
      ? ok({ kind: 'watch', hz })
      : refuse(outside('rate', hz, WATCH_RANGE_HZ));
  },
};

const BY_LOWER_CASE = new Map(
  Object.entries(READERS).map(([word, read]) => [word.toLowerCase(), read]),
);

/** As written in the manual, and whatever follows. */
export const startsWithRequestWord = (line: string): boolean =>
  Object.keys(READERS).includes(FIRST_WORD.exec(line)?.[1] ?? '');

/** Reads a trimmed line in the robot's own words. Null if it does not start like one. */
export function readWords(line: string, names: Names, wiring: Wiring): Result<Request> | null {
  const first = line[0] !== '#' && FIRST_WORD.exec(line);
  const read = first && BY_LOWER_CASE.get(first[1]!.toLowerCase());
  return read ? read(line.slice(first[0].length), names, wiring) : null;
}
