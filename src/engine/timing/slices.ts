import type { Clock } from '../../ports/clock';
import type { Work } from '../../support/work';

const SLICE_MS = 4;

/** Lets moves, input and screens have the thread between slices. */
export async function runInSlices<Value>(clock: Clock, work: Work<Value>): Promise<Value> {
  for (;;) {
    const endMs = clock.nowMs() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (clock.nowMs() < endMs);
    await new Promise<void>((resume) => clock.at(clock.nowMs(), resume));
  }
}
