import { Command } from 'commander';
import { statSync } from 'node:fs';
import { createEngine, type Engine } from '../engine/createEngine';
import { createBlenderLink } from '../engine/inputs/blender';
import { createNodePorts } from '../platforms/node/createNodePorts';
import { createReadOnlyStorage } from '../platforms/node/storage';
import type { Cancel } from '../support/cancel';
import { listenForBlender } from './blenderLive';
import { narrateBridge } from './narrateBridge';
import { onShutdown } from './onShutdown';
import { ownData, type Keeper } from './ownData';
import { nodeOptionsOf, overridesOf, withRunOptions, type RunOptions } from './runOptions';
import { SOUND_SCRIPT } from './soundScript';

const HOUR_MS = 3_600_000;

/** The engine with no screens, and so with nobody to press Connect, Reconnect or Resume. */
function createBridge(options: RunOptions, { storage }: Keeper): Engine {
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

async function runBridge(options: RunOptions, command: Command): Promise<void> {
  const isNamed = command.getOptionValueSource('data') !== 'default';
  if (isNamed && !statSync(options.data, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`There is no data folder ${options.data}, so its limits cannot be read.`);
  }
  // What a paired computer edits has to be saved.
  const keeper: Keeper = options.share
    ? ownData(options.data)
    : { storage: createReadOnlyStorage(options.data), shutDown: (engine) => engine.shutDown() };
  const engine = createBridge(options, keeper);
  if (options.share) (await import('../api/serveClient')).serveGuests(engine);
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

export default withRunOptions(new Command('bridge'), 'an attached CH340')
  .description('pass UDP commands to the board and its replies back, with no screens')
  .action(runBridge);
