/** Long work that yields wherever it can be paused: on a phone, about once a millisecond. */
export type Work<Value> = Generator<void, Value>;

/** For a process that moves no servo meanwhile. */
export function runAtOnce<Value>(work: Work<Value>): Value {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
