import type { Clock } from '../../../ports/clock';

const MAX_ANSWERS_PER_SECOND = 50;
/** What answers may weigh beyond what was received, so that the server is no amplifier. */
const SPARE_BYTES_PER_SECOND = 4096;

export function createAnswerBudget(clock: Clock) {
  const sentAtMs = new Array<number>(MAX_ANSWERS_PER_SECOND).fill(-Infinity);
  let oldest = 0;
  let creditBytes = SPARE_BYTES_PER_SECOND;
  let creditedAtMs = clock.nowMs();

  function earn(bytes: number): void {
    creditBytes = Math.min(SPARE_BYTES_PER_SECOND, creditBytes + bytes);
  }

  return {
    earn,
    /** Cheap, so that a flood is turned away before its answer is even composed. */
    hasRoom(): boolean {
      const nowMs = clock.nowMs();
      earn(((nowMs - creditedAtMs) * SPARE_BYTES_PER_SECOND) / 1000);
      creditedAtMs = nowMs;
      return creditBytes > 0 && nowMs - (sentAtMs[oldest] as number) >= 1000;
    },
    spend(answerBytes: number): void {
      creditBytes -= answerBytes;
      sentAtMs[oldest] = clock.nowMs();
      oldest = (oldest + 1) % MAX_ANSWERS_PER_SECOND;
    },
  };
}
