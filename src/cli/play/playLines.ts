import { constants } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { createPacer } from '../../engine/player/pacer';
import { createNodeClock } from '../../platforms/node/clock';
import { messageOf } from '../../support/result';
import { ignoreOutputErrors, SIGNALS } from '../onShutdown';
import type { Address } from '../remote/address';
import type { Delivery } from '../remote/delivery';
import { askToStop, isRefusal, openLink, type Link } from '../remote/link';
import { explainRefusal } from '../remote/refusals';
import type { PlannedLines } from './planLines';
import { showProgress } from './progress';

/** Well within the 500 ms of silence after which the device stops this sender's wheels. */
const ALIVE_EVERY_MS = 150;

type Interruption = { signal: NodeJS.Signals } | { fault: string };

/** Sends Stop until it is answered, and says how that went. Returns whether the board was told. */
async function stopDevice(link: Link, { forEver }: { forEver: boolean }): Promise<boolean> {
  let answer = await askToStop(link).catch(() => null);
  if (answer === null && forEver) {
    console.error(`No answer from ${link.name} yet. Still sending Stop; Ctrl-C gives up.`);
    process.once('SIGINT', () => {
      console.error('Gave up. The servos may still be moving.');
      process.exit(1);
    });
    answer = await askToStop(link, { timeoutMs: Infinity });
  }
  if (answer !== null && !isRefusal(answer)) {
    console.error('Stopped.');
    return true;
  }
  const cause = answer === null ? 'Stop got no answer.' : explainRefusal(link.name, answer);
  console.error(`${cause} The servos may still be moving.`);
  return false;
}

/** Plays to the end, or stops the servos at the first fault or signal. Returns the exit code. */
export async function playLines(
  address: Address,
  delivery: Delivery,
  { lines, totalMs }: PlannedLines,
): Promise<number> {
  const moves = await openLink(address);
  // Apart from the moves, so that no late refusal can pass for the answer to Stop.
  const stops = await openLink(address);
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

  let last = { startMs: 0, lastsMs: 0 };
  let finish: () => void;
  const sent = new Promise<void>((resolve) => (finish = resolve));
  const pacer = createPacer(createNodeClock(), () => {
    const line = lines.next();
    if (line.done) {
      finish();
      return null;
    }
    const { text, lastsMs } = line.value;
    if (text !== null) {
      moves.send((lastText = text));
      delivery.noteSent(text);
    }
    last = { startMs: last.startMs + last.lastsMs, lastsMs };
    return lastsMs;
  });
  moves.send('ALIVE');
  const heartbeat = setInterval(moves.send, ALIVE_EVERY_MS, 'ALIVE');
  pacer.start();
  const endProgress = showProgress(totalMs, () => last.startMs + last.lastsMs * pacer.frameShare());
  const drained = sent.then(delivery.check).then(
    ({ lagMs }) => sleep(lagMs, null),
    (error): Interruption => ({ fault: messageOf(error) }),
  );
  const cause = await Promise.race([interrupted, drained]);
  pacer.stop();
  clearInterval(heartbeat);
  endProgress();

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
