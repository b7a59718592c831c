import { atom, type Atom } from 'jotai/vanilla';
import type { Locks } from '../../model/wiring';
import type { Atoms } from '../atoms';
import { FROM_NEWER_RELEASE } from './documents/codec';
import { KINDS } from './documents/kinds';
import type { Saver, Unreadable } from './documents/saver';

/** The documents that could not be read. */
export interface SetAside {
  /** A sentence for each. */
  noticesAtom: Atom<string[]>;
  locksAtom: Atom<Locks>;
  /** Names no more those that neither guard anything nor await an update. They stay in the file. */
  dismiss(): void;
}

const CONSEQUENCES = new Map<object, string>([
  [KINDS.robot, 'Nothing moves until you choose the board in Settings.'],
  [KINDS.joint, 'It does not move until you save its set-up again.'],
  [KINDS.remote, 'Only approved senders may command.'],
]);

const kindOf = ({ key }: Unreadable) =>
  Object.values(KINDS).find(({ path }) => key.startsWith(path))!;

function describe(document: Unreadable): string {
  const kind = kindOf(document);
  const number = /\/(\d+)$/.exec(document.key)?.[1];
  const name = /"(?:name|label)":("[^"\\\p{C}]{1,64}")/u.exec(document.json)?.[1];
  const subject = [kind.title, number, name].filter(Boolean).join(' ');
  return `Set aside ${subject}: ${document.reason}. ${CONSEQUENCES.get(kind) ?? ''}`.trim();
}

function locksOf(documents: Unreadable[]): Locks {
  if (documents.some((one) => kindOf(one) === KINDS.robot)) return 'all';
  return (
    documents
      .filter((one) => kindOf(one) === KINDS.joint)
      // A joint that it mirrored would strain against it.
      .flatMap(({ key, json }) =>
        [key.slice(KINDS.joint.path.length), /"mirrors":(\d+)/.exec(json)?.[1] ?? []].flat(),
      )
      .map(Number)
  );
}

export const createSetAside = ({ unreadableAtom, save }: Saver, atoms: Atoms): SetAside => ({
  noticesAtom: atom((get) => get(unreadableAtom).map(describe)),
  locksAtom: atom((get) => locksOf(get(unreadableAtom))),
  dismiss: () =>
    save(
      atoms
        .get(unreadableAtom)
        .filter((one) => !CONSEQUENCES.has(kindOf(one)) && one.reason !== FROM_NEWER_RELEASE)
        .map(({ key }) => [key, null]),
    ),
});
