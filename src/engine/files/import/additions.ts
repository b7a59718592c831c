import { v4 as uuid } from 'uuid';
import { nextCreatedAt } from '../../../model/createdAt';
import type { SavedCommand } from '../../../model/savedCommand';
import {
  SEQUENCE_NAME_LENGTH,
  sequenceNameKey,
  type PlainSequence,
  type Step,
} from '../../../model/sequence';
import { freeSequenceName } from '../../library/sequences/names';
import type { FileContents } from '../../../formats/read/contents';
import { quoteName } from '../../../formats/read/place';
import { isSame } from './mergeSetup';

export interface Origin {
  /** Names a sequence that the file leaves unnamed. */
  fileName: string;
  nowMs: number;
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

const shortenName = (step: Step): Step =>
  step.name && step.name.length > SEQUENCE_NAME_LENGTH
    ? { ...step, name: step.name.slice(0, SEQUENCE_NAME_LENGTH) }
    : step;

function candidatesOf(contents: FileContents, origin: Origin, firstAtMs: number): PlainSequence[] {
  if (contents.format === 'rig') return contents.rig.sequences;
  const fileTitle = origin.fileName.replace(/\.[^.]*$/, '').trim() || 'Imported';
  return contents.sequences.map(({ name, steps }, index) => ({
    id: uuid(),
    name: name || fileTitle,
    steps: steps.map(shortenName),
    createdAt: firstAtMs + index,
  }));
}

/** Never replaces a sequence: one that is here already is skipped, and a taken name gets a number. */
export function addSequences(
  present: readonly PlainSequence[],
  contents: FileContents,
  origin: Origin,
): { sequences: PlainSequence[]; notices: string[] } {
  const presentByName = new Map(present.map((one) => [sequenceNameKey(one.name), one]));
  const takenNames = new Set(presentByName.keys());
  const claimId = createIdClaimer(present);
  const firstAtMs = nextCreatedAt(present, origin.nowMs);
  const sequences: PlainSequence[] = [];
  const notices: string[] = [];

  for (const candidate of candidatesOf(contents, origin, firstAtMs)) {
    const wanted = quoteName(candidate.name);
    const namesake = presentByName.get(sequenceNameKey(candidate.name));
    if (
      namesake?.steps.length === candidate.steps.length &&
      isSame(namesake.steps, candidate.steps)
    ) {
      notices.push(`${wanted} is here already, and is skipped.`);
      continue;
    }
    const name = freeSequenceName(candidate.name, takenNames);
    takenNames.add(sequenceNameKey(name));
    if (name !== candidate.name) {
      const cause = candidate.name.length > SEQUENCE_NAME_LENGTH ? 'too long' : 'taken';
      notices.push(`The name ${wanted} is ${cause}, so the new sequence is ${quoteName(name)}.`);
    }
    sequences.push({ ...candidate, id: claimId(candidate.id), name });
  }
  return { sequences, notices };
}

export function addSavedCommands(
  present: readonly SavedCommand[],
  contents: FileContents,
): SavedCommand[] {
  if (contents.format !== 'rig') return [];
  const keyOf = ({ label, text }: SavedCommand): string => JSON.stringify([label, text]);
  const presentKeys = new Set(present.map(keyOf));
  const claimId = createIdClaimer(present);
  return contents.rig.savedCommands
    .filter((command) => !presentKeys.has(keyOf(command)))
    .map((command) => ({ ...command, id: claimId(command.id) }));
}
