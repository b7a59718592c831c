import isEqual from 'fast-deep-equal';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import type { FileContents } from '../../formats/contents';
import { fail, quoteName } from '../../formats/faults';
import { writeJson } from '../../formats/longJson';
import { fromWireUs, JOINT_NAME_LENGTH } from '../../model/joints/joint';
import { createNameClaimer, NAME_LENGTH, nameKey } from '../../model/names';
import { PULSE_RANGE_US, targetsIn } from '../../model/poses/pose';
import {
  byPart,
  idOf,
  isStorableId,
  ROBOT_PARTS,
  type Robot,
  type RobotParts,
} from '../../model/robot';
import type { SavedCommand } from '../../model/terminal/savedCommand';
import type { Sequence } from '../../model/sequences/sequence';
import type { StepList } from '../../model/sequences/stepList';
import { StepListBuilder } from '../../model/sequences/stepListBuilder';
import { poseOf, type Wiring } from '../../model/joints/wiring';
import { isWithin } from '../../support/range';
import type { Work } from '../../support/work';
import { nextCreatedAt } from '../library/documents/records';
import { planItems, withNewIds, type NewIds } from './newIds';

/** A file that has been read. Its name is given to a sequence that it leaves unnamed. */
export type ReadFile = FileContents & { fileName: string };

/** What a file adds to a robot. Nothing that is there is replaced. */
export type Additions = RobotParts & { notices: string[]; newIds: NewIds };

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

function* movesAlike(one: Sequence, other: Sequence): Work<boolean> {
  if (one.steps.length !== other.steps.length) return false;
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

/** An earlier import may have given the name a number. */
const stemOf = ({ name }: Sequence): string => nameKey(name).replace(/ \(\d+\)$/, '');

function* findAlike(one: Sequence, present: readonly Sequence[]): Work<Sequence | undefined> {
  for (const other of present) if (yield* movesAlike(one, other)) return other;
  return undefined;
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
  const stored = new StepListBuilder();
  for (const step of steps)
    yield stored.add({ ...step, pose: poseOf(targetsIn(step.pose), wiring) });
  return stored.finish();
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
  const namesakes = new Map<string, Sequence[]>();
  for (const one of present.sequences) {
    for (const key of new Set([nameKey(one.name), stemOf(one)]))
      namesakes.set(key, [...(namesakes.get(key) ?? []), one]);
  }
  const newIds: NewIds = { pose: new Map(), mix: new Map(), sequence: new Map(), show: new Map() };
  const poses = planItems(present.poses, file.rig?.poses, newIds.pose);
  const mixes = planItems(present.mixes, file.rig?.mixes, newIds.mix);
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
      ...(one.tracks && { tracks: one.tracks.map((track) => withNewIds.track(track, newIds)) }),
      name: one.name || titleOf(file) || 'Imported',
      steps:
        file.rig && !file.rig.converted
          ? one.steps.unlink(clashingIds)
          : yield* fromWire(one.steps, wiring),
    };
    const wanted = quoteName(given.name);
    const alike = yield* findAlike(given, namesakes.get(nameKey(given.name)) ?? []);
    const id = alike?.id ?? claimId(given.id);
    newIds.sequence.set(given.id, id);
    if (alike) {
      notices.push(`${wanted} is here already, and is skipped.`);
      continue;
    }
    const name = claimName(given.name);
    if (name !== given.name) {
      const cause = given.name.length > NAME_LENGTH ? 'too long' : 'taken';
      notices.push(`The name ${wanted} is ${cause}, so the new sequence is ${quoteName(name)}.`);
    }
    sequences.push({ ...given, id, name });
  }
  notices.push(...file.notices);
  for (const { channel } of file.channels.filter(({ name }) => name.length > JOINT_NAME_LENGTH)) {
    notices.push(`Channel ${channel}: the name is cut to ${JOINT_NAME_LENGTH} characters.`);
  }
  const givenShows = file.rig?.shows.map((show) => withNewIds.show(show, newIds));
  const shows = planItems(present.shows, givenShows, newIds.show);
  return { ...byPart(() => []), poses, mixes, sequences, shows, notices, newIds };
}

export const withAdditions = (robot: Robot, added: Additions): Robot => ({
  ...robot,
  ...(byPart((name): readonly object[] => [...robot[name], ...added[name]]) as RobotParts),
});
