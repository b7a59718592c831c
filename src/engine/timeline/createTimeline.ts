import { createThinner } from '../../model/timeline/thinning';
import type { KeyList } from '../../model/timeline/keyList';
import type { Sample } from '../../model/timeline/keyPage';
import { toleranceOf } from '../../model/timeline/lanes';
import { withTracks, type LaneId } from '../../model/timeline/track';
import { refuse, type Result } from '../../support/result';
import type { Work } from '../../support/work';
import { stageOf, type Context } from '../context';
import type { Sequences } from '../library/sequences/createSequences';
import { runInSlices } from '../timing/slices';

const SAMPLES_A_SLICE = 100;

function* thin(samples: Iterable<Sample>, tolerance: number): Work<KeyList> {
  const thinner = createThinner(tolerance);
  let count = 0;
  for (const { atMs, value } of samples) {
    thinner.add(Math.round(atMs), value);
    if (++count % SAMPLES_A_SLICE === 0) yield void thinner.soFar();
  }
  return thinner.soFar();
}

export function createTimeline(context: Context, sequences: Sequences) {
  return {
    /** Thins samples, which are in order and within the lane's range, into all of its keys. */
    async writeLane(
      id: string,
      lane: LaneId,
      samples: Iterable<Sample>,
      tolerance = toleranceOf(lane, stageOf(context)),
    ): Promise<Result> {
      const keys = await runInSlices(context.clock, thin(samples, tolerance));
      const sequence = context.library.sequences.find(id);
      if (!sequence) return refuse('that sequence no longer exists');
      return sequences.edit(
        sequence,
        sequence.steps,
        withTracks(sequence.tracks, [{ lane, keys }]),
      );
    },
  };
}
