import { SWING } from '../../model/drive/mix';
import { KEYBOARD, otherAxisOf } from '../../model/drive/sources';
import { clamp } from '../../support/range';
import { DONE, refuse, type Result } from '../../support/result';
import type { Motion } from '../motion/createMotion';
import type { Input } from '../motion/inputs';
import type { Drive } from './createDrive';

/** A worn stick comes to rest this far from its centre. */
const SLACK = 0.12;
const MAX_DEVICES = 16;
const MAX_SOURCES_EACH = 256;

const withoutSlack = (value: number): number =>
  Math.abs(value) <= SLACK ? 0 : clamp((value - Math.sign(value) * SLACK) / (1 - SLACK), SWING);

/** The gamepads and the keyboard at one screen. */
export function createControllers(
  { drive: { sources }, motion }: { drive: Drive; motion: Motion },
  parent: Input,
) {
  /** A source is in `values` once it has been seen at rest. */
  const devices = new Map<string, { input: Input; values: Map<string, number> }>();

  function drop(name: string): void {
    const device = devices.get(name);
    devices.delete(name);
    if (device) motion.release((input) => input === device.input);
  }

  return {
    /** With no name, all of them. */
    drop: (name: string | null): void =>
      (name === null ? [...devices.keys()] : [name]).forEach(drop),

    hear(name: string, heard: Record<string, number>): Result {
      if (!devices.has(name) && devices.size < MAX_DEVICES)
        devices.set(name, { input: { parent }, values: new Map() });
      const { input, values } = devices.get(name) ?? {};
      if (!input || !values || values.size > MAX_SOURCES_EACH)
        return refuse('there are too many gamepads, sticks or buttons');

      const changed: Record<string, number> = {};
      for (const source in heard) {
        const value = withoutSlack(heard[source]!);
        if (values.has(source) || name === KEYBOARD || sources.isStop(source)) {
          if (value !== (values.get(source) ?? 0)) changed[source] = value;
          values.set(source, value);
        } else if (value === 0 && withoutSlack(heard[otherAxisOf(source)] ?? 0) === 0) {
          values.set(source, 0);
        }
      }
      return Object.keys(changed).length > 0 ? sources.hearSprung(changed, input) : DONE;
    },
  };
}
