import { atom, useAtomValue } from 'jotai';
import { useMemo, type ReactElement } from 'react';
import { Banner } from '../../ui';
import { useEngine } from '../useEngine';

/** Live starts off, so a newcomer's first drag would move nothing. */
export function FirstMoveHint(): ReactElement | null {
  const { joints, connection, control } = useEngine();
  const wantedAtom = useMemo(
    () =>
      atom((get) => {
        const { state, device } = get(connection.sessionAtom);
        if (state !== 'connected' || !device?.isVirtual || get(control.liveAtom)) return false;
        const numbers = [...get(joints.wiringAtom).channels.keys()];
        return !numbers.some((channel) => get(control.channelAtom(channel)).positionKnown);
      }),
    [joints, connection, control],
  );
  if (!useAtomValue(wantedAtom)) return null;
  return <Banner message="Switch on Live, then drag a slider." />;
}
