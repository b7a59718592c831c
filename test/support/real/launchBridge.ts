import { createBench, type BenchOptions } from './createBench';
import { startCli } from './runCli';

/** The built `servo-terminal bridge`, listening, on a real serial line and an empty data folder. */
export async function launchBridge(options: BenchOptions = {}) {
  const bench = await createBench(options);
  const cli = startCli(['bridge', ...bench.flags]);
  await cli.waitForOutput(/^Listening on UDP/m);
  return { ...bench, ...cli };
}
