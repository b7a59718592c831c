import { atom, type Atom } from 'jotai/vanilla';
import * as v from 'valibot';
import { check } from '../../../support/check';
import { DONE, type Result } from '../../../support/result';
import type { Atoms } from '../../atoms';
import type { Saver } from './saver';

/** One stored document of settings, under the command line's overrides for this run. */
export interface Preference<Value> {
  atom: Atom<Value>;
  get(): Value;
  /** Without the overrides. */
  getStored(): Value;
  /** The user's own choice, so it also ends any override of those fields. */
  update(patch: Partial<Value>): Result;
  /** Leaves the overrides in force. */
  updateStored(patch: Partial<Value>): Result;
  load(document: unknown): Result;
}

export function createPreference<Value extends object>(
  { saver, atoms }: { saver: Saver; atoms: Atoms },
  id: string,
  schema: v.GenericSchema<unknown, Value>,
  givenOverrides: Partial<Value> = {},
): Preference<Value> {
  const overrides = new Map(
    Object.entries(givenOverrides).filter(([, value]) => value !== undefined),
  );
  let stored = v.parse(schema, {});
  const withOverrides = (): Value => ({ ...stored, ...Object.fromEntries(overrides) });
  let current = withOverrides();
  const valueAtom = atom(current);

  function adopt(document: unknown, endedOverrides: string[] = []): Result {
    const checked = check(schema, document);
    if (!checked.ok) return checked;
    for (const field of endedOverrides) overrides.delete(field);
    stored = checked.value;
    current = withOverrides();
    atoms.set(valueAtom, current);
    return DONE;
  }

  function change(patch: Partial<Value>, endedOverrides: string[]): Result {
    const checked = check(schema, { ...stored, ...patch });
    if (!checked.ok) return checked;
    const { value } = checked;
    saver.save([{ collection: 'preferences', id, value }], () => adopt(value, endedOverrides));
    return DONE;
  }

  return {
    atom: valueAtom,
    get: () => current,
    getStored: () => stored,
    update: (patch) => change(patch, Object.keys(patch)),
    updateStored: (patch) => change(patch, []),
    load: adopt,
  };
}
