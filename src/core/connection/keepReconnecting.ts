import type { Clock } from '../../ports/clock';
import type { Store } from '../support/store';
import { createDeferred } from '../support/throttle';
import type { Connection } from './createConnection';

const RETRY_MS = 1000;

/** Presses Reconnect where there is nobody to do it. */
export function keepReconnecting(connection: Connection, clock: Clock, store: Store): void {
  const retry = createDeferred(clock, RETRY_MS, () => void connection.connect());
  store.sub(connection.sessionAtom, () => {
    if (store.get(connection.sessionAtom).state === 'error') retry.request();
    else retry.cancel();
  });
}
