import { constants } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { createNodeClock } from '../../platforms/node/clock';
import { messageOf } from '../../support/messageOf';
import { ignoreOutputErrors, SIGNALS } from '../onShutdown';
import type { Delivery } from '../remote/delivery';
import { isRefusal, type Link } from '../remote/link';
import { explainRefusal } from '../remote/refusals';
import type { PlannedLines } from './planLines';
import { showProgress } from './progress';
import { sendOnTime } from './sendOnTime';
import { stopDevice } from './stopDevice';

interface Device {
  moves: Link;
  /** Apart from the moves, so that no late refusal can pass for the answer to Stop. */
  stops: Link;
  delivery: Delivery;
}

type Interruption = { signal: NodeJS.Signals } | { fault: string };

/** Plays to the end, or stops the servos at the first fault or signal. Returns the exit code. */
export async function playLines(
  { moves, stops, delivery }: Device,
  { lines, totalMs }: PlannedLines,
): Promise<number> {
  let lastText = '';
  const interrupted = new Promise<Interruption>((interrupt) => {
    for (const signal of SIGNALS) process.on(signal, () => interrupt({ signal }));
    delivery.broken.catch((error) => interrupt({ fault: messageOf(error) }));
    moves.onMessage((text) => {
      if (!isRefusal(text)) return;
      interrupt({ fault: `After ${lastText}, ${explainRefusal(moves.name, text)}` });
    });
  });
  ignoreOutputErrors();

  const sending = sendOnTime(createNodeClock(), lines, (text) => {
    moves.send((lastText = text));
    delivery.noteSent(text);
  });
  const progress = showProgress(totalMs, sending.playedMs);
  const drained = sending.done.then(delivery.check).then(
    ({ lagMs }) => sleep(lagMs, null),
    (error): Interruption => ({ fault: messageOf(error) }),
  );
  const cause = await Promise.race([interrupted, drained]);
  sending.cancel();
  progress.end();

  if (cause === null) {
    delivery.throwOnLoss();
    return 0;
  }
  if ('fault' in cause) console.error(`error: ${cause.fault}`);
  const stopped = await stopDevice(stops, {
    forEver: 'signal' in cause && cause.signal === 'SIGINT',
  });
  return stopped && 'signal' in cause ? 128 + constants.signals[cause.signal] : 1;
}
