import { createBirpc } from 'birpc';
import type { Deliver } from '../api/feed';
import { refuse } from '../support/result';
import type { EngineLink } from './createClient';
import { RPC_OPTIONS, type ClientFunctions } from './protocol';

/** Nothing is kept for later: a command that cannot go now would be stale motion by then. */
export function linkBySocket(socket: WebSocket, deliver: Deliver): EngineLink {
  socket.binaryType = 'arraybuffer';
  const engine = createBirpc<EngineLink, ClientFunctions>(
    { deliver, ping() {} },
    {
      ...RPC_OPTIONS,
      post: (data) => socket.send(data),
      on: (listener) => socket.addEventListener('message', ({ data }) => listener(data)),
    },
  );
  socket.addEventListener('close', () => engine.$close());
  const unreachable = () => refuse('the host cannot be reached');

  return {
    call: (...request) => engine.call(...request).catch(unreachable),
    follow: (...request) => engine.follow.asEvent(...request).catch(unreachable),
    unfollow: (key) => void engine.unfollow.asEvent(key).catch(unreachable),
  };
}
