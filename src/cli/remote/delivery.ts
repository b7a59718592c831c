import { setTimeout as sleep } from 'node:timers/promises';
import type { Link } from './link';
import { askStatus, type Status } from './status';

const QUESTION = /^\s*(PING|STATUS|LIMITS|ALIVE|(LIST|WATCH)(\s+[\d.]+)?)\s*$/i;
const CHECK_EVERY_MS = 500;
/** The device answers 50 times a second, and these checks must leave room for an ERR. */
const LEAST_GAP_MS = 25;
/** A second try would be counted behind the first lines, and so hide them. */
const ONE_TRY = { timeoutMs: 1000, retryMs: 1000 };

/** A good move gets no answer, so this reads the device's counters to learn what arrived. */
export type Delivery = ReturnType<typeof trackDelivery>;

interface Reading {
  status: Status;
  /** Lines sent before it, less the questions, which are neither forwarded nor rejected. */
  commandCount: number;
}

const missingCount = ({ commandCount, status }: Reading): number =>
  commandCount - status.forwarded - status.rejected;

/** `queries` must carry nothing else, so that its answers are told from the user's own. */
export function trackDelivery(queries: Link, known?: Status) {
  let commandCount = 0;
  let uncheckedCount = 0;
  let checkedAtMs = -Infinity;
  let timer: NodeJS.Timeout | null = null;
  let first: Reading | undefined;
  let last: Reading | undefined;
  let markBroken: (error: unknown) => void;
  /** Rejects when a check in the background gets no answer. */
  const broken = new Promise<never>((_, reject) => (markBroken = reject));
  broken.catch(() => {});

  // The first line does not wait for this: it may be a Stop.
  let checking: Promise<unknown> = Promise.resolve(known ?? askStatus(queries, ONE_TRY)).then(
    (status) => (first = { status, commandCount: 0 }),
    () => {},
  );

  async function checkNow(): Promise<{ lagMs: number }> {
    if (uncheckedCount > 0) {
      await sleep(Math.max(0, checkedAtMs + LEAST_GAP_MS - performance.now()));
      checkedAtMs = performance.now();
      uncheckedCount = 0;
      // Questions need only a sign of life, which is given even to a sender that may not command.
      if (commandCount === 0) await queries.ask('STATUS', 'STATUS');
      else last = { commandCount, status: await askStatus(queries) };
      first ??= last;
    }
    return { lagMs: last?.status.lagMs ?? 0 };
  }

  /** Resolves once the device has dealt with all that was sent, with how long its queue is. */
  function check(): Promise<{ lagMs: number }> {
    const checked = checking.then(checkNow);
    checking = checked;
    return checked;
  }

  return {
    check,
    broken,
    uncheckedCount: (): number => uncheckedCount,
    /** Counts a line sent as one datagram, which is then checked soon in the background. */
    noteSent(line: string): void {
      uncheckedCount++;
      if (!QUESTION.test(line)) commandCount++;
      timer ??= setTimeout(() => {
        timer = null;
        check().catch(markBroken);
      }, CHECK_EVERY_MS).unref();
    },
    /** For lines that never reached the board. Other senders can hide a loss on the network. */
    throwOnLoss(): void {
      if (!first || !last) return;
      const lostCount = missingCount(last) - missingCount(first);
      const replacedCount = last.status.replaced - first.status.replaced;
      if (lostCount > 0) throw new Error(`The network lost ${lostCount} of ${commandCount} lines.`);
      if (first.commandCount > 0) {
        throw new Error('The network lost an answer, so some lines may not have arrived.');
      }
      if (replacedCount > 0) {
        throw new Error(`The board fell behind, so newer moves replaced ${replacedCount} others.`);
      }
    },
  };
}
