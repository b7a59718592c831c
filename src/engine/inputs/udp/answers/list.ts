import { atom } from 'jotai/vanilla';
import { isAxis } from '../../../../model/drive/controls';
import { steerableChannels, type WiredJoint } from '../../../../model/joints/wiring';
import { MAX_DATAGRAM_BYTES, type Peer } from '../../../../ports/udp';
import { outside } from '../../../../support/range';
import { DONE, refuse, type Result } from '../../../../support/result';
import { encodeText } from '../../../../support/text';
import type { Context } from '../../../context';
import type { RemoteParts } from '../createRemote';
import type { Names } from '../read/names';
import { createOutbox } from './outbox';

const BYTES_PER_SECOND = 32_768;
const ROOM_BYTES = MAX_DATAGRAM_BYTES - 'LIST {"page":9999,"pages":9999}'.length;

type Lists = Record<string, unknown[]>;

/** What `SET` would take for it: its name or, if that does not single it out, its channel. */
export function labelOf(wired: WiredJoint, names: Names): string {
  const { name, channel } = wired.joint;
  function singlesOut(label: string): boolean {
    const found = names.jointOrMix(label);
    return found.ok && found.value === wired;
  }
  return [name, String(channel)].find(singlesOut) ?? `#${channel}`;
}

/** Each page is whole JSON, so that it can be read without the others. */
function paginate(lists: Lists): string[] {
  const pages: Lists[] = [{}];
  let leftBytes = ROOM_BYTES;
  for (const [key, items] of Object.entries(lists)) {
    const keyBytes = `,"${key}":[]`.length;
    for (const item of items) {
      const itemBytes = encodeText(JSON.stringify(item)).length + 1;
      leftBytes -= itemBytes + (pages.at(-1)![key] ? 0 : keyBytes);
      if (leftBytes < 0) {
        pages.push({});
        leftBytes = ROOM_BYTES - keyBytes - itemBytes;
      }
      (pages.at(-1)![key] ??= []).push(item);
    }
  }
  return pages.map(
    (page, index) => `LIST ${JSON.stringify({ page: index + 1, pages: pages.length, ...page })}`,
  );
}

/** Answers `LIST`, with one page or, for null, with as many as the budget allows. */
export function createLister(
  context: Context,
  { server, names }: RemoteParts,
): (peer: Peer, page: number | null) => Result {
  const { atoms, library, joints } = context;
  const outbox = createOutbox(context, server, BYTES_PER_SECOND);

  function describeJoint(wired: WiredJoint): object {
    const scale = wired.scaleIn('degrees');
    return {
      name: labelOf(wired, names),
      channel: wired.joint.channel,
      unit: scale.name,
      ...scale.range(wired.rangeUs),
      home: scale.show(wired.joint.homeUs),
    };
  }

  const namesOf = (items: readonly { name: string }[]): string[] => items.map(({ name }) => name);
  const pagesAtom = atom((get) =>
    paginate({
      joints: steerableChannels(get(joints.wiringAtom)).map(describeJoint),
      mixes: namesOf(get(library.mixes.atom)),
      poses: namesOf(get(library.poses.atom)),
      sequences: namesOf(get(library.sequences.atom)),
      shows: namesOf(get(library.shows.atom)),
      controls: get(library.controls.atom).flatMap(({ id, job, springs }) =>
        job ? { name: id, job: job.kind, springs: springs || !isAxis(id) } : [],
      ),
    }),
  );

  return (peer, page) => {
    const pages = atoms.get(pagesAtom);
    if (page !== null && !pages[page - 1])
      return refuse(outside('page', page, { min: 1, max: pages.length }));
    for (const text of page === null ? pages : pages.slice(page - 1, page)) {
      if (!outbox.hasRoom()) break;
      outbox.send(peer, text);
    }
    return DONE;
  };
}
