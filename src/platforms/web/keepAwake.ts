import type { ScreenPorts } from '../../ports/screen';

export function createWebKeepAwake(): ScreenPorts['keepAwake'] {
  let isWanted = false;
  let held: Promise<WakeLockSentinel | null> = Promise.resolve(null);

  function apply(): void {
    held = held
      .then(async (lock) => {
        await lock?.release();
        return isWanted && !document.hidden ? navigator.wakeLock.request() : null;
      })
      // A browser may refuse, as on a low battery. The app runs on with the screen off.
      .catch(() => null);
  }

  // The browser drops the lock whenever the tab is hidden.
  document.addEventListener('visibilitychange', apply);

  return {
    setScreenOn(on) {
      isWanted = on;
      apply();
    },
  };
}
