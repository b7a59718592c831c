import isSame from 'fast-deep-equal';
import { v4 as uuid } from 'uuid';
import type { FileContents } from '../../formats/contents';
import { quoteName } from '../../formats/faults';
import type { RigFile } from '../../formats/rigFile';
import { nextCreatedAt } from '../../model/createdAt';
import { JOINT_NAME_LENGTH } from '../../model/joint';
import type { SavedCommand } from '../../model/savedCommand';
import {
  freeSequenceName,
  SEQUENCE_NAME_LENGTH,
  sequenceNameKey,
  type Sequence,
} from '../../model/sequence';
import type { StepList } from '../../model/stepList';
import type { Work } from '../../support/work';

/** A file that has been read. Its name is given to a sequence that it leaves unnamed. */
export type ReadFile = FileContents & { fileName: string };

/** What a file adds. Nothing that is there is replaced. */
export interface Additions {
  sequences: Sequence[];
  savedCommands: SavedCommand[];
  notices: string[];
}

/** A rig file's ids are kept, so that it round-trips, unless one is taken. */
function createIdClaimer(present: readonly { id: string }[]): (wanted: string) => string {
  const taken = new Set(present.map(({ id }) => id));
  return (wanted) => {
    const id = /^[\w-]{1,64}$/.test(wanted) && !taken.has(wanted) ? wanted : uuid();
    taken.add(id);
    return id;
  };
}

function* areSame(some: StepList, others: StepList | undefined): Work<boolean> {
  if (some.length !== others?.length) return false;
  for (let index = 0; index < some.length; index++) {
    if (!isSame(some.at(index), others.at(index))) return false;
    yield;
  }
  return true;
}

function newCommands(present: SavedCommand[], given: SavedCommand[] = []): SavedCommand[] {
  const keyOf = ({ label, text }: SavedCommand): string => JSON.stringify([label, text]);
  const presentKeys = new Set(present.map(keyOf));
  const claimId = createIdClaimer(present);
  return given
    .filter((command) => !presentKeys.has(keyOf(command)))
    .map((command) => ({ ...command, id: claimId(command.id) }));
}

/** A sequence that is here already is skipped, and a taken name gets a number. */
export function* planAdditions(present: RigFile, file: ReadFile, nowMs: number): Work<Additions> {
  const presentByName = new Map(present.sequences.map((one) => [sequenceNameKey(one.name), one]));
  const takenNames = new Set(presentByName.keys());
  const claimId = createIdClaimer(present.sequences);
  const firstAtMs = nextCreatedAt(present.sequences, nowMs);
  const fileTitle = file.fileName.replace(/\.[^.]*$/, '').trim() || 'Imported';
  const sequences: Sequence[] = [];
  const notices: string[] = [];

  for (const [index, one] of file.sequences.entries()) {
    yield;
    const given = { id: '', createdAt: firstAtMs + index, ...one, name: one.name || fileTitle };
    const wanted = quoteName(given.name);
    if (yield* areSame(given.steps, presentByName.get(sequenceNameKey(given.name))?.steps)) {
      notices.push(`${wanted} is here already, and is skipped.`);
      continue;
    }
    const name = freeSequenceName(given.name, takenNames);
    takenNames.add(sequenceNameKey(name));
    if (name !== given.name) {
      const cause = given.name.length > SEQUENCE_NAME_LENGTH ? 'too long' : 'taken';
      notices.push(`The name ${wanted} is ${cause}, so the new sequence is ${quoteName(name)}.`);
    }
    sequences.push({ ...given, id: claimId(given.id), name });
  }
  notices.push(...file.notices);
  for (const { channel } of file.channels.filter(({ name }) => name.length > JOINT_NAME_LENGTH)) {
    notices.push(`Channel ${channel}: the name is cut to ${JOINT_NAME_LENGTH} characters.`);
  }
  const savedCommands = newCommands(present.savedCommands, file.rig?.savedCommands);
  if (savedCommands.length > 0) notices.push(`New saved commands: ${savedCommands.length}.`);
  return { sequences, savedCommands, notices };
}
