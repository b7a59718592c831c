import type { Clock } from '../../ports/clock';

const SLICE_MS = 4;

/** Lets moves, input and screens have the thread between slices. */
export async function runInSlices<Value>(
  clock: Clock,
  work: Iterator<void, Value>,
): Promise<Value> {
  for (;;) {
    const endMs = clock.nowMs() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (clock.nowMs() < endMs);
    await new Promise<void>((resume) => clock.at(clock.nowMs(), resume));
  }
}
