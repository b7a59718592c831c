import type { Cancel } from '../../../support/cancel';
import type { Clock } from '../../../ports/clock';
import { createListeners } from '../../../support/listeners';
import { isInFront, onReturnToFront } from '../appFront';
import NativeNetworks from '../specs/NativeNetworks';
import { chooseAddress, type Route } from './chooseAddress';

/** Android announces nothing when the phone's own hotspot comes or goes. */
export const HOTSPOT_POLL_MS = 3000;

export interface RouteWatch {
  read(): Promise<Route>;
  onChange(listener: () => void): Cancel;
}

/** Out of front it polls only while `isServing`. */
export function watchRoute(clock: Clock, isServing: () => boolean): RouteWatch {
  const changes = createListeners();
  let lastSeen: string | null = null;
  let cancelPoll: Cancel | null = null;

  const read = async (): Promise<Route> => chooseAddress(await NativeNetworks.listAddresses());

  function look(): void {
    cancelPoll?.();
    if (isInFront() || isServing()) cancelPoll = clock.at(clock.nowMs() + HOTSPOT_POLL_MS, look);
    read().then(
      (route) => {
        const previous = lastSeen;
        lastSeen = JSON.stringify(route);
        if (lastSeen !== previous) changes.notify();
      },
      // Listeners ask for themselves, and so meet the error where it can be shown.
      changes.notify,
    );
  }

  NativeNetworks.onChange(look);
  onReturnToFront(look);
  // Without Android's callbacks, polling still finds every change.
  NativeNetworks.watch().then(look, look);
  return { read, onChange: changes.add };
}
