import isEqual from 'fast-deep-equal';
import { v4 as uuid } from 'uuid';
import { MixSchema, movedJointIds, SWING, type Mix } from '../../model/drive/mix';
import { findByName } from '../../model/names';
import { check } from '../../support/check';
import { isWithin, outside, toward } from '../../support/range';
import { DONE, ok, refuse, type Result } from '../../support/result';
import { NO_DEVICE } from '../connection/createConnection';
import type { Context } from '../context';
import { nextCreatedAt } from '../library/documents/records';
import { SCREENS, type Input } from '../motion/inputs';
import type { Controls } from './controls';
import type { Dials } from './dials';

export type MixDraft = Pick<Mix, 'name' | 'low' | 'high'>;

export function createMixes(
  { clock, library, connection }: Context,
  dials: Dials,
  controls: Controls,
) {
  const { all, find, put, remove } = library.mixes;

  return {
    /** With no id it makes a new one. A joint that is the same in both extremes is left out. */
    save(id: string | null, { name, low, high }: MixDraft): Result<string> {
      const movedIds = movedJointIds({ low, high });
      const old = find(id ?? '');
      const origin = isEqual([old?.low, old?.high], [low, high])
        ? old?.origin
        : controls.standPose();
      const mix = check(MixSchema, {
        id: id ?? uuid(),
        name,
        low: Object.fromEntries(movedIds.map((jointId) => [jointId, low[jointId]])),
        high: Object.fromEntries(movedIds.map((jointId) => [jointId, high[jointId]])),
        ...(origin && Object.keys(origin).length > 0 && { origin }),
        createdAt: old?.createdAt ?? nextCreatedAt(all(), clock.wallMs()),
      });
      if (!mix.ok) return mix;
      if ((findByName(all(), name)?.id ?? id) !== id) return refuse('another mix has that name');
      if (movedIds.length === 0) return refuse('no joint differs between the two ends');
      put(mix.value);
      return ok(mix.value.id);
    },

    /** Returns its undo. */
    remove(id: string): Result<() => Result | void> {
      const mix = find(id);
      if (!mix) return refuse('that mix no longer exists');
      const robots = library.mixes.of(library.robots.openId());
      remove(mix);
      return ok(() =>
        findByName(all(), mix.name) ? refuse('another mix has that name') : robots.put(mix),
      );
    },

    /** Goes to a value from -1 to 1, over `timeMs`. Its wheels turn until the input is released. */
    set(id: string, value: number, options: { input?: Input; timeMs?: number } = {}): Result {
      const { input = SCREENS, timeMs = 0 } = options;
      const dial = dials.find({ kind: 'mix', id });
      if (!dial.ok) return dial;
      if (!isWithin(value, SWING)) return refuse(outside(find(id)!.name, value, SWING));
      if (!connection.isConnected()) return NO_DEVICE;
      const perMs = timeMs > 0 ? Math.abs(value - dial.value.read()) / timeMs : Infinity;
      dial.value.take({
        input,
        onReleased: timeMs > 0 ? dial.value.drop : undefined,
        turn: (from, elapsedMs) => (from === value ? null : toward(from, value, perMs * elapsedMs)),
      });
      return DONE;
    },

    /** Where it was set or, once its joints were taken, the value that fits them best. */
    read(id: string): number {
      const dial = dials.find({ kind: 'mix', id });
      return dial.ok ? dial.value.read() : 0;
    },
  };
}
