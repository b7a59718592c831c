import type { Clock } from '../../ports/clock';
import type { Atoms } from '../atoms';
import { createDeferred } from '../timing/throttle';
import type { Connection } from './createConnection';

const RETRY_MS = 1000;

/** Presses Reconnect where there is nobody to do it. */
export function keepReconnecting(connection: Connection, clock: Clock, atoms: Atoms): void {
  const retry = createDeferred(clock, RETRY_MS, () => void connection.connect());
  atoms.sub(connection.sessionAtom, () => {
    if (atoms.get(connection.sessionAtom).state === 'error') retry.request();
    else retry.cancel();
  });
}
