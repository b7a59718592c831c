/** Hermes runs these one at a time, with all pending microtasks in between. */
const { setImmediate: nextTurn } = globalThis;

const START_WALL_MS = Date.UTC(2027, 0, 1);
/** Another thread's answer takes a moment, so work that is done in slices lets renders start. */
const HANDOVER_MS = 0.1;
const realNowMs = Date.now;

/** Soonest first. */
const tasks: { dueMs: number; run: () => void }[] = [];
/** React's, most urgent first. As on a phone, they wait for every native event and timer. */
const renders: { priority: number; run: () => void }[] = [];

let clockMs = 0;
/** When the app's own code last began to run, or null while it does not. */
let busySinceMs: number | null = null;

function insert<Item>(queue: Item[], item: Item, isLater: (other: Item) => boolean) {
  const later = queue.findIndex(isLater);
  queue.splice(later < 0 ? queue.length : later, 0, item);
  return () => void (queue.includes(item) && queue.splice(queue.indexOf(item), 1));
}

function stopCounting() {
  const spentMs = realNowMs() - busySinceMs;
  busySinceMs = null;
  thread.busyMs += spentMs;
  if (thread.isTimed) clockMs += spentMs;
}

/**
 * The phone's JavaScript thread and its clock. Idle time is skipped. Work takes no time either,
 * so that tests are exact, unless `isTimed`: then it takes as long as Hermes took.
 */
export const thread = {
  isTimed: false,
  busyMs: 0,
  longestTaskMs: 0,
  realNowMs,
  nowMs: () => clockMs + (thread.isTimed && busySinceMs !== null ? realNowMs() - busySinceMs : 0),
  wallMs: () => START_WALL_MS + Math.floor(thread.nowMs()),
  at(wantedMs: number, run: () => void) {
    const dueMs = thread.isTimed ? Math.max(wantedMs, thread.nowMs() + HANDOVER_MS) : wantedMs;
    return insert(tasks, { dueMs, run }, (other) => other.dueMs > dueMs);
  },
  render: (priority: number, run: () => void) =>
    insert(renders, { priority, run }, (other) => other.priority > priority),
  hasDueTask: () => tasks[0]?.dueMs <= thread.nowMs(),
};

/** As React Native does with what a task throws. */
export function guard(run: () => void) {
  try {
    run();
  } catch (error) {
    globalThis.ErrorUtils.reportFatalError(error);
  }
}

/** Resolves once `run` and the microtasks that follow from it are done. */
export const runTask = (run: () => void) =>
  new Promise<void>((resolve) => {
    const busyBeforeMs = thread.busyMs;
    nextTurn(() => {
      stopCounting();
      thread.longestTaskMs = Math.max(thread.longestTaskMs, thread.busyMs - busyBeforeMs);
      resolve();
    });
    busySinceMs = realNowMs();
    guard(run);
  });

export async function pass(durationMs: number) {
  const endMs = clockMs + durationMs;
  for (;;) {
    const canRender = renders.length > 0 && clockMs <= endMs && !thread.hasDueTask();
    if (canRender) await runTask(renders.shift().run);
    else if (tasks[0]?.dueMs <= endMs) {
      clockMs = Math.max(clockMs, tasks[0].dueMs);
      await runTask(tasks.shift().run);
    } else break;
  }
  clockMs = Math.max(clockMs, endMs);
}

/** For a stand-in of native code, whose time would say nothing of the app's. */
export const uncounted =
  (standIn) =>
  (...args) => {
    if (busySinceMs === null) return standIn(...args);
    stopCounting();
    try {
      return standIn(...args);
    } finally {
      busySinceMs = realNowMs();
    }
  };
