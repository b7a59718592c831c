import { createBirpc } from 'birpc';
import type { Deliver } from '../api/feed';
import type { ClientFunctions } from '../api/serveClient';
import { refuse } from '../support/result';
import { RPC_OPTIONS, type Pipe } from '../support/rpc';
import type { EngineLink } from './createClient';

export const UNREACHABLE = refuse('the host cannot be reached');

/** Nothing is kept for later: a command that cannot go now would be stale motion by then. */
export function linkByPipe(pipe: Omit<Pipe, 'close'>, deliver: Deliver): EngineLink {
  const engine = createBirpc<EngineLink, ClientFunctions>(
    { deliver, ping() {} },
    { ...RPC_OPTIONS, post: pipe.send, on: pipe.onMessage },
  );
  pipe.onClosed(() => engine.$close());
  const unreachable = () => UNREACHABLE;

  return {
    call: (...request) => engine.call(...request).catch(unreachable),
    follow: (...request) => engine.follow.asEvent(...request).catch(unreachable),
    unfollow: (key) => void engine.unfollow.asEvent(key).catch(unreachable),
  };
}
