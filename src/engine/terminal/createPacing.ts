import type { Pace } from '../../model/terminal/pace';
import { DONE, refuse, type Result } from '../../support/result';
import type { Context } from '../context';
import { watchAnswers } from './answers';
import type { Job, Steps } from './createJobs';
import type { Message, Part } from './readInput';

const TURN_POLL_MS = 20;

type Write = (message: Message) => Result;

/** Sends parts one after another, with the delays and waits that the user has set. */
export type SendPaced = (job: Job, parts: Iterable<Part>, write: Write) => Steps;

export function createPacing(context: Context): SendPaced {
  const { clock, library, motion } = context;
  const answers = watchAnswers(context);
  /** Jobs take turns, or a repeat would land in the middle of a file. */
  let speaker: Job | null = null;

  /** One message at most waits in the queue, so that Cancel is prompt and a servo has its turn. */
  function* rest({ input }: Job, delayMs: number): Steps<void> {
    yield clock.nowMs();
    while (motion.crossesAtMs(input) === Infinity) yield Infinity;
    const untilMs = motion.crossesAtMs(input) + delayMs;
    while (delayMs > 0 && clock.nowMs() < untilMs) yield untilMs;
  }

  function* awaitAnswer(job: Job, { patienceS }: Pace): Steps<boolean> {
    const untilMs = motion.crossesAtMs(job.input) + patienceS * 1000;
    job.show({ isWaiting: true });
    while (!answers.hasCome() && clock.nowMs() < untilMs) yield untilMs;
    job.show({ isWaiting: false });
    return answers.hasCome();
  }

  function* sendPart(job: Job, { message, endsLine, sentShare }: Part, write: Write): Steps {
    if (!message.ok) return message;
    const { pace } = library.settings.get();
    const whole = message.value;
    // A board must never be left waiting with half a servo command.
    const isSpeltOut = pace.characterDelayMs > 0 && whole instanceof Uint8Array;
    answers.expect(pace);
    for (const piece of isSpeltOut ? Array.from(whole, (byte) => Uint8Array.of(byte)) : [whole]) {
      const written = write(piece);
      if (!written.ok) return written;
      yield* rest(job, isSpeltOut ? pace.characterDelayMs : 0);
    }
    job.show({ sentShare });
    if (!endsLine || sentShare === 1) return DONE;
    if (!(yield* awaitAnswer(job, pace))) {
      return refuse(`no ${pace.waitFor} came in ${pace.patienceS} s`);
    }
    if (pace.lineDelayMs > 0) yield* rest(job, pace.lineDelayMs);
    return DONE;
  }

  return function* (job, parts, write) {
    while (speaker?.isOpen()) yield clock.nowMs() + TURN_POLL_MS;
    speaker = job;
    for (const part of parts) {
      const sent = yield* sendPart(job, part, write);
      if (!sent.ok) return refuse(`line ${part.lineNumber}: ${sent.reason}`);
    }
    speaker = null;
    return DONE;
  };
}
