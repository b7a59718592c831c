import { atom, type Atom } from 'jotai/vanilla';
import type { Engine } from '../engine/createEngine';
import { formatCode } from '../model/sharing';
import type { Cancel } from '../support/cancel';
import { printable } from './remote/refusals';

type Print = (line: string) => void;
type Narrate = <Value>(
  source: Atom<Value>,
  describe: (value: Value) => string | string[] | null,
) => Cancel;

/** Prints each line of a description as it becomes true. */
export const narratorOf =
  ({ atoms }: Engine, print: Print): Narrate =>
  (source, describe) => {
    let last: string[] = [];
    function printNew(): void {
      const lines = [describe(atoms.get(source)) ?? last].flat();
      for (const line of new Set(lines)) if (!last.includes(line)) print(line);
      last = lines;
    }
    printNew();
    return atoms.sub(source, printNew);
  };

export function narrateSharing(engine: Engine, print: Print): Cancel {
  const { faultAtom, pairings } = engine.sharing;
  const linesAtom = atom((get) => {
    const [code, fault] = [get(pairings.codeAtom), get(faultAtom)];
    const guests = get(engine.screens.viewersAtom).flatMap(({ guest }) => guest ?? []);
    return [
      ...(fault ? [`Cannot share: ${fault} (retrying)`] : []),
      ...get(pairings.allAtom).map(({ name }) => `Paired with ${printable(name)}`),
      ...(code ? [`Pairing code: ${formatCode(code)}`] : []),
      ...guests.map(({ name }) => `${printable(name)} has connected`),
    ];
  });
  return narratorOf(engine, print)(linesAtom, (lines) => lines);
}
