import type { Easing } from '../../../src/model/sequences/sequence';
import { StepList } from '../../../src/model/sequences/stepList';
import { EASES } from '../../../src/model/timeline/ease';
import { KeyList } from '../../../src/model/timeline/keyList';
import { valueOf, type SimulatedApp } from './simulatedApp';

export type PlainKey = [atMs: number, value: number, easing?: Easing];

export const keysOf = (keys: PlainKey[]) =>
  KeyList.of(
    keys.map(([atMs, value, easing = 'linear']) => ({ atMs, value, ease: EASES[easing] })),
  );

/** A lane that is a number is a joint's, and any other a mix's. */
const tracksOf = (lanes: Record<string, PlainKey[]>) =>
  Object.entries(lanes).map(([lane, keys]) => ({
    lane: /^\d+$/.test(lane) ? Number(lane) : lane,
    keys: keysOf(keys),
  }));

export const keyedSequence = (lanes: Record<string, PlainKey[]>) => ({
  id: 'keyed',
  name: 'Keyed',
  steps: StepList.of([]),
  tracks: tracksOf(lanes),
  createdAt: 0,
});

export function addKeyed(
  { engine, addSequence }: Pick<SimulatedApp, 'engine' | 'addSequence'>,
  lanes: Record<string, PlainKey[]>,
  steps: Parameters<typeof addSequence>[1] = [],
) {
  const id = addSequence('Keyed', steps);
  const sequence = engine.library.sequences.find(id)!;
  valueOf(engine.sequences.edit(sequence, sequence.steps, tracksOf(lanes)));
  return id;
}
