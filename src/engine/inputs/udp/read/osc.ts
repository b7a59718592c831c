import { nearestStepUs } from '../../../../model/boards/board';
import type { WiredJoint, Wiring } from '../../../../model/joints/wiring';
import type { Target } from '../../../../model/poses/pose';
import { isWithin, outside } from '../../../../support/range';
import { ok, refuse, type Refusal, type Result } from '../../../../support/result';
import type { Heard, Request } from '../request';
import type { Names } from './names';
import { readOscPacket, type OscMessage } from './oscPacket';
import { readPush } from './words';

const FADER = { min: 0, max: 1 };
const ONE_NUMBER = refuse('it takes one number, from 0 to 1');

const toSwing = (share: number): number => 2 * share - 1;

function describe({ address, values }: OscMessage): string {
  let text = address;
  // A float's last digits are noise.
  for (const one of values)
    text += ` ${typeof one === 'number' ? Math.round(one * 1e4) / 1e4 : one}`;
  return text;
}

function findStray(value: number | string): Refusal | null {
  if (typeof value !== 'number') return refuse('it takes numbers, from 0 to 1');
  return isWithin(value, FADER) ? null : refuse(outside('value', value, FADER));
}

/** A wheel stands still in the middle, wherever its neutral is. */
function pulseAt(wired: WiredJoint, share: number): number {
  const { joint, rangeUs } = wired;
  const along = joint.reversed ? 1 - share : share;
  if (!wired.isWheel) return rangeUs.min + along * (rangeUs.max - rangeUs.min);
  const endUs = along < 0.5 ? rangeUs.min : rangeUs.max;
  return joint.homeUs + Math.abs(toSwing(along)) * (endUs - joint.homeUs);
}

function readStart(verb: string, name: string, names: Names): Result<Request> {
  if (verb === 'pose') {
    const pose = names.pose(name);
    return pose.ok ? ok({ kind: 'pose', pose: pose.value }) : pose;
  }
  if (verb === 'show') {
    const show = names.show(name);
    return show.ok ? ok({ kind: 'show', show: show.value }) : show;
  }
  const sequence = names.sequence(name);
  return sequence.ok ? ok({ kind: 'play', sequence: sequence.value }) : sequence;
}

function readFaders(
  verb: string,
  name: string,
  message: OscMessage,
  names: Names,
): Result<Request> {
  const stray = message.values.map(findStray).find(Boolean);
  if (stray) return stray;
  const swings = (message.values as number[]).map(toSwing);
  if (verb === 'mix' && name) {
    const mix = swings.length === 1 ? names.mix(name) : ONE_NUMBER;
    if (!mix.ok) return mix;
    const mixes = [{ mix: mix.value, value: swings[0]! }];
    return ok({ kind: 'set', targets: [], mixes, timeMs: null });
  }
  // A cue with no value presses a button.
  const values = swings.length > 0 ? swings : [1];
  if (verb !== 'control' || !name) return ok({ kind: 'source', address: message.address, values });
  const push = readPush(name, values, names);
  return push.ok ? ok({ kind: 'drive', values: push.value }) : push;
}

/** All but a joint. Null for a button's release. */
function readOther(
  verb: string,
  name: string,
  message: OscMessage,
  names: Names | null,
): Result<Request> | null {
  const { values } = message;
  if (verb === 'stop' && !name) return values[0] === 0 ? null : ok({ kind: 'stop' });
  if (!names) return refuse('it is not a Stop');
  const started = name || values[0];
  if ((verb === 'pose' || verb === 'play' || verb === 'show') && typeof started === 'string')
    return values.includes(0) ? null : readStart(verb, started, names);
  return readFaders(verb, name, message, names);
}

/**
 * Joints that follow one another in a bundle become one move. With no `names`, for a sender that may
 * not command, only a Stop is read.
 */
export function readOsc(bytes: Uint8Array, names: Names | null, wiring: Wiring): Heard[] {
  const messages = readOscPacket(bytes);
  if (!messages.ok) return [{ text: 'OSC', request: messages }];
  const heard: Heard[] = [];
  let move: { heard: Heard; targets: Target[]; isNamed: boolean[] } | null = null;

  function addJoint(message: OscMessage, wired: WiredJoint): void {
    const { channel } = wired.joint;
    if (!move || move.isNamed[channel]) {
      const targets: Target[] = [];
      const request = ok<Request>({ kind: 'set', targets, mixes: [], timeMs: null });
      move = { heard: { text: describe(message), request }, targets, isNamed: [] };
      heard.push(move.heard);
    } else if (move.targets.length === 1) move.heard.text += ' …';
    const wantedUs = pulseAt(wired, message.values[0] as number);
    move.isNamed[channel] = true;
    move.targets.push({ channel, pulseUs: nearestStepUs(wantedUs, wiring.profile.unit.range) });
  }

  /** Null for a joint that has joined the move, and for a button's release. */
  function read(message: OscMessage): Result<Request> | null {
    const { address, values } = message;
    // `/joint/Elbow` has the verb "joint" and the name "Elbow".
    const slash = address.indexOf('/', 1);
    const verb = address.slice(1, slash < 0 ? undefined : slash).toLowerCase();
    const name = slash < 0 ? '' : address.slice(slash + 1);
    if (verb !== 'joint' || !name || !names) return readOther(verb, name, message, names);
    const wired = values.length === 1 ? (findStray(values[0]!) ?? names.joint(name)) : ONE_NUMBER;
    if (!wired.ok) return wired;
    addJoint(message, wired.value);
    return null;
  }

  for (const message of messages.value) {
    const request = read(message);
    if (request) heard.push({ text: describe(message), request });
    if (request?.ok) move = null;
  }
  return heard;
}
