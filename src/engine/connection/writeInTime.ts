import type { Clock } from '../../ports/clock';
import { messageOf } from '../../support/messageOf';
import { WRITE_TIMEOUT_MS, type SerialLink } from '../../ports/serial';

/** Calls `onSettled` with null, or with the cause. A late answer can follow a timeout. */
export function writeInTime(
  clock: Clock,
  link: SerialLink,
  bytes: Uint8Array,
  onSettled: (fault: string | null) => void,
): void {
  const written = link.write(bytes);
  // If the app itself stalled, the driver's answer is waiting to be heard, so it gets a turn.
  let cancelTimeout = clock.at(clock.nowMs() + WRITE_TIMEOUT_MS, () => {
    cancelTimeout = clock.at(clock.nowMs(), () =>
      onSettled(`no progress in ${WRITE_TIMEOUT_MS} ms`),
    );
  });

  function settle(fault: string | null): void {
    // In this order, so that the platform's alarm is not disarmed only to be armed again.
    onSettled(fault);
    cancelTimeout();
  }
  written.then(
    () => settle(null),
    (error) => settle(messageOf(error)),
  );
}
