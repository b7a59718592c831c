import { atom, getDefaultStore, type Atom } from 'jotai';
import { use, useState } from 'react';
import type { ValueOf } from '../../../client/types';
import type { AxisId } from '../../../model/drive/controls';
import { SWING } from '../../../model/drive/mix';
import { clamp } from '../../../support/check';
import { useLatest, type FingerListener, type Point } from '../../../ui';
import { ClientContext, useTopic } from '../../useApi';
import { holdAxes, letGoOfAxes, moveAxes } from './fingers';

export interface Grip extends FingerListener {
  ids: readonly AxisId[];
  /** Where the finger has put each axis. Null when the engine knows best. */
  ownAtom: Atom<number[] | null>;
  isHeldAtom: Atom<boolean>;
}

/** Moves axes by as much as a finger moves, wherever it lands. `reachDp` is from 0 to 1. */
export function useGrip(ids: readonly AxisId[], reachDp: number): Grip {
  const { api, read } = use(ClientContext)!;
  const latest = useLatest({ reachDp, controls: useTopic('drive.controls') });
  const [grip] = useState((): Grip => {
    const store = getDefaultStore();
    const ownAtom = atom<number[] | null>(null);
    let start: { at: Point; values: number[] } | null = null;

    return {
      ids,
      ownAtom,
      isHeldAtom: atom((get) => get(ownAtom) !== null),
      onTake(at) {
        const { values: shown } = read('drive.state') as ValueOf<'drive.state'>;
        const values = ids.map((id, index) =>
          latest.current.controls[id].springs ? 0 : (store.get(ownAtom)?.[index] ?? shown[id]),
        );
        start = { at, values };
        holdAxes(ids);
        store.set(ownAtom, values);
      },
      onMove({ x, y }) {
        const { at, values: from } = start!;
        const { reachDp, controls } = latest.current;
        const values = ids.map((id, index) => {
          const movedDp = id.endsWith('x') ? x - at.x : at.y - y;
          return controls[id].job ? clamp(from[index]! + movedDp / reachDp, SWING) : 0;
        });
        if (values.every((value, index) => value === store.get(ownAtom)![index])) return;
        moveAxes(api.drive, Object.fromEntries(ids.map((id, index) => [id, values[index]!])));
        store.set(ownAtom, values);
      },
      onRelease() {
        start = null;
        void letGoOfAxes(api.drive, ids).then(() => start || store.set(ownAtom, null));
      },
    };
  });
  return grip;
}
