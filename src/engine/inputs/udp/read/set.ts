import { nearestStepUs } from '../../../../model/boards/board';
import { findRepeat } from '../../../../model/commands/fields';
import { matchAt } from '../../../../model/commands/parseCommand';
import { SWING, type Mix } from '../../../../model/drive/mix';
import type { ShownUnit } from '../../../../model/joints/scale';
import type { WiredJoint, Wiring } from '../../../../model/joints/wiring';
import { isWithin, outside } from '../../../../support/range';
import { ok, refuse, type Refusal, type Result } from '../../../../support/result';
import type { Request, SetRequest } from '../request';
import { DECIMAL, NAME, readTime, refuseRest, unquote } from './fields';
import type { Names } from './names';

const EXAMPLE = 'SET Elbow=45 "Left eye"=-10 T300';
const SETTING = new RegExp(
  String.raw`(${NAME})\s*=\s*(${DECIMAL})(?:\s*(%|°|deg|us|µs|steps))?(?:\s+|$)`,
  'iy',
);
const TIME = new RegExp(String.raw`^T\s*(${DECIMAL})$`, 'i');
const PERCENT_SWING = { min: -100, max: 100 };

const UNITS: Record<string, { unit: ShownUnit; symbol: string }> = {
  '%': { unit: 'percent', symbol: '%' },
  '°': { unit: 'degrees', symbol: '°' },
  deg: { unit: 'degrees', symbol: '°' },
  steps: { unit: 'board', symbol: 'steps' },
};
const MICROSECONDS = { unit: 'board', symbol: 'µs' } as const;

const nameOf = ({ joint }: WiredJoint): string => joint.name || `channel ${joint.channel}`;

function addJoint(
  { targets }: SetRequest,
  wired: WiredJoint,
  value: number,
  suffix: string | undefined,
  wiring: Wiring,
): Refusal | null {
  const named = suffix === undefined ? null : (UNITS[suffix.toLowerCase()] ?? MICROSECONDS);
  const scale = wired.scaleIn(named ? named.unit : 'degrees');
  if (named && named.symbol !== scale.symbol)
    return refuse(`${nameOf(wired)} takes ${scale.name}, not ${suffix}`);
  const pulseUs = nearestStepUs(scale.read(value), wiring.profile.unit.range);
  if (!isWithin(pulseUs, wired.rangeUs))
    return refuse(`${nameOf(wired)} ${outside(scale.noun, value, scale.range(wired.rangeUs))}`);
  targets.push({ channel: wired.joint.channel, pulseUs });
  return null;
}

function addMix({ mixes }: SetRequest, mix: Mix, value: number, suffix?: string): Refusal | null {
  if (suffix && suffix !== '%') return refuse(`${mix.name} is a mix, which goes from -1 to 1`);
  const range = suffix ? PERCENT_SWING : SWING;
  if (!isWithin(value, range)) return refuse(outside(mix.name, value, range));
  if (mixes.some((one) => one.mix.id === mix.id)) return refuse(`${mix.name} is named twice`);
  mixes.push({ mix, value: value / range.max });
  return null;
}

function findOverlap({ targets, mixes }: SetRequest, { channels }: Wiring): Refusal | null {
  for (const { mix } of mixes) {
    const shared = targets
      .map(({ channel }) => channels.get(channel)!)
      .find(({ joint }) => joint.id in mix.low);
    if (shared) return refuse(`${nameOf(shared)} is also moved by the mix ${mix.name}`);
  }
  return null;
}

/** What follows `SET`. One fault refuses all of it. */
export function readSet(words: string, names: Names, wiring: Wiring): Result<Request> {
  const request: SetRequest = { kind: 'set', targets: [], mixes: [], timeMs: null };
  let index = 0;
  for (let match; (match = matchAt(SETTING, words, index)); index = SETTING.lastIndex) {
    const found = names.jointOrMix(unquote(match[1]!));
    if (!found.ok) return found;
    const fault =
      'joint' in found.value
        ? addJoint(request, found.value, Number(match[2]), match[3], wiring)
        : addMix(request, found.value, Number(match[2]), match[3]);
    if (fault) return fault;
  }
  if (index < words.length) {
    const text = TIME.exec(words.slice(index))?.[1];
    const time = text ? readTime(text) : refuseRest(words.slice(index), EXAMPLE);
    if (!time.ok) return time;
    request.timeMs = time.value;
  }
  if (index === 0) return refuse(`SET needs a joint and a value, like ${EXAMPLE}`);
  return findRepeat(request.targets) ?? findOverlap(request, wiring) ?? ok(request);
}
