import { atom } from 'jotai/vanilla';
import type { ControlId, Source } from '../../model/drive/controls';
import { SWING } from '../../model/drive/mix';
import { otherAxisOf, sourcesOf } from '../../model/drive/sources';
import { clamp } from '../../support/range';
import { DONE, type Result } from '../../support/result';
import type { Context } from '../context';
import type { Input } from '../motion/inputs';
import type { Controls } from './controls';
import type { ControlValues, Holds } from './holds';

/** Further than the other axis of a stick strays. */
const CLEAR_PUSH = 0.6;

/** The control, and the way of it, that the next source to move is bound to. */
export interface Binding {
  id: ControlId;
  sign: Source['sign'];
}

/** Lets anything with a name and a value work the controls: a stick, a key or an OSC address. */
export function createSources({ atoms, library }: Context, controls: Controls, holds: Holds) {
  const bindingAtom = atom<Binding | null>(null);
  const boundAtom = atom((get) => {
    const entries = Object.values(get(controls.atom)).flatMap((control) =>
      sourcesOf(control).map(({ name, sign }) => [name, { id: control.id, sign }] as const),
    );
    return new Map<string, Binding>(entries);
  });
  /** Each input's sources that are not at rest. Null for one that is still held from being bound. */
  const pushes = new WeakMap<Input, Map<string, number | null>>();

  /** A source works one control, so it leaves any other. */
  function bind(name: string, { id, sign }: Binding): Result {
    atoms.set(bindingAtom, null);
    const ids = new Set([atoms.get(boundAtom).get(name)?.id ?? id, id]);
    const changed = controls.change(
      [...ids].map((one) => {
        const others = sourcesOf(controls.all()[one]).filter((source) => source.name !== name);
        return { id: one, sources: one === id ? [...others, { name, sign }] : others };
      }),
    );
    return changed.ok ? DONE : changed;
  }

  const isStop = (name: string): boolean => atoms.get(boundAtom).get(name)?.id === 'stop';
  /** Stop stays Stop, even while a source is awaited. */
  const awaited = (name: string): Binding | null => (isStop(name) ? null : atoms.get(bindingAtom));

  library.robots.onLeaving(() => atoms.set(bindingAtom, null));

  return {
    bindingAtom,
    isStop,
    bindNext: (binding: Binding | null): void => atoms.set(bindingAtom, binding),

    /** For a source that stays where it is put, from -1 to 1. Null if it is bound to nothing. */
    hear(name: string, value: number, input: Input): Result | null {
      const binding = awaited(name);
      if (binding) return bind(name, binding);
      const bound = atoms.get(boundAtom).get(name);
      return bound ? holds.work({ [bound.id]: bound.sign * value }, input) : null;
    },

    /** For sticks, buttons and keys, which go back to 0. Those on one control add up. */
    hearSprung(changed: Record<string, number>, input: Input): Result {
      const pushed = pushes.get(input) ?? new Map<string, number | null>();
      pushes.set(input, pushed);
      const values: ControlValues = {};
      let outcome = DONE;
      for (const [name, value] of Object.entries(changed)) {
        const binding = awaited(name);
        const id = atoms.get(boundAtom).get(name)?.id;
        // Every control has its usual sources, so one with no job is no fault here.
        if (id && (id === 'stop' || controls.all()[id].job)) values[id] = 0;
        else if (id) holds.letGo(input, [id]);
        if (value === 0) pushed.delete(name);
        else
          pushed.set(
            name,
            binding || [name, otherAxisOf(name)].some((one) => pushed.get(one) === null)
              ? null
              : value,
          );
        if (binding && Math.abs(value) >= CLEAR_PUSH)
          outcome = bind(name, { ...binding, sign: value * binding.sign > 0 ? 1 : -1 });
      }
      for (const [name, value] of pushed) {
        const { id, sign = 0 } = atoms.get(boundAtom).get(name) ?? {};
        if (id && id in values) values[id] = clamp(values[id]! + sign * (value ?? 0), SWING);
      }
      const worked = holds.work(values, input, true);
      return outcome.ok ? worked : outcome;
    },
  };
}
