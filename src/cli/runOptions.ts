import { Option, type Command } from 'commander';
import envPaths from 'env-paths';
import * as v from 'valibot';
import { BOARD_NAMES, type BoardName } from '../model/boards/board';
import { BaudSchema } from '../model/settings';
import { fieldsOfRule, HostSchema, UdpPortSchema } from '../model/remoteConfig';
import { TEMPLATE_NAMES, type TemplateName } from '../model/templates';
import { robotFrom } from '../model/templates/robotFrom';
import type { Overrides } from '../engine/library/createLibrary';
import { POSITION_UNITS, type PositionUnit } from '../formats/read/positionUnits';
import type { NodeOptions } from '../platforms/node/createNodePorts';
import { ALL_ADDRESSES } from '../platforms/node/udp';
import { valueOf } from '../support/result';
import { wholeNumber } from '../support/check';
import { numberParserFor, parserFor } from './arguments';

const VIRTUAL = 'virtual';
const ANYONE = 'anyone';
const USUAL_BLENDER_PORT = 6680;
const PREFIX_LENGTH = /\/([12]?\d|3[0-2])$/;

// An unset shell variable gives an empty path.
const parsePath = parserFor(v.pipe(v.string(), v.nonEmpty('the path must not be empty')));

const parseSender = parserFor(
  v.pipe(
    v.string(),
    v.check(
      (text) => text === ANYONE || v.is(HostSchema, text.replace(PREFIX_LENGTH, '')),
      `give an IPv4 address, a subnet such as 192.168.1.0/24, or "${ANYONE}"`,
    ),
  ),
);

export interface RunOptions {
  serial?: string;
  baud?: number;
  robot?: string;
  template?: TemplateName;
  board?: BoardName;
  port?: number;
  listen: string;
  allow?: string[];
  blender?: PositionUnit;
  blenderPort: number;
  share?: boolean;
  data: string;
}

export const dataOption = (): Option =>
  new Option('--data <dir>', 'data folder')
    .argParser(parsePath)
    .default(envPaths('servo-terminal', { suffix: '' }).data);

/** The flags that `app` and `bridge` share. */
export function withRunOptions(command: Command, withoutSerial: string): Command {
  return command
    .option(
      '--serial <path>',
      `serial port, or "${VIRTUAL}" (default: ${withoutSerial})`,
      parsePath,
    )
    .option(
      '--baud <n>',
      "baud rate (default: as chosen in Settings, or else the board's)",
      numberParserFor(BaudSchema),
    )
    .option('--robot <name>', 'the robot to open (default: the one last opened in the app)')
    .addOption(
      new Option('--template <name>', 'open a robot made from this template').choices(
        TEMPLATE_NAMES,
      ),
    )
    .addOption(new Option('--board <name>', 'board profile').choices(BOARD_NAMES))
    .option(
      '--port <n>',
      'UDP port (default: as stored, at first 6000)',
      numberParserFor(UdpPortSchema),
    )
    .option(
      '--listen <address>',
      'IPv4 address to take UDP on',
      parserFor(HostSchema),
      ALL_ADDRESSES,
    )
    .option(
      '--allow <who>',
      `address, subnet or "${ANYONE}" to take commands from, in place of the first sender; repeatable`,
      (text, before: string[] = []) => [...before, ...text.split(',').map(parseSender)],
    )
    .addOption(
      new Option(
        '--blender <unit>',
        "take Blender's live mode, with positions in this unit",
      ).choices(POSITION_UNITS),
    )
    .option(
      '--blender-port <n>',
      'port for Blender, 0 for any',
      numberParserFor(wholeNumber('port', { min: 0, max: 65535 })),
      USUAL_BLENDER_PORT,
    )
    .option('--share', 'let paired computers connect with "app --connect"')
    .addOption(dataOption())
    .addHelpText('after', '\nA flag overrides a stored setting for this run only.');
}

export const nodeOptionsOf = ({ serial, listen, data }: RunOptions): NodeOptions => ({
  serialPath: serial === VIRTUAL ? null : serial,
  listenHost: listen,
  dataFolder: data,
});

export const overridesOf = ({
  robot,
  template,
  baud,
  board,
  port,
  share,
  allow,
}: RunOptions): Overrides => ({
  robot: template
    ? { ...valueOf(robotFrom(template, board)), ...(robot && { name: robot }) }
    : robot,
  settings: { baud, board, keptBoards: board && { any: board } },
  remote: {
    port,
    shares: share,
    ...(allow && fieldsOfRule(allow.includes(ANYONE) ? 'anyone' : 'approved')),
  },
  allowed: allow?.filter((who) => who !== ANYONE),
});
