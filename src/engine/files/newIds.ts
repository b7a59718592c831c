import isEqual from 'fast-deep-equal';
import { v4 as uuid } from 'uuid';
import type { Control, Job } from '../../model/drive/controls';
import { createNameClaimer } from '../../model/names';
import type { Show } from '../../model/sequences/show';
import type { Track } from '../../model/timeline/track';

/** From the id that a thing has in a file to the one that it has in the robot that takes it in. */
export type NewIds = Record<'pose' | 'mix' | 'sequence' | 'show', Map<string, string>>;

/**
 * Gives those that are to be added, under names that are free. One whose id now stands for something
 * else gets another, which is noted in `newIds`.
 */
export function planItems<Item extends { id: string; name: string; createdAt: number }>(
  present: readonly Item[],
  given: readonly Item[] = [],
  newIds: Map<string, string>,
): Item[] {
  const presentById = new Map(present.map((one) => [one.id, one]));
  const claimName = createNameClaimer(present);
  const areAlike = (one: Item, other: Item): boolean =>
    isEqual({ ...one, id: other.id, name: other.name, createdAt: other.createdAt }, other);

  return given.flatMap((one) => {
    const holder = presentById.get(one.id);
    const alike = holder && [holder, ...present].find((other) => areAlike(one, other));
    const id = alike?.id ?? (holder ? uuid() : one.id);
    newIds.set(one.id, id);
    return alike ? [] : { ...one, id, name: claimName(one.name) };
  });
}

const renewed = <Id extends string | null>(id: Id, newIds: Map<string, string>): Id | string =>
  (id !== null && newIds.get(id)) || id;

function renewedJob(job: Job, newIds: NewIds): Job {
  if (job.kind !== 'gaits')
    return 'id' in job ? { ...job, id: renewed(job.id, newIds[job.kind]) } : job;
  const gait = (id: string | null): string | null => renewed(id, newIds.sequence);
  return { ...job, low: gait(job.low), high: gait(job.high), stand: gait(job.stand) };
}

/** Each still refers to what it did in the file. */
export const withNewIds = {
  track: (track: Track, newIds: NewIds): Track =>
    typeof track.lane === 'string' ? { ...track, lane: renewed(track.lane, newIds.mix) } : track,

  control: (control: Control, newIds: NewIds): Control => ({
    ...control,
    job: control.job && renewedJob(control.job, newIds),
  }),

  show(show: Show, newIds: NewIds): Show {
    const playing = <Part extends { sequenceId: string }>(part: Part): Part => ({
      ...part,
      sequenceId: renewed(part.sequenceId, newIds.sequence),
    });
    const parkPoseId = renewed(show.parkPoseId, newIds.pose);
    return { ...show, acts: show.acts.map(playing), idles: show.idles.map(playing), parkPoseId };
  },
};
