import { createStore } from 'jotai/vanilla';
import { createCore, type Core } from '../core/createCore';
import type { Overrides } from '../core/stored/createStored';
import { createNodePorts, type NodeOptions } from '../platforms/node/createNodePorts';

/** The core with no screens, and so with nobody to press Connect, Reconnect or Resume. */
export function createBridge(options: NodeOptions, { settings, remote }: Overrides): Core {
  return createCore({
    ports: createNodePorts(options),
    store: createStore(),
    unattended: true,
    overrides: {
      settings: { ...settings, autoConnect: true },
      remote: { ...remote, enabled: true, forwardReplies: true, paused: false },
    },
  });
}
