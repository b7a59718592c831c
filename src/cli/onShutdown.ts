export const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGQUIT'] as const;
/** Enough for a long line and the stop at 300 baud. A wedged driver would hold on for 30 s. */
const GRACE_MS = 12_000;

/** Runs `shutDown` once and exits, on a signal or a crash. A second Ctrl-C cannot cut it short. */
export function onShutdown(shutDown: () => Promise<void>): void {
  let isEnding = false;

  function end(exitCode: number): void {
    if (isEnding) return;
    isEnding = true;
    setTimeout(() => process.kill(process.pid, 'SIGKILL'), GRACE_MS);
    void shutDown().finally(() => process.exit(exitCode));
  }

  for (const signal of SIGNALS) process.on(signal, () => end(0));
  process.on('uncaughtException', (error) => {
    console.error(error);
    end(1);
  });
  ignoreOutputErrors();
}

/** A reader of the output that goes away is no reason to drop the machine. */
export function ignoreOutputErrors(): void {
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});
}
