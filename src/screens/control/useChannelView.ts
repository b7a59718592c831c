import { atom, useAtomValue, type Atom } from 'jotai';
import type { ChannelView } from '../../core/control/channelStates';
import type { Core } from '../../core/createCore';
import { useCore } from '../useCore';
import { onSpareFrame } from './onSpareFrame';
import { createRowPacer } from './rowPacer';

export const rowPacer = createRowPacer(onSpareFrame);

const pacedAtoms = new WeakMap<Atom<ChannelView>, Atom<ChannelView>>();

function pacedAtomOf({ control, store }: Core, channel: number): Atom<ChannelView> {
  const source = control.channelAtom(channel);
  const known = pacedAtoms.get(source);
  if (known) return known;
  const paced = atom(store.get(source));
  paced.onMount = (set) => {
    const show = (): void => set(store.get(source));
    show();
    return store.sub(source, () => rowPacer.request(channel, show));
  };
  pacedAtoms.set(source, paced);
  return paced;
}

export const useChannelView = (channel: number): ChannelView =>
  useAtomValue(pacedAtomOf(useCore(), channel));
