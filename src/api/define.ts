import type { Atom } from 'jotai/vanilla';
import * as v from 'valibot';
import type { Atoms } from '../engine/context';
import type { Cancel } from '../support/cancel';
import type { Result } from '../support/result';

type Outcome = Result<unknown> | void;

/** Something that a client can ask for. Its arguments and its answer are plain data. */
export interface Command<Args extends unknown[] = unknown[], Answer = unknown> {
  args: v.GenericSchema<unknown, Args>;
  run(...args: Args): Answer;
}

/** State that is read only when a client is about to be told, so a change costs next to nothing. */
export interface Source<Value = unknown> {
  /** Plain data, which is never changed afterwards. */
  read(): Value;
  /** What may change it: atoms, or functions that take a listener. */
  on: (Atom<unknown> | ((onChange: () => void) => Cancel))[];
  /** The least gap between two reads, where a frame is too short. */
  everyMs?: number;
  /** While true it changes with time alone, and is read again and again. */
  isMoving?(): boolean;
}

/** A named piece of state. One with an argument, such as a window on a list, has its schema. */
export interface Topic<Value = unknown, Argument = never> {
  argument: v.GenericSchema<unknown, Argument> | null;
  open(argument: Argument, atoms: Atoms): Source<Value>;
}

export const command = <
  const Schemas extends v.GenericSchema[],
  Answer extends Outcome | Promise<Outcome>,
>(
  schemas: Schemas,
  run: (...args: v.InferOutput<v.StrictTupleSchema<Schemas, undefined>>) => Answer,
): Command<Parameters<typeof run>, Answer> => ({ args: v.strictTuple(schemas), run });

const sourceOf = <Value>(state: Atom<Value> | Source<Value>, atoms: Atoms): Source<Value> =>
  'on' in state ? state : { read: () => atoms.get(state), on: [state] };

/** Every client gets its value on joining, so it must be small and cheap to read. */
export const topic = <Value>(state: Atom<Value> | Source<Value>): Topic<Value> => ({
  argument: null,
  open: (_, atoms) => sourceOf(state, atoms),
});

export const topicFor = <Argument, Value>(
  argument: v.GenericSchema<unknown, Argument>,
  open: (argument: Argument) => Atom<Value> | Source<Value>,
): Topic<Value, Argument> => ({ argument, open: (given, atoms) => sourceOf(open(given), atoms) });

/** Of a robot, or of something that it holds. */
export const Id = v.string();

/** Any of these fields, and no other. The document's own schema checks the values. */
export const patchOf = <Entries extends v.ObjectEntries, const Key extends keyof Entries & string>(
  _document: { entries: Entries },
  keys: Key[],
) =>
  v.record(v.picklist(keys), v.unknown()) as v.GenericSchema<
    unknown,
    { [One in Key]?: v.InferOutput<Entries[One]> }
  >;
