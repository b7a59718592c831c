import { Command } from 'commander';
import { fileURLToPath } from 'node:url';
import { wholeNumber } from '../support/check';
import { createEngine } from '../engine/createEngine';
import { createBlenderLink } from '../engine/inputs/blender';
import { startHost, type Host } from '../host/startHost';
import { createNodePorts } from '../platforms/node/createNodePorts';
import { lockDataFolder } from '../platforms/node/lockDataFolder';
import { startStorageThread } from '../platforms/node/storageThread';
import { numberParserFor } from './arguments';
import { listenForBlender } from './blenderLive';
import { onShutdown } from './onShutdown';
import { nodeOptionsOf, overridesOf, withRunOptions, type RunOptions } from './runOptions';

interface AppOptions extends RunOptions {
  httpPort?: number;
  open: boolean;
}

const USUAL_HTTP_PORT = 6600;
// The build puts both beside this module.
const PAGE_FOLDER = fileURLToPath(new URL('web', import.meta.url));
const STORAGE_SCRIPT = new URL('storageThread.js', import.meta.url);

async function listen(
  httpPort: number | undefined,
  start: (port: number) => Promise<Host>,
): Promise<Host> {
  try {
    return await start(httpPort ?? USUAL_HTTP_PORT);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    if (httpPort === undefined) return start(0);
    throw new Error(`HTTP port ${httpPort} is in use. Pass --http-port 0 to pick a free one.`, {
      cause: error,
    });
  }
}

async function openBrowser(url: string): Promise<void> {
  const { default: open } = await import('open');
  await open(url);
}

async function runApp(options: AppOptions): Promise<void> {
  const unlock = lockDataFolder(options.data);
  const storage = startStorageThread(STORAGE_SCRIPT, options.data);
  const ports = createNodePorts(nodeOptionsOf(options), storage);
  if (options.serial === undefined) {
    const devices = await ports.serial.list();
    ports.virtualBoard.setPluggedIn(!devices.some(({ isPreferred }) => isPreferred));
  }
  const engine = createEngine({ ports, overrides: overridesOf(options) });

  const served = { pageFolder: PAGE_FOLDER, pathOfRecording: ports.recordings.pathOf };
  const host = await listen(options.httpPort, (httpPort) => startHost(httpPort, engine, served));
  const closeBlender = await listenForBlender(options, createBlenderLink(engine));
  onShutdown(async () => {
    closeBlender();
    host.close();
    await engine.shutDown().finally(unlock);
    const fault = engine.atoms.get(engine.library.saver.errorAtom);
    if (fault !== null) console.error(`The last changes could not be saved: ${fault}`);
  }, engine.halt);
  const started = await engine.start();
  // Data that will not open is explained on the page, but a mistyped name is put right here.
  if (!started.ok && options.robot !== undefined) throw new Error(started.reason);

  console.log(host.url);
  console.error('Open that address in a browser on this computer. Ctrl-C stops the app.');
  // The address is on the screen, so a computer with no browser to start loses nothing.
  if (options.open) await openBrowser(host.url).catch(() => {});
}

export default withRunOptions(new Command('app'), 'an attached CH340, else virtual')
  .description('open the app in a browser on this computer')
  .option(
    '--http-port <n>',
    `port for the page, 0 for any (default: ${USUAL_HTTP_PORT}, if free)`,
    numberParserFor(wholeNumber('port', { min: 0, max: 65535 })),
  )
  .option('--no-open', 'only print the address')
  .action(runApp);
