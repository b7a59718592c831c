import { atom, type Atom } from 'jotai/vanilla';
import * as v from 'valibot';
import { check } from '../../../support/check';
import { DONE, type Result } from '../../../support/result';
import type { Atoms } from '../../context';
import type { Kind } from './kinds';
import { createRecords } from './records';
import type { Saver } from './saver';

/** Stored settings, under the command line's overrides for this run. */
export interface Preference<Value, InForce = Value> {
  atom: Atom<InForce>;
  get(): InForce;
  /** Without the overrides. */
  getStored(): Value;
  /** The user's own choice, so it also ends any override of those fields. */
  update(patch: Partial<Value>): Result;
  /** Leaves the overrides in force. */
  updateStored(patch: Partial<Value>): Result;
  /** For this run only, like a flag. */
  override(patch: Partial<Value>): void;
}

/** Each of `kinds` is a single document with some of the fields, all of which have defaults. */
export function createPreference<Value extends object, InForce extends Value = Value>(
  saver: Saver,
  atoms: Atoms,
  kinds: Kind<Partial<Value>>[],
  overrides: Partial<Value> = {},
  complete = (value: Value) => value as InForce,
): Preference<Value, InForce> {
  const parts = kinds.map((kind) => ({ ...kind, ...createRecords(saver, atoms, kind) }));
  function valueOf({ path, schema, whenUnreadable, all }: (typeof parts)[number]): Partial<Value> {
    const isUnreadable = atoms.get(saver.unreadableAtom).some(({ key }) => key.startsWith(path));
    return all()[0] ?? v.parse(schema, { ...(isUnreadable && whenUnreadable) });
  }
  const getStored = (): Value => Object.assign({}, ...parts.map(valueOf));
  let inForce = Object.entries(overrides).filter(([, value]) => value !== undefined);
  const withOverrides = (): InForce => complete({ ...getStored(), ...Object.fromEntries(inForce) });
  let current = withOverrides();
  const valueAtom = atom(current);
  const publish = (): void => atoms.set(valueAtom, (current = withOverrides()));
  for (const part of parts) atoms.sub(part.atom, publish);

  function change(patch: Partial<Value>, ended: object): Result {
    const puts: (() => void)[] = [];
    for (const part of parts) {
      const stored = valueOf(part);
      if (!Object.keys(patch).some((field) => field in stored)) continue;
      const checked = check(part.schema, { ...stored, ...patch });
      if (!checked.ok) return checked;
      puts.push(() => part.put(checked.value));
    }
    inForce = inForce.filter(([field]) => !(field in ended));
    for (const put of puts) put();
    return DONE;
  }

  return {
    atom: valueAtom,
    get: () => current,
    getStored,
    update: (patch) => change(patch, patch),
    updateStored: (patch) => change(patch, {}),
    override(patch) {
      inForce.push(...Object.entries(patch));
      publish();
    },
  };
}
