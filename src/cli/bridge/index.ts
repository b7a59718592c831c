import { Command } from 'commander';
import { statSync } from 'node:fs';
import { createReadOnlyStorage } from '../../platforms/node/storage';
import type { Keeper } from '../ownData';
import { withRunOptions, type RunOptions } from '../runOptions';
import { createBridge, runBridge } from './runBridge';

async function bridge(options: RunOptions, command: Command): Promise<void> {
  const isNamed = command.getOptionValueSource('data') !== 'default';
  if (isNamed && !statSync(options.data, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`There is no data folder ${options.data}, so its limits cannot be read.`);
  }
  if (options.share) return (await import('./sharingBridge')).runSharingBridge(options);
  const keeper: Keeper = {
    storage: createReadOnlyStorage(options.data),
    shutDown: (engine) => engine.shutDown(),
  };
  return runBridge(createBridge(options, keeper), options, keeper);
}

export default withRunOptions(new Command('bridge'), 'an attached CH340').action(bridge);
