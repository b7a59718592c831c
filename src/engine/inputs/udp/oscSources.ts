import { DONE, refuse, type Result } from '../../../support/result';
import type { Context } from '../../context';
import type { Drive } from '../../drive/createDrive';
import { LEAST_SILENCE_MS } from '../../timing/silence';
import { quotedForRequest } from './read/findNamed';
import type { Sender } from './senders';

/** Of a swing from -1 to 1. Further than a sensor trembles, or a pad's other axis strays. */
const CLEAR_MOVE = 0.5;
const MOST_REMEMBERED = 1024;

/** Lets any OSC address work the control that it is bound to. Each of its values is a source. */
export function createOscSources(
  { clock, atoms }: Context,
  { sources }: Drive,
): (address: string, values: readonly number[], sender: Sender) => Result {
  const lastHeard = new Map<string, { restingValue: number; atMs: number }>();

  /** Some programs send all their values all the time, and a pad sends both of its own. */
  function isBystander(name: string, value: number, isAlone: boolean): boolean {
    const isAwaited = atoms.get(sources.bindingAtom) !== null;
    const last = lastHeard.get(name);
    const isStreaming = !!last && clock.nowMs() - last.atMs < LEAST_SILENCE_MS;
    const restingValue = isAwaited && isStreaming ? last.restingValue : value;
    if (lastHeard.size >= MOST_REMEMBERED) lastHeard.clear();
    lastHeard.set(name, { restingValue, atMs: clock.nowMs() });
    return isAwaited && (isStreaming || !isAlone) && Math.abs(value - restingValue) < CLEAR_MOVE;
  }

  return (address, values, sender) => {
    const isAlone = values.length === 1;
    const outcomes = values.flatMap((value, index) => {
      const name = isAlone ? address : `${address} ${index + 1}`;
      if (isBystander(name, value, isAlone)) return DONE;
      return sources.hear(name, value, sender.driveHand()) ?? [];
    });
    if (outcomes.length === 0) return refuse(`${quotedForRequest(address)} is bound to no control`);
    return outcomes.find(({ ok }) => !ok) ?? DONE;
  };
}
