import { createEngine, type Engine } from '../../engine/createEngine';
import { createBlenderLink } from '../../engine/inputs/blender';
import { createNodePorts } from '../../platforms/node/createNodePorts';
import type { Cancel } from '../../support/cancel';
import { listenForBlender } from '../blenderLive';
import { narrateBridge } from './narrateBridge';
import { onShutdown } from '../onShutdown';
import type { Keeper } from '../ownData';
import { nodeOptionsOf, overridesOf, type RunOptions } from '../runOptions';
import { SOUND_SCRIPT } from '../builtFiles';

const HOUR_MS = 3_600_000;

/** The engine with no screens, and so with nobody to press Connect, Reconnect or Resume. */
export function createBridge(options: RunOptions, { storage }: Keeper): Engine {
  const { settings, remote, ...others } = overridesOf(options);
  return createEngine({
    ports: createNodePorts(nodeOptionsOf(options), storage, SOUND_SCRIPT),
    unattended: true,
    overrides: {
      ...others,
      settings: { ...settings, autoConnect: true },
      remote: {
        ...remote,
        enabled: true,
        shares: options.share ?? false,
        forwardReplies: true,
        paused: false,
      },
    },
  });
}

function serverFault({ atoms, remote }: Engine): Promise<string> {
  return new Promise((resolve) => {
    function check(): void {
      const { fault } = atoms.get(remote.serverAtom);
      if (fault !== null) resolve(fault);
    }
    atoms.sub(remote.serverAtom, check);
    check();
  });
}

export async function runBridge(
  engine: Engine,
  options: RunOptions,
  keeper: Keeper,
): Promise<void> {
  const closeBlender = await listenForBlender(options, createBlenderLink(engine));
  let stopNarrating: Cancel | undefined = undefined;
  function shutDown(): Promise<void> {
    closeBlender();
    stopNarrating?.();
    return keeper.shutDown(engine);
  }
  onShutdown(shutDown, engine.halt);
  // With no device and no network yet, nothing else keeps the process running.
  setInterval(() => {}, HOUR_MS);

  const started = await engine.start();
  if (!started.ok) throw new Error(`${started.reason} To use another folder, pass --data.`);
  stopNarrating = narrateBridge(engine, options);

  const fault = await serverFault(engine);
  await shutDown();
  throw new Error(
    `UDP port ${engine.library.remote.get().port}: ${fault}. Choose another with --port.`,
  );
}
