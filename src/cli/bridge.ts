import { Command } from 'commander';
import type { Core } from '../core/createCore';
import { createBridge } from '../entry/node';
import type { Cancel } from '../ports/cancel';
import { narrateBridge } from './narrateBridge';
import { onShutdown } from './onShutdown';
import { nodeOptionsOf, overridesOf, withRunOptions, type RunOptions } from './runOptions';

const HOUR_MS = 3_600_000;

function serverFault({ store, remote }: Core): Promise<string> {
  return new Promise((resolve) => {
    function check(): void {
      const { fault } = store.get(remote.serverAtom);
      if (fault !== null) resolve(fault);
    }
    store.sub(remote.serverAtom, check);
    check();
  });
}

async function runBridge(options: RunOptions): Promise<void> {
  const core = createBridge(nodeOptionsOf(options), overridesOf(options));
  let stopNarrating: Cancel | undefined = undefined;
  function shutDown(): Promise<void> {
    stopNarrating?.();
    return core.shutDown();
  }
  onShutdown(shutDown);
  // With no device and no network yet, nothing else keeps the process running.
  setInterval(() => {}, HOUR_MS);

  const started = await core.start();
  if (!started.ok) throw new Error(`${started.reason} To use another folder, pass --data.`);
  stopNarrating = narrateBridge(core, options);

  const fault = await serverFault(core);
  await shutDown();
  throw new Error(
    `UDP port ${core.stored.remote.get().port}: ${fault}. Choose another with --port.`,
  );
}

export default withRunOptions(new Command('bridge'), 'an attached CH340')
  .description('pass UDP commands to the board and its replies back, with no screens')
  .action(runBridge);
