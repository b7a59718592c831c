const ROWS_PER_FRAME = 2;

export interface RowPacer {
  /** The channel whose slider is under a finger, or null. */
  hold(channel: number | null): void;
  /** Runs `show` now or, while another row is held, when this row's turn comes. */
  request(channel: number, show: () => void): void;
}

/** A stream can move every row at once. During a drag they take turns, so that it drops no frame. */
export function createRowPacer(onNextFrame: (task: () => void) => void): RowPacer {
  const waiting = new Map<number, () => void>();
  let held: number | null = null;

  function showSome(): void {
    for (const [channel, show] of [...waiting].slice(0, ROWS_PER_FRAME)) {
      waiting.delete(channel);
      show();
    }
    if (waiting.size > 0) onNextFrame(showSome);
  }

  return {
    hold: (channel) => void (held = channel),
    request(channel, show) {
      if (held === null || held === channel) return show();
      if (waiting.size === 0) onNextFrame(showSome);
      waiting.set(channel, show);
    },
  };
}
