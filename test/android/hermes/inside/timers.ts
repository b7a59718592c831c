import { guard, thread } from './thread';

const FRAME_MS = 1000 / 60;
const PRIORITIES = { Immediate: 1, UserBlocking: 2, Normal: 3, Low: 4, Idle: 5 };

export const queueMicrotask = (run: () => void) =>
  globalThis.HermesInternal.enqueueJob(() => guard(run));

function scheduleCallback(priority: number, callback) {
  const task = { callback };
  thread.render(priority, function run() {
    const rest = task.callback?.(false);
    if (typeof rest !== 'function' || !task.callback) return;
    task.callback = rest;
    thread.render(priority, run);
  });
  return task;
}

const cancelCallback = (task) => (task.callback = null);

export const idleCallbacks = {
  requestIdleCallback: (run) =>
    scheduleCallback(PRIORITIES.Idle, () => void run({ timeRemaining: () => 50 })),
  cancelIdleCallback: cancelCallback,
};

export const nativeRuntimeScheduler = {
  ...Object.fromEntries(
    Object.entries(PRIORITIES).map(([name, priority]) => [`unstable_${name}Priority`, priority]),
  ),
  unstable_scheduleCallback: scheduleCallback,
  unstable_cancelCallback: cancelCallback,
  unstable_getCurrentPriorityLevel: () => PRIORITIES.Normal,
  unstable_shouldYield: thread.hasDueTask,
  unstable_requestPaint() {},
  unstable_now: thread.nowMs,
};

/** Android fires JavaScript's timers with its frames, and so none while the app is out of front. */
export function createTimers(isInFront: () => boolean) {
  const cancels = new Map<number, () => void>();
  const frozen: (() => void)[] = [];
  let lastId = 0;

  function start(run: () => void, delayMs: number, repeats: boolean, id = ++lastId) {
    function fire() {
      if (!cancels.has(id)) return;
      if (!isInFront()) return void frozen.push(fire);
      cancels.delete(id);
      if (repeats) start(run, delayMs, repeats, id);
      run();
    }
    const frame = Math.floor((thread.nowMs() + delayMs) / FRAME_MS + 1e-6) + 1;
    cancels.set(id, thread.at(frame * FRAME_MS, fire));
    return id;
  }

  function clear(id: number) {
    cancels.get(id)?.();
    cancels.delete(id);
  }

  return {
    thaw: () => frozen.splice(0).forEach((fire) => thread.at(thread.nowMs(), fire)),
    globals: {
      setTimeout: (run, delayMs = 0, ...args) => start(() => run(...args), delayMs, false),
      setInterval: (run, delayMs = 0) => start(run, delayMs, true),
      requestAnimationFrame: (run) => start(() => run(thread.nowMs()), 0, false),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
    },
  };
}
