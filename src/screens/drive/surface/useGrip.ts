import { use, useState } from 'react';
import type { ValueOf } from '../../../client/types';
import type { AxisId } from '../../../model/drive/controls';
import { SWING } from '../../../model/drive/mix';
import { createChanging, type Changing } from '../../../support/changing';
import { clamp } from '../../../support/range';
import { useLatest, type FingerListener, type Point } from '../../../ui';
import { ClientContext, useTopic } from '../../useApi';
import { holdAxes, letGoOfAxes, moveAxes } from './fingers';

export interface Grip extends FingerListener {
  ids: readonly AxisId[];
  /** Where the finger has put each axis. Null when the engine knows best. */
  own: Changing<number[] | null>;
}

/** Moves axes by as much as a finger moves, wherever it lands. `reachDp` is from 0 to 1. */
export function useGrip(ids: readonly AxisId[], reachDp: number): Grip {
  const { api, read } = use(ClientContext)!;
  const latest = useLatest({ reachDp, controls: useTopic('drive.controls') });
  const [grip] = useState((): Grip => {
    const own = createChanging<number[] | null>(null);
    let start: { at: Point; values: number[] } | null = null;

    return {
      ids,
      own,
      onTake(at) {
        const { values: shown } = read('drive.state') as ValueOf<'drive.state'>;
        const values = ids.map((id, index) =>
          latest.current.controls[id].springs ? 0 : (own.read()?.[index] ?? shown[id]),
        );
        start = { at, values };
        holdAxes(ids);
        own.set(values);
      },
      onMove({ x, y }) {
        const { at, values: from } = start!;
        const { reachDp, controls } = latest.current;
        const values = ids.map((id, index) => {
          const movedDp = id.endsWith('x') ? x - at.x : at.y - y;
          return controls[id].job ? clamp(from[index]! + movedDp / reachDp, SWING) : 0;
        });
        if (values.every((value, index) => value === own.read()![index])) return;
        moveAxes(api.drive, Object.fromEntries(ids.map((id, index) => [id, values[index]!])));
        own.set(values);
      },
      onRelease() {
        start = null;
        void letGoOfAxes(api.drive, ids).then(() => start || own.set(null));
      },
    };
  });
  return grip;
}
