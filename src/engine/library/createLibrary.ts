import { atom } from 'jotai/vanilla';
import { BOARD_PROFILES } from '../../model/boards/board';
import {
  RobotSchema,
  withBoardBaud,
  type Settings,
  type StoredSettings,
} from '../../model/settings';
import type { ControlState } from '../../model/controlState';
import type { RemoteConfig } from '../../model/remoteConfig';
import {
  byPart,
  ROBOT_PARTS,
  type ItemOf,
  type PartName,
  type RobotDraft,
} from '../../model/robot';
import type { Storage } from '../../ports/storage';
import { attempt, refuse, type Result } from '../../support/result';
import type { Atoms } from '../context';
import { createShelf } from './robots/createShelf';
import { loadUpToDate } from './documents/format1';
import { FIRST_ROBOT, KINDS } from './documents/kinds';
import { createPreference } from './documents/preference';
import { createRecords, type Records } from './documents/records';
import { createSaver } from './documents/saver';
import { createSetAside } from './documents/setAside';

/** Settings for this run only. */
export interface Overrides {
  settings?: Partial<Settings>;
  remote?: Partial<RemoteConfig>;
  /** Addresses and subnets that count as approved. */
  allowed?: readonly string[];
  /** The name of the robot to open, or one to make unless a robot has its name. */
  robot?: string | RobotDraft;
}

/** A flag converts nothing, so every limit and pose would stand for another angle. */
function checkTravel({ template, board }: StoredSettings, inForce: Settings): void {
  const [made, given] = [board, inForce.board].map((name) => BOARD_PROFILES[name].unit.spanDegrees);
  if (template === null || made === given) return;
  throw new Error(
    `This robot was made for ${made}° servos, and those of ${inForce.board} turn ${given}°. Leave out --board, and choose the board in Settings, which keeps the angles.`,
  );
}

/** Everything that outlives the process: the device's, and the open robot's. */
export type Library = ReturnType<typeof createLibrary>;

export function createLibrary(storage: Storage, atoms: Atoms, overrides: Overrides) {
  const saver = createSaver(storage, atoms);
  const keeping = { saver, atoms, openIdAtom: atom(FIRST_ROBOT) };
  const setAside = createSetAside(keeping);
  const heads = createRecords(keeping, KINDS.robot);
  const controls = createRecords(keeping, KINDS.control);
  const parts = byPart((name) => createRecords<object>(keeping, ROBOT_PARTS[name]));
  const robots = createShelf(keeping, { parts, heads, controls });
  const remote = createPreference<RemoteConfig>(keeping, [createRecords(keeping, KINDS.remote)]);
  const settings = createPreference<StoredSettings, Settings>(
    keeping,
    [createRecords(keeping, KINDS.settings), heads],
    withBoardBaud,
  );

  async function load(): Promise<void> {
    const documents = await loadUpToDate(storage);
    saver.open(documents);
    robots.start(
      documents.map(({ key }) => key),
      overrides.robot,
    );
    settings.override(overrides.settings ?? {});
    checkTravel(settings.getStored(), settings.get());
    remote.override(overrides.remote ?? {});
  }

  const isBoardUnknown = (): boolean => atoms.get(setAside.locksAtom) === 'all';

  return {
    ...(parts as { [Name in PartName]: Records<ItemOf<Name>> }),
    saver,
    setAside,
    robots,
    remote,
    settings: {
      ...settings,
      // It would store the default board in the place of one that is unknown.
      update: (patch: Partial<StoredSettings>): Result =>
        isBoardUnknown() &&
        !patch.board &&
        Object.keys(patch).some((field) => field in RobotSchema.entries)
          ? refuse('choose the board first')
          : settings.update(patch),
    },
    control: createPreference<ControlState>(keeping, [controls]),
    savedCommands: createRecords(keeping, KINDS.command),
    stepTakes: createRecords(keeping, KINDS.take),
    laneTakes: createRecords(keeping, KINDS.layer),
    load: (): Promise<Result> => attempt(load()),
  };
}
