import * as v from 'valibot';
import { BOARD_NAMES, BOARD_PROFILES } from './boards/board';
import { shortText, wholeNumber } from '../support/check';
import { NAME_LENGTH, nameSchemaOf } from './names';
import { PaceSchema } from './terminal/pace';
import { ChipClocksSchema } from './boards/pca9685';
import { SHOWN_UNITS } from './joints/scale';

export const BAUD_PRESETS = [9600, 19200, 38400, 57600, 115200] as const;
const BAUD_RANGE = { min: 50, max: 4_000_000 };
export const DATA_BITS = [5, 6, 7, 8] as const;
export const PARITIES = ['none', 'odd', 'even', 'mark', 'space'] as const;
export const STOP_BITS = [1, 2] as const;
export const LINE_ENDINGS = ['none', 'cr', 'lf', 'crlf'] as const;
const GROUP_RUN_MODES = ['both', 'pose', 'board'] as const;
const LOG_LINES_RANGE = { min: 100, max: 20_000 };
export const FIRST_ROBOT_NAME = 'My robot';

export type LineEnding = (typeof LINE_ENDINGS)[number];
export type GroupRunMode = (typeof GROUP_RUN_MODES)[number];

export const BaudSchema = wholeNumber('baud rate', BAUD_RANGE);
const LogLinesSchema = wholeNumber('log lines', LOG_LINES_RANGE);

export const LineSettingsSchema = v.object({
  /** Null leaves it to the board. */
  baud: v.optional(v.nullable(BaudSchema), null),
  dataBits: v.optional(v.picklist(DATA_BITS), 8),
  parity: v.optional(v.picklist(PARITIES), 'none'),
  stopBits: v.optional(v.picklist(STOP_BITS), 1),
});

// Every field has a default, so a document stored before the field existed still opens.
export const DeviceSettingsSchema = v.object({
  ...LineSettingsSchema.entries,
  /** The line settings last used with each kind of device. */
  lineByDeviceKind: v.optional(v.record(v.string(), LineSettingsSchema), () => ({})),
  /** They were changed with no device connected, so the next device takes them. */
  lineUnclaimed: v.optional(v.boolean(), false),
  lineEnding: v.optional(v.picklist(LINE_ENDINGS), 'crlf'),
  pace: v.optional(PaceSchema, {}),
  autoConnect: v.optional(v.boolean(), true),
  keepAwake: v.optional(v.boolean(), false),
  maxLogLines: v.optional(LogLinesSchema, 2000),
  /** By USB name, or `any`: the board that the user says it is, whatever the USB id suggests. */
  keptBoards: v.optional(v.record(v.string(), v.string()), () => ({})),
  wasWarnedOfRelax: v.optional(v.boolean(), false),
  foldsDrawing: v.optional(v.boolean(), false),
});

export const RobotNameSchema = nameSchemaOf('robot');

export const RobotSchema = v.object({
  name: v.optional(RobotNameSchema, FIRST_ROBOT_NAME),
  board: v.optional(
    v.picklist(BOARD_NAMES, 'the board is not one that this release knows'),
    'standard',
  ),
  chipClocksKHz: v.optional(ChipClocksSchema, () => []),
  unit: v.optional(v.picklist(SHOWN_UNITS), 'board'),
  /** The one that it was made from, which gives it its drawing. */
  template: v.optional(v.nullable(shortText('template', NAME_LENGTH)), null),
  /** Null until the user has been asked. */
  groupRun: v.optional(v.nullable(v.picklist(GROUP_RUN_MODES)), null),
});

/** The device's settings with the robot's, as the Settings screen shows them. */
export const SettingsSchema = v.object({
  ...DeviceSettingsSchema.entries,
  ...v.omit(RobotSchema, ['name']).entries,
});
export type StoredSettings = v.InferOutput<typeof SettingsSchema>;
export type Settings = StoredSettings & { baud: number };

export const withBoardBaud = (settings: StoredSettings): Settings => ({
  ...settings,
  baud: settings.baud ?? BOARD_PROFILES[settings.board].baud,
});
