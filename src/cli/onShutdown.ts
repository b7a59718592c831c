import { constants } from 'node:os';

/**
 * Every signal that would end the process and that it can outlive, where this system has it. A
 * profiler needs SIGPROF for itself.
 */
export const SIGNALS =
  'INT TERM HUP QUIT BREAK ABRT ALRM VTALRM PROF USR2 XCPU IO PWR STKFLT SYS TRAP'
    .split(' ')
    .map((name) => `SIG${name}` as NodeJS.Signals)
    .filter((signal) => signal in constants.signals)
    .filter((signal) => signal !== 'SIGPROF' || !/prof/.test(process.execArgv.join()));
/** Enough for a long line and the stop at 300 baud. A wedged driver would hold on for 30 s. */
const GRACE_MS = 12_000;

/**
 * Runs `shutDown` once and exits, on a signal or a crash. A second Ctrl-C cannot cut it short.
 * Ctrl-Z waits for `halt`, since a suspended process can stop nothing.
 */
export function onShutdown(
  shutDown: () => Promise<void>,
  halt = async (): Promise<void> => {},
): void {
  let isEnding = false;

  function end(exitCode: number): void {
    if (isEnding) return;
    isEnding = true;
    setTimeout(() => process.kill(process.pid, 'SIGKILL'), GRACE_MS);
    void shutDown().finally(() => process.exit(exitCode));
  }

  for (const signal of SIGNALS) process.on(signal, () => end(0));
  process.on('SIGTSTP', () => void halt().finally(() => process.kill(process.pid, 'SIGSTOP')));
  process.on('uncaughtException', (error) => {
    end(1);
    console.error(error);
  });
  ignoreOutputErrors();
}

/** A reader of the output that goes away is no reason to drop the machine. */
export function ignoreOutputErrors(): void {
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});
}
