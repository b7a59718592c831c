import * as v from 'valibot';
import { shortText } from '../support/check';

export const NAME_LENGTH = 64;

interface Named {
  name: string;
}

/** `noun` is what has the name, such as "pose". */
export const nameSchemaOf = (noun: string, maxLength = NAME_LENGTH): v.GenericSchema<string> =>
  v.pipe(shortText('name', maxLength), v.trim(), v.nonEmpty(`a ${noun} needs a name`));

/** Two names with the same key are the same name, to a request and in a list. */
export const nameKey = (name: string): string =>
  name.trim().replace(/\s+/g, ' ').normalize().toLowerCase();

export function findByName<Item extends Named>(
  items: readonly Item[],
  wanted: string,
): Item | undefined {
  const key = nameKey(wanted);
  return items.find(({ name }) => nameKey(name) === key);
}

export function searchByName<Item extends Named>(items: readonly Item[], query: string): Item[] {
  const key = nameKey(query);
  return items.filter(({ name }) => !key || nameKey(name).includes(key));
}

/** Gives `wanted`, or the first of "wanted (2)", "wanted (3)" and so on that is still free. */
export function createNameClaimer(present: readonly Named[]): (wanted: string) => string {
  const takenKeys = new Set(present.map(({ name }) => nameKey(name)));
  return (wanted) => {
    let name = wanted.trim().slice(0, NAME_LENGTH);
    for (let number = 2; takenKeys.has(nameKey(name)); number++) {
      const suffix = ` (${number})`;
      name = wanted.trim().slice(0, NAME_LENGTH - suffix.length) + suffix;
    }
    takenKeys.add(nameKey(name));
    return name;
  };
}

export const freeName = (present: readonly Named[], wanted: string): string =>
  createNameClaimer(present)(wanted);
