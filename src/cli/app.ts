import { Command, Option } from 'commander';
import { serveClient, serveGuests } from '../api/serveClient';
import { wholeNumber } from '../support/check';
import { createEngine } from '../engine/createEngine';
import { createBlenderLink } from '../engine/inputs/blender';
import { TypedCodeSchema } from '../model/sharing';
import { createNodePorts } from '../platforms/node/createNodePorts';
import { MAX_PIECE_BYTES } from '../ports/files';
import { numberParserFor, parserFor } from './arguments';
import { listenForBlender } from './blenderLive';
import { narrateSharing } from './narrate';
import { onShutdown } from './onShutdown';
import { ownData } from './ownData';
import { announce, servePage, USUAL_HTTP_PORT, type PageOptions } from './page';
import { nodeOptionsOf, overridesOf, withRunOptions, type RunOptions } from './runOptions';
import { SOUND_SCRIPT } from './builtFiles';

export interface AppOptions extends RunOptions, PageOptions {
  connect?: string;
  code?: string;
}

/** With `--connect`, these are for the robot's own device to choose. */
const ENGINE_FLAGS = ['serial', 'baud', 'board', 'robot', 'template', 'allow', 'share'];

async function runApp(options: AppOptions): Promise<void> {
  const { storage, shutDown } = ownData(options.data);
  const ports = createNodePorts(nodeOptionsOf(options), storage, SOUND_SCRIPT);
  if (options.serial === undefined) {
    const devices = await ports.serial.list();
    ports.virtualBoard.setPluggedIn(!devices.some(({ isPreferred }) => isPreferred));
  }
  const engine = createEngine({ ports, overrides: overridesOf(options) });

  serveGuests(engine);
  const host = await servePage(
    options,
    (name, offset) => ports.recordings.readRecording(name, offset, MAX_PIECE_BYTES),
    (page) => serveClient(engine, page),
  );
  const closeBlender = await listenForBlender(options, createBlenderLink(engine));
  onShutdown(() => {
    closeBlender();
    host.close();
    return shutDown(engine);
  }, engine.halt);
  const started = await engine.start();
  // Data that will not open is explained on the page, but a mistyped name is put right here.
  if (!started.ok && options.robot !== undefined) throw new Error(started.reason);

  await announce(host, options);
  if (options.share) narrateSharing(engine, console.error);
}

export default withRunOptions(new Command('app'), 'an attached CH340, else virtual')
  .option(
    '--http-port <n>',
    `port for the page, 0 for any (default: ${USUAL_HTTP_PORT}, if free)`,
    numberParserFor(wholeNumber('port', { min: 0, max: 65535 })),
  )
  .option('--no-open', 'only print the address')
  .addOption(
    new Option(
      '--connect <host>',
      'show the screens of a robot that is sharing: its name, or its address',
    ).conflicts(ENGINE_FLAGS),
  )
  .option(
    '--code <code>',
    'pairing code, for the first --connect (default: ask)',
    parserFor(TypedCodeSchema),
  )
  .action(async (options: AppOptions) => {
    if (options.connect !== undefined)
      return (await import('./connect')).runConnected(options.connect, options);
    if (options.code !== undefined) throw new Error('--code goes with --connect.');
    return runApp(options);
  });
