import { createBirpc, type BirpcReturn } from 'birpc';
import {
  CLOSE_CODES,
  RPC_OPTIONS,
  type HostFunctions,
  type PageFunctions,
} from '../shared/hostProtocol';

export type HostLoss = keyof typeof CLOSE_CODES | 'gone';

export interface HostLink {
  /** Once the host is lost, calls never settle and the clock stops, so the engine stands still. */
  host: BirpcReturn<HostFunctions, Partial<PageFunctions>>;
  /** Adds functions for the host to call. */
  expose(functions: Partial<PageFunctions>): void;
  lost: Promise<HostLoss>;
}

function lossOf(closeCode: number): HostLoss {
  if (closeCode === CLOSE_CODES.takenOver) return 'takenOver';
  return closeCode === CLOSE_CODES.unresponsive ? 'unresponsive' : 'gone';
}

/** Takes a socket that has yet to open. */
export function linkToHost(socket: WebSocket): HostLink {
  const functions: Partial<PageFunctions> = { ping() {} };
  socket.binaryType = 'arraybuffer';

  const host = createBirpc<HostFunctions, Partial<PageFunctions>>(functions, {
    ...RPC_OPTIONS,
    post(data) {
      const send = (): void => socket.send(data);
      if (socket.readyState === socket.OPEN) send();
      else if (socket.readyState === socket.CONNECTING) socket.addEventListener('open', send);
    },
    on: (listener) => socket.addEventListener('message', ({ data }) => listener(data)),
  });

  return {
    host,
    expose: (more) => void Object.assign(functions, more),
    lost: new Promise((resolve) =>
      socket.addEventListener('close', ({ code }) => resolve(lossOf(code))),
    ),
  };
}
