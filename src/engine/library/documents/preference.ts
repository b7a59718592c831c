import { atom, type Atom, type Getter } from 'jotai/vanilla';
import * as v from 'valibot';
import { check } from '../../../support/check';
import { DONE, type Result } from '../../../support/result';
import { keyOf } from './kinds';
import type { Keeping, Records } from './records';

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
  /** For this run only, like a flag. A robot's fields are overridden only on the one that is open. */
  override(patch: Partial<Value>): void;
}

/** A single document with some of the fields, all of which have defaults. */
type Document<Value> = Records<Partial<Value>>;

type Override = { owner: string; field: string; value: unknown };

export function createPreference<Value extends object, InForce extends Value = Value>(
  { saver, atoms, openIdAtom }: Keeping,
  documents: Document<Value>[],
  complete = (value: Value) => value as InForce,
): Preference<Value, InForce> {
  const overridesAtom = atom<Override[]>([]);
  const ownerOf = ({ kind }: Document<Value>, get: Getter = atoms.get): string =>
    kind.owner ?? get(openIdAtom);

  function valueOf(document: Document<Value>, get: Getter = atoms.get): Partial<Value> {
    const { kind } = document;
    const ownKey = keyOf(ownerOf(document, get), kind);
    const isUnreadable = get(saver.unreadableAtom).some(({ key }) => key === ownKey);
    return (
      get(document.atom)[0] ?? v.parse(kind.schema, { ...(isUnreadable && kind.whenUnreadable) })
    );
  }
  const storedBy = (get: Getter): Value =>
    Object.assign({}, ...documents.map((document) => valueOf(document, get)));
  const isInForce = ({ owner }: Override, get?: Getter): boolean =>
    documents.some((document) => ownerOf(document, get) === owner);

  // A plain copy, since it is read for every move. It is new before any listener is called.
  let current: InForce;
  const valueAtom = atom((get) => {
    const inForce = get(overridesAtom).filter((one) => isInForce(one, get));
    const overridden = Object.fromEntries(inForce.map(({ field, value }) => [field, value]));
    return (current = complete({ ...storedBy(get), ...overridden }));
  });
  atoms.sub(valueAtom, () => {});

  function updateStored(patch: Partial<Value>): Result {
    const puts: (() => void)[] = [];
    for (const document of documents) {
      const stored = valueOf(document);
      if (!Object.keys(patch).some((field) => field in stored)) continue;
      const checked = check(document.kind.schema, { ...stored, ...patch });
      if (!checked.ok) return checked;
      puts.push(() => document.put(checked.value));
    }
    for (const put of puts) put();
    return DONE;
  }

  return {
    atom: valueAtom,
    get: () => current,
    getStored: () => storedBy(atoms.get),
    updateStored,
    update(patch) {
      const updated = updateStored(patch);
      const overrides = atoms.get(overridesAtom);
      const kept = overrides.filter((one) => !(one.field in patch && isInForce(one)));
      if (updated.ok && kept.length < overrides.length) atoms.set(overridesAtom, kept);
      return updated;
    },
    override(patch) {
      const added = documents.flatMap((document) =>
        Object.entries(patch)
          .filter(([field, value]) => value !== undefined && field in valueOf(document))
          .map(([field, value]) => ({ owner: ownerOf(document), field, value })),
      );
      atoms.set(overridesAtom, (others) => [...others, ...added]);
    },
  };
}
