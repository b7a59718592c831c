import * as v from 'valibot';
import { DeviceSchema, type Device } from '../../formats/rigFile';
import { USUAL_RIG_TITLE } from '../../formats/write/fileNames';
import { NAME_LENGTH } from '../../model/names';
import { FIRST_ROBOT_NAME } from '../../model/settings';
import { PART_NAMES, robotOf, type Robot } from '../../model/robot';
import type { SavedCommand } from '../../model/terminal/savedCommand';
import type { Sequence } from '../../model/sequences/sequence';
import { StepList } from '../../model/sequences/stepList';
import { checkSoundSize, soundBytesOf } from '../../model/sound/soundtrack';
import { durationMsOf, findTrackFault, jointIdsOf } from '../../model/timeline/curve';
import type { Stage } from '../../model/timeline/lanes';
import { keyCountOf } from '../../model/timeline/track';
import { channelsOfJoints } from '../../model/joints/wiring';
import { valueOf } from '../../support/result';
import type { Work } from '../../support/work';
import type { Library } from '../library/createLibrary';
import { describeFirstFault } from '../../model/sequences/stepFaults';
import {
  newCommands,
  planAdditions,
  titleOf,
  withAdditions,
  type Additions,
  type ReadFile,
} from './additions';
import { describeDeviceChange, describeSetupChange, type SetupChange } from './describeSetup';
import { withNewIds } from './newIds';
import { isBare, mergeDevice, mergeSetup, wiringOf } from './setup';

/** What is null has not been chosen yet. */
export interface ImportChoices {
  /** At first only a rig file becomes a new robot. */
  asNewRobot?: boolean | null;
  /** Into the open robot. At first only a bare one takes the file's set-up. */
  withSetup?: boolean | null;
  /** At first the device keeps its own settings. */
  withDevice?: boolean | null;
}

interface SequencePreview {
  name: string;
  stepCount: number;
  keyCount: number;
  durationMs: number;
  channels: number[];
  /** Why it will not play on the robot as the import leaves it. */
  fault: string | null;
}

export interface ImportPreview extends Record<keyof ImportChoices, boolean> {
  /** The robot that the file can become. Null for a file that holds only motion. */
  newRobotName: string | null;
  sequences: SequencePreview[];
  /** What taking the file's set-up would do to the open robot. */
  setupChanges: SetupChange[];
  deviceChanges: SetupChange[];
  notices: string[];
  changesAnything: boolean;
}

export interface ImportPlan extends Omit<
  ImportPreview,
  'sequences' | 'notices' | 'changesAnything'
> {
  /** The open robot. */
  before: Robot;
  /** What it becomes, or the new robot. */
  after: Robot;
  added: Additions;
  changesSetup: boolean;
  commands: SavedCommand[];
  /** Null leaves it as it is. */
  device: Device | null;
}

export const deviceOf = ({ settings, remote, savedCommands }: Library): Device =>
  v.parse(DeviceSchema, {
    settings: settings.getStored(),
    remote: remote.getStored(),
    savedCommands: savedCommands.all(),
  });

function robotNameOf(file: ReadFile): string {
  const { name } = file.rig ?? robotOf();
  const title = titleOf(file);
  const saysMore = name === FIRST_ROBOT_NAME && title !== '' && !title.startsWith(USUAL_RIG_TITLE);
  return saysMore ? title.slice(0, NAME_LENGTH) : name;
}

export function* planImport(
  library: Library,
  file: ReadFile,
  chosen: ImportChoices,
  nowMs: number,
): Work<ImportPlan> {
  const before = library.robots.read(library.robots.openId());
  const wholeRobot = file.rig && !file.rig.converted ? file.rig : null;
  const asNewRobot = chosen.asNewRobot ?? wholeRobot !== null;
  const name = robotNameOf(file);

  const base = asNewRobot ? robotOf({ name, board: file.rig?.board ?? before.board }) : before;
  const merged = mergeSetup(base, file);
  const setupChanges = asNewRobot ? [] : describeSetupChange(before, merged);
  const withSetup = asNewRobot || (chosen.withSetup ?? isBare(before, merged));
  const changesSetup = withSetup && setupChanges.length > 0;
  const setUp = asNewRobot || changesSetup ? merged : before;
  const added = yield* planAdditions(base, file, wiringOf(setUp), nowMs);
  const controls =
    setUp.controls === before.controls
      ? before.controls
      : setUp.controls.map((control) => withNewIds.control(control, added.newIds));
  const after =
    asNewRobot && wholeRobot
      ? robotOf({ ...wholeRobot, name })
      : withAdditions({ ...setUp, controls }, added);
  // A robot that is over the limit already can still take a file with no sound.
  if (added.sequences.some(({ sound }) => sound))
    valueOf(checkSoundSize(soundBytesOf(after.sequences)));

  const present = deviceOf(library);
  const offered = mergeDevice(present, file.rig?.device);
  const deviceChanges = describeDeviceChange(present, offered);
  const withDevice = chosen.withDevice ?? false;
  return {
    asNewRobot,
    withSetup,
    withDevice,
    before,
    after,
    added,
    changesSetup,
    setupChanges,
    deviceChanges,
    newRobotName: file.rig || file.channels.length > 0 ? name : null,
    commands: newCommands(present.savedCommands, file.rig?.device?.savedCommands),
    device: withDevice && deviceChanges.length > 0 ? offered : null,
  };
}

function* previewSequence(sequence: Sequence, stage: Stage): Work<SequencePreview> {
  const { name, steps } = sequence;
  const { wiring } = stage;
  let fault = findTrackFault(sequence, stage);
  for (const [pageIndex, page] of steps.pages.entries()) {
    fault = describeFirstFault(new StepList([page]), wiring, steps.pageStarts[pageIndex]) ?? fault;
    yield;
    if (fault) break;
  }
  const channels = channelsOfJoints(wiring, jointIdsOf(sequence, stage));
  const counts = { stepCount: steps.length, keyCount: keyCountOf(sequence.tracks) };
  return { name, ...counts, durationMs: durationMsOf(sequence), channels, fault };
}

export function* previewImport(plan: ImportPlan): Work<ImportPreview> {
  const {
    asNewRobot,
    withSetup,
    withDevice,
    newRobotName,
    setupChanges,
    deviceChanges,
    added,
    after,
  } = plan;
  const wiring = wiringOf(after);
  const sequences = [];
  for (const one of added.sequences)
    sequences.push(yield* previewSequence(one, { wiring, mixes: after.mixes }));
  const counts = [
    ...PART_NAMES.filter((name) => name !== 'sequences').map((name) => ({
      name,
      count: (asNewRobot ? after : added)[name].length,
    })),
    { name: 'saved commands', count: plan.commands.length },
  ].filter(({ count }) => count > 0);
  return {
    asNewRobot,
    withSetup,
    withDevice,
    newRobotName,
    setupChanges,
    deviceChanges,
    sequences,
    notices: [
      ...(asNewRobot ? [`Board: ${wiring.profile.label}.`] : []),
      ...added.notices,
      ...counts.map(({ name, count }) => `New ${name}: ${count}.`),
    ],
    changesAnything:
      asNewRobot || plan.changesSetup || !!plan.device || sequences.length + counts.length > 0,
  };
}
