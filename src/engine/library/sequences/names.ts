import { SEQUENCE_NAME_LENGTH, sequenceNameKey } from '../../../model/sequence';

/** `wanted`, or the first of "wanted (2)", "wanted (3)" and so on that is free. */
export function freeSequenceName(wanted: string, takenKeys: ReadonlySet<string>): string {
  let name = wanted.trim().slice(0, SEQUENCE_NAME_LENGTH);
  for (let number = 2; takenKeys.has(sequenceNameKey(name)); number++) {
    const suffix = ` (${number})`;
    name = wanted.trim().slice(0, SEQUENCE_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}
