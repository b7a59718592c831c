import isEqual from 'fast-deep-equal';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import type { FileContents } from '../../formats/contents';
import { fail, quoteName } from '../../formats/faults';
import { writeJson } from '../../formats/longJson';
import { fromWireUs, JOINT_NAME_LENGTH } from '../../model/joint';
import { createNameClaimer, NAME_LENGTH, nameKey } from '../../model/names';
import { PULSE_RANGE_US, targetsIn } from '../../model/pose';
import {
  byPart,
  idOf,
  isStorableId,
  ROBOT_PARTS,
  type Robot,
  type RobotParts,
} from '../../model/robot';
import type { SavedCommand } from '../../model/savedCommand';
import type { Sequence } from '../../model/sequence';
import { StepList } from '../../model/stepList';
import { poseOf, type Wiring } from '../../model/wiring';
import { isWithin } from '../../support/check';
import { PAGE_LENGTH } from '../../support/pagedList';
import type { Work } from '../../support/work';
import { nextCreatedAt } from '../library/documents/records';
import { SETUP_PARTS } from './setup';

/** A file that has been read. Its name is given to a sequence that it leaves unnamed. */
export type ReadFile = FileContents & { fileName: string };

/** What a file adds to a robot. Nothing that is there is replaced. */
export type Additions = RobotParts & { notices: string[] };

export const titleOf = ({ fileName }: ReadFile): string => fileName.replace(/\.[^.]*$/, '').trim();

/** A rig file's ids are kept, so that it round-trips, unless one is taken. */
function createIdClaimer(present: readonly { id: string }[]): (wanted: string) => string {
  const taken = new Set(present.map(({ id }) => id));
  return (wanted) => {
    const id = isStorableId(wanted) && !taken.has(wanted) ? wanted : uuid();
    taken.add(id);
    return id;
  };
}

function* movesAlike(one: Sequence, other: Sequence | undefined): Work<boolean> {
  if (one.steps.length !== other?.steps.length) return false;
  const { id, name, createdAt } = other;
  const otherTexts = writeJson(other);
  for (const text of writeJson(
    v.parse(ROBOT_PARTS.sequences.schema, { ...one, id, name, createdAt }),
  )) {
    if (text !== otherTexts.next().value) return false;
    yield;
  }
  return true;
}

/** Other programs' files hold the wire's values, which must come out on the wire as they went in. */
function* fromWire(steps: StepList, wiring: Wiring): Work<StepList> {
  const joints = steps.jointIds.map(wiring.jointAt);
  if (joints.every((one) => one.id === one.channel && one.trimUs === 0 && !one.reversed))
    return steps;
  for (const [channel, { minUs, maxUs }] of steps.extents) {
    const strayUs = [minUs, maxUs].find(
      (us) => !isWithin(fromWireUs(wiring.jointAt(channel), us), PULSE_RANGE_US),
    );
    if (strayUs)
      fail(`channel ${channel} cannot reach ${wiring.scale.label(strayUs)} with its trim`);
  }
  let stored = StepList.of([]);
  const unpacked = [];
  for (const step of steps) {
    unpacked.push({ ...step, pose: poseOf(targetsIn(step.pose), wiring) });
    if (unpacked.length === PAGE_LENGTH) stored = stored.append(unpacked.splice(0));
    yield;
  }
  return stored.append(unpacked);
}

export function newCommands(
  present: readonly SavedCommand[],
  given: SavedCommand[] = [],
): SavedCommand[] {
  const keyOf = ({ label, text }: SavedCommand): string => JSON.stringify([label, text]);
  const presentKeys = new Set(present.map(keyOf));
  const claimId = createIdClaimer(present);
  return given
    .filter((command) => !presentKeys.has(keyOf(command)))
    .map((command) => ({ ...command, id: claimId(command.id) }));
}

/** Those whose ids are new, under names that are free. */
function newItems(present: readonly object[], given: readonly object[] = []): object[] {
  const presentIds = new Set(present.map(idOf));
  const claimName = createNameClaimer(
    present.map((one) => ({ name: 'name' in one ? String(one.name) : '' })),
  );
  return given
    .filter((one) => !presentIds.has(idOf(one)))
    .map((one) => ('name' in one ? { ...one, name: claimName(String(one.name)) } : one));
}

/** The file's poses that this robot has with other values. A step linked to one would take those. */
function findClashingPoses({ poses }: Robot, file: ReadFile): Set<string> {
  const given = new Map(file.rig?.poses.map(({ id, values }) => [id, values]));
  return new Set(poses.filter(({ id, values }) => !isEqual(values, given.get(id))).map(idOf));
}

/** A sequence that is here already is skipped, and a taken name gets a number. */
export function* planAdditions(
  present: Robot,
  file: ReadFile,
  wiring: Wiring,
  nowMs: number,
): Work<Additions> {
  const presentByName = new Map(present.sequences.map((one) => [nameKey(one.name), one]));
  const claimName = createNameClaimer(present.sequences);
  const claimId = createIdClaimer(present.sequences);
  const firstAtMs = nextCreatedAt(present.sequences, nowMs);
  const clashingIds = findClashingPoses(present, file);
  const sequences: Sequence[] = [];
  const notices: string[] = [];

  for (const [index, one] of file.sequences.entries()) {
    yield;
    const given = {
      id: '',
      createdAt: firstAtMs + index,
      ...one,
      name: one.name || titleOf(file) || 'Imported',
      steps:
        file.rig && !file.rig.converted
          ? one.steps.unlink(clashingIds)
          : yield* fromWire(one.steps, wiring),
    };
    const wanted = quoteName(given.name);
    if (yield* movesAlike(given, presentByName.get(nameKey(given.name)))) {
      notices.push(`${wanted} is here already, and is skipped.`);
      continue;
    }
    const name = claimName(given.name);
    if (name !== given.name) {
      const cause = given.name.length > NAME_LENGTH ? 'too long' : 'taken';
      notices.push(`The name ${wanted} is ${cause}, so the new sequence is ${quoteName(name)}.`);
    }
    sequences.push({ ...given, id: claimId(given.id), name });
  }
  notices.push(...file.notices);
  for (const { channel } of file.channels.filter(({ name }) => name.length > JOINT_NAME_LENGTH)) {
    notices.push(`Channel ${channel}: the name is cut to ${JOINT_NAME_LENGTH} characters.`);
  }
  const parts = byPart((name) =>
    SETUP_PARTS.includes(name) ? [] : newItems(present[name], file.rig?.[name]),
  );
  return { ...(parts as RobotParts), sequences, notices };
}

export const withAdditions = (robot: Robot, added: Additions): Robot => ({
  ...robot,
  ...(byPart((name): readonly object[] => [...robot[name], ...added[name]]) as RobotParts),
});
