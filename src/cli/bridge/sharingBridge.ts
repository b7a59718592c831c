import { serveGuests } from '../../api/serveClient';
import { ownData } from '../ownData';
import type { RunOptions } from '../runOptions';
import { createBridge, runBridge } from './runBridge';

export function runSharingBridge(options: RunOptions): Promise<void> {
  // What a paired computer edits has to be saved.
  const keeper = ownData(options.data);
  const engine = createBridge(options, keeper);
  serveGuests(engine);
  return runBridge(engine, options, keeper);
}
