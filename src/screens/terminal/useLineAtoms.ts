import { atom, type Atom } from 'jotai';
import type { Log } from '../../engine/log/createLog';
import { createNarrowingFilter } from '../../engine/log/filterLines';
import type { LogLine } from '../../engine/log/logLine';
import { useEngine } from '../useEngine';
import { formatAtom, pausedLinesAtom, searchAtom } from './viewAtoms';

interface LineAtoms {
  /** The live log, or the moment at which it was paused. */
  heldAtom: Atom<readonly LogLine[]>;
  /** Those of them that pass the search. */
  shownAtom: Atom<readonly LogLine[]>;
  shownCountAtom: Atom<number>;
  errorCountAtom: Atom<number>;
  /** Lines that have come since the pause. */
  missedCountAtom: Atom<number>;
}

const newestId = (lines: readonly LogLine[]): number => lines.at(-1)?.id ?? 0;

function createLineAtoms({ linesAtom }: Log): LineAtoms {
  const filterLines = createNarrowingFilter();
  const heldAtom = atom((get) => get(pausedLinesAtom) ?? get(linesAtom));
  const shownAtom = atom((get) => {
    const search = get(searchAtom);
    if (!search) return get(heldAtom);
    return filterLines(get(heldAtom), { ...search, isHex: get(formatAtom).isHex });
  });
  return {
    heldAtom,
    shownAtom,
    shownCountAtom: atom((get) => get(shownAtom).length),
    errorCountAtom: atom((get) => get(linesAtom).filter(({ dir }) => dir === 'error').length),
    missedCountAtom: atom((get) => newestId(get(linesAtom)) - newestId(get(heldAtom))),
  };
}

const atomsByLog = new WeakMap<Log, LineAtoms>();

/** Shared by every part of the screen, so that the log is filtered once. */
export function useLineAtoms(): LineAtoms {
  const { log } = useEngine();
  const atoms = atomsByLog.get(log) ?? createLineAtoms(log);
  atomsByLog.set(log, atoms);
  return atoms;
}
