import { use, useState } from 'react';
import type { ValueOf } from '../../../client/types';
import type { AxisId } from '../../../model/drive/controls';
import { valueAfterKey } from '../../../ui';
import { ClientContext } from '../../useApi';
import { reportOnce } from '../reportOnce';

export const PERCENT = { min: -100, max: 100, step: 5 };

export interface AxisKeys {
  /** Says whether it is a key that moves an axis. */
  press(key: string): boolean;
  /** Does nothing unless a key has the axis, so a finger keeps its hold. */
  lift(): void;
}

/** Steps an axis as a slider's keys do, and holds it for as long as the key is down. */
export function useAxisKeys(id: AxisId): AxisKeys {
  const { api, read } = use(ClientContext)!;
  const [keys] = useState((): AxisKeys => {
    let isDown = false;
    /** Null when the engine knows best. Inside a dead zone it says 0, and no step would get out. */
    let ownPercent: number | null = null;

    return {
      press(key) {
        const { values } = read('drive.state') as ValueOf<'drive.state'>;
        const next = valueAfterKey(key, ownPercent ?? Math.round(100 * values[id]), PERCENT);
        if (next === null) return false;
        [isDown, ownPercent] = [true, next];
        void api.drive.work({ [id]: next / 100 }).then(reportOnce);
        return true;
      },
      lift() {
        if (!isDown) return;
        isDown = false;
        void api.drive.letGo([id]).then(() => isDown || (ownPercent = null));
      },
    };
  });
  return keys;
}
