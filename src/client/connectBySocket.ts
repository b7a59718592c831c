import type { Deliver } from '../api/feed';
import { createClient, type Client, type EngineLink } from './createClient';
import { linkByPipe, UNREACHABLE } from './linkByPipe';
import { CUT_OFF } from './protocol';

/** `cut-off` is from a robot elsewhere, and may pass. `gone` is from the page's own host. */
export type LinkState = { phase: 'linked' | 'gone' } | { phase: 'cut-off'; reason: string };

/** A page's client. When it is cut off it connects again, and asks only for the state that it shows. */
export function connectBySocket(
  open: () => WebSocket,
  onState: (state: LinkState) => void,
): Client {
  let link: EngineLink | null = null;

  function connect(deliver: Deliver): void {
    const socket = open();
    socket.binaryType = 'arraybuffer';
    // The engine speaks first, so nothing waits in a relay that is still looking for it.
    socket.addEventListener(
      'message',
      () => {
        link = next;
        client.followAgain();
        onState({ phase: 'linked' });
      },
      { once: true },
    );
    const next = linkByPipe(
      {
        send: (message) => socket.send(message as Uint8Array<ArrayBuffer>),
        onMessage: (listener) =>
          socket.addEventListener('message', ({ data }) => listener(new Uint8Array(data))),
        onClosed: (listener) => socket.addEventListener('close', listener),
      },
      deliver,
    );
    socket.addEventListener('close', ({ code, reason }) => {
      link = null;
      onState(code === CUT_OFF ? { phase: 'cut-off', reason } : { phase: 'gone' });
      // The relay sets the pace of these tries.
      if (code === CUT_OFF) connect(deliver);
    });
  }

  const client = createClient((deliver) => {
    connect(deliver);
    return {
      call: async (...request) => link?.call(...request) ?? UNREACHABLE,
      follow: (...request) => link?.follow(...request),
      unfollow: (key) => link?.unfollow(key),
    };
  });
  return client;
}
