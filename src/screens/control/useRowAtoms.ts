import { atom, type Atom } from 'jotai';
import type { ChannelView } from '../../engine/inputs/control/rowPublisher';
import { useEngine } from '../useEngine';

interface RowAtoms {
  pulseAtom: Atom<number>;
  knownAtom: Atom<boolean>;
  enabledAtom: Atom<boolean>;
}

const atomsByView = new WeakMap<Atom<ChannelView>, RowAtoms>();

/** An atom for each field, so that a change of pulse renders no switch. */
export function useRowAtoms(channel: number): RowAtoms {
  const viewAtom = useEngine().control.channelAtom(channel);
  const atoms = atomsByView.get(viewAtom) ?? {
    pulseAtom: atom((get) => get(viewAtom).pulseUs),
    knownAtom: atom((get) => get(viewAtom).positionKnown),
    enabledAtom: atom((get) => get(viewAtom).enabled),
  };
  atomsByView.set(viewAtom, atoms);
  return atoms;
}
