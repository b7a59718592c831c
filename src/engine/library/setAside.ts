import { atom } from 'jotai/vanilla';
import type { Locks } from '../../model/wiring';
import type { Atoms } from '../context';
import { FROM_NEWER_RELEASE } from './documents/codec';
import { KINDS } from './documents/kinds';
import type { Saver, Unreadable } from './documents/saver';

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

export type SetAside = ReturnType<typeof createSetAside>;

/** The documents that could not be read, with a sentence for each. */
export const createSetAside = ({ unreadableAtom, save }: Saver, atoms: Atoms) => ({
  noticesAtom: atom((get) => get(unreadableAtom).map(describe)),
  locksAtom: atom((get) => locksOf(get(unreadableAtom))),
  /** Names no more those that neither guard anything nor await an update. They stay in the file. */
  dismiss: (): void =>
    save(
      atoms
        .get(unreadableAtom)
        .filter((one) => !CONSEQUENCES.has(kindOf(one)) && one.reason !== FROM_NEWER_RELEASE)
        .map(({ key }) => [key, null]),
    ),
});
