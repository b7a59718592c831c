import { atom } from 'jotai/vanilla';
import { channelsOf } from '../../model/boards/board';
import { outside } from '../../support/range';
import { DONE, ok, refuse, type Result } from '../../support/result';
import { NO_DEVICE } from '../connection/createConnection';
import type { Context } from '../context';

export interface ScanState {
  /** From 0 to 1. */
  doneShare: number;
  found: number[];
}

/** Finds the servos on a bus, and gives one a new ID. Neither moves anything. */
export function createScan({ clock, atoms, joints, connection, motion }: Context) {
  const { poller } = motion;
  /** Null unless a scan is under way. */
  const scanAtom = atom<ScanState | null>(null);
  let isInterrupted = false;
  motion.events.on('halted', () => (isInterrupted = true));
  motion.events.on('reset', () => (isInterrupted = true));

  const heardSince = (sinceMs: number): number[] =>
    [...poller.servos.values()]
      .flatMap(({ channel, measuredAtMs }) => (measuredAtMs >= sinceMs ? channel : []))
      .sort((a, b) => a - b);

  function show(ids: number[]): void {
    const spare = ids.filter((id) => joints.wiring().channels.get(id)?.isSpare);
    if (spare.length > 0) joints.save(...spare.map(joints.wiring().jointAt));
  }

  async function search(): Promise<Result<number[]>> {
    const { profile } = joints.wiring();
    if (!connection.isConnected()) return NO_DEVICE;
    if (!profile.hasFeedback) return refuse(`${profile.label} cannot be asked what servos it has`);
    if (atoms.get(scanAtom)) return refuse('a scan is under way');
    const ids = channelsOf(profile);
    const startMs = clock.nowMs();
    isInterrupted = false;
    for (let index = 0; index < ids.length && !isInterrupted; index++) {
      atoms.set(scanAtom, { doneShare: index / ids.length, found: heardSince(startMs) });
      await poller.measure([ids[index] as number]);
    }
    atoms.set(scanAtom, null);
    return isInterrupted ? refuse('the scan was stopped') : ok(heardSince(startMs));
  }

  return {
    scanAtom,

    /** Each servo that is found gets a row. */
    async scan(): Promise<Result<number[]>> {
      const found = await search();
      if (found.ok) show(found.value);
      return found;
    },

    /** Only with one servo on the bus, since all that share its ID would take the new one. */
    async setId(id: number): Promise<Result> {
      const { channels, profile } = joints.wiring();
      if (!channels.has(id)) return refuse(outside('ID', id, profile.channels));
      const found = await search();
      if (!found.ok) return found;
      const [from, ...others] = found.value;
      if (from === undefined)
        return refuse('no servo answers. Two with the same ID drown each other out');
      if (others.length > 0)
        return refuse(`servos ${found.value.join(', ')} answer: connect only the one to change`);
      const frames = from === id ? [] : motion.encodeRenumbering(from, id);
      if (!frames) return refuse(`the app cannot set the ID of ${profile.label}`);
      await Promise.all(frames.map(poller.tell));
      // Its silence under the old ID is no alarm.
      poller.servos.delete(from);
      motion.board.grips.delete(from);
      const askedAtMs = clock.nowMs();
      for (let tries = 0; tries < 10 && !heardSince(askedAtMs).includes(id); tries++)
        await poller.measure([id]);
      if (!heardSince(askedAtMs).includes(id))
        return refuse(`the servo does not answer as ${id}. Scan to find it`);
      show([id]);
      return DONE;
    },
  };
}
