import { createStore } from 'jotai/vanilla';
import { createEngine, type Engine } from '../engine/createEngine';
import type { Overrides } from '../engine/library/createLibrary';
import { createNodePorts, type NodeOptions } from '../platforms/node/createNodePorts';

/** The engine with no screens, and so with nobody to press Connect, Reconnect or Resume. */
export function createBridge(options: NodeOptions, { settings, remote }: Overrides): Engine {
  return createEngine({
    ports: createNodePorts(options),
    atoms: createStore(),
    unattended: true,
    overrides: {
      settings: { ...settings, autoConnect: true },
      remote: { ...remote, enabled: true, forwardReplies: true, paused: false },
    },
  });
}
