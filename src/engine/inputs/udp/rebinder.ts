import type { Atom } from 'jotai/vanilla';
import type { SocketFault } from '../../../ports/udp';
import { takeTurns } from '../../../support/turns';
import type { Context } from '../../context';
import { createDeferred } from '../../timing/throttle';

const RETRY_MS = 1000;

export const describeFault = ({ code, message }: SocketFault): string =>
  code === 'EADDRINUSE' ? 'Port in use' : message;

/**
 * Calls `rebind` to bring a socket in line with what is wanted: at the start, on each change, and on
 * closing. The calls take turns, so a quick on and off cannot leave a socket behind.
 */
export function createRebinder(
  { clock, atoms }: Context,
  wantedAtom: Atom<unknown>,
  rebind: () => Promise<void>,
) {
  const inTurn = takeTurns();
  const now = (): Promise<void> => inTurn(rebind);
  const retry = createDeferred(clock, RETRY_MS, now);
  let isClosed = false;

  return {
    now,
    soon: retry.request,
    isClosed: (): boolean => isClosed,
    start(): Promise<void> {
      atoms.sub(wantedAtom, now);
      return now();
    },
    close(): Promise<void> {
      isClosed = true;
      return now().then(retry.cancel);
    },
  };
}
