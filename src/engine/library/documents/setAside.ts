import { atom } from 'jotai/vanilla';
import type { Locks } from '../../../model/joints/wiring';
import { FROM_NEWER_RELEASE } from './codec';
import { DEVICE, isOfKind, KINDS, placeOf } from './kinds';
import type { Keeping } from './records';
import type { Unreadable } from './saver';

const CONSEQUENCES = new Map<object, string>([
  [KINDS.robot, 'Nothing moves until you choose the board in Settings.'],
  [KINDS.joints, 'It does not move until you save its set-up again.'],
  [KINDS.remote, 'Only approved senders may command.'],
]);

const kindOf = ({ key }: Unreadable) => Object.values(KINDS).find((kind) => isOfKind(key, kind))!;

function describe(document: Unreadable): string {
  const kind = kindOf(document);
  const number = /\/(\d+)$/.exec(document.key)?.[1];
  const name = /"(?:name|label)":("[^"\\\p{C}]{1,64}")/u.exec(document.json)?.[1];
  const subject = [kind.title, number, name].filter(Boolean).join(' ');
  return `Set aside ${subject}: ${document.reason}. ${CONSEQUENCES.get(kind) ?? ''}`.trim();
}

export function locksOf(documents: Unreadable[]): Locks {
  if (documents.some((one) => kindOf(one) === KINDS.robot)) return 'all';
  return (
    documents
      .filter((one) => kindOf(one) === KINDS.joints)
      // A joint that it mirrored would strain against it.
      .flatMap(({ key, json }) => [
        placeOf(key).id,
        ...[...json.matchAll(/"(?:channel|mirrors)":(\d+)/g)].map((found) => found[1]),
      ])
      .map(Number)
  );
}

/** The device's and the open robot's documents that could not be read, with a sentence for each. */
export function createSetAside({ saver, atoms, openIdAtom }: Keeping) {
  const documentsAtom = atom((get) =>
    get(saver.unreadableAtom).filter(({ key }) =>
      [DEVICE, get(openIdAtom)].includes(placeOf(key).owner),
    ),
  );
  return {
    noticesAtom: atom((get) => get(documentsAtom).map(describe)),
    locksAtom: atom((get) => locksOf(get(documentsAtom))),
    /** Names no more those that neither guard anything nor await an update. They stay in the file. */
    dismiss: (): void =>
      saver.save(
        atoms
          .get(documentsAtom)
          .filter((one) => !CONSEQUENCES.has(kindOf(one)) && one.reason !== FROM_NEWER_RELEASE)
          .map(({ key }) => [key, null]),
      ),
  };
}
