/** How to let go of each finger that a `FingerArea` follows. */
export const drags = new Set<() => void>();

let cancelCount = 0;

/** No finger drags anything further, until it has lifted and landed again. */
export const endDrags = (): void => drags.forEach((release) => release());

/** Ends the drags, and also the presses whose fingers have not lifted yet. */
export function cancelTouches(): void {
  cancelCount += 1;
  endDrags();
}

/** For a finger that lands now. The result says whether it has been cancelled since. */
export function watchForCancel(): () => boolean {
  const countOnLanding = cancelCount;
  return () => cancelCount !== countOnLanding;
}
