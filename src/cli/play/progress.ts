import type { Cancel } from '../../support/cancel';

const BAR_WIDTH = 24;

/** Follows the clock: as a bar on a terminal, and anywhere else as a line for each tenth. */
export function showProgress(totalMs: number, playedMs: () => number): Cancel {
  const { stderr } = process;
  let shownTenth = -1;

  function draw(): void {
    const done = totalMs > 0 ? playedMs() / totalMs : 1;
    const times = `${(playedMs() / 1000).toFixed(1)} of ${(totalMs / 1000).toFixed(1)} s`;
    const text = `${String(Math.floor(done * 100)).padStart(3)}%  ${times}`;
    const bar = '#'.repeat(Math.round(done * BAR_WIDTH)).padEnd(BAR_WIDTH);
    if (stderr.isTTY) stderr.write(`\r[${bar}] ${text}`);
    else if (Math.floor(done * 10) > shownTenth) stderr.write(`${text}\n`);
    shownTenth = Math.floor(done * 10);
  }

  const timer = setInterval(draw, 100);
  return () => {
    clearInterval(timer);
    draw();
    if (stderr.isTTY) stderr.write('\n');
  };
}
