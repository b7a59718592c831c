const SUSTAINED_MS = 200;
export const BACKLOG_LIMIT_MS = 200;
/** Bursts in a row that each find a longer backlog than the last. */
const GROWING_BURSTS = 2;

/** Tells a stream that outruns the wire from a burst of waypoints that merely takes a while. */
export function createStreamWatch(): (nowMs: number, backlogMs: number) => boolean {
  let firstMs = -Infinity;
  let lastMs = -Infinity;
  let backlogAtFirstMs = Infinity;
  let growingBursts = 0;

  return (nowMs, backlogMs) => {
    if (nowMs - lastMs >= SUSTAINED_MS) {
      // A slow sender can outrun a slower wire, with every gap longer than SUSTAINED_MS.
      growingBursts = backlogMs > backlogAtFirstMs ? growingBursts + 1 : 0;
      backlogAtFirstMs = backlogMs;
      firstMs = nowMs;
    }
    lastMs = nowMs;
    const sustained = nowMs - firstMs >= SUSTAINED_MS || growingBursts >= GROWING_BURSTS;
    return sustained && backlogMs > BACKLOG_LIMIT_MS;
  };
}
