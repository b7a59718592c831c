import { MAX_STEPS, STEP_TIME_RANGE_MS, type Step } from '../../model/sequence';
import { DONE, refuse, type Result } from '../../support/result';
import { MAX_SEQUENCES_PER_FILE } from '../limits';
import type { FileSequence } from './contents';

export interface SequenceCollector {
  /** Holds no sequence without steps. */
  readonly sequences: FileSequence[];
  /** Later steps go to a new sequence. */
  begin(name: string): void;
  add(step: Step): Result;
  /** Lengthens the last step's hold, where there is one to lengthen. */
  wait(holdMs: number): Result;
}

/** Gathers a file's steps, and refuses as soon as they pass a limit. */
export function createSequenceCollector(): SequenceCollector {
  const sequences: FileSequence[] = [];
  let current: FileSequence = { name: '', steps: [] };
  let stepCount = 0;

  function add(step: Step): Result {
    if (++stepCount > MAX_STEPS) return refuse(`a file holds at most ${MAX_STEPS} steps`);
    if (current.steps.length === 0 && sequences.push(current) > MAX_SEQUENCES_PER_FILE) {
      return refuse(`a file holds at most ${MAX_SEQUENCES_PER_FILE} sequences`);
    }
    current.steps.push(step);
    return DONE;
  }

  return {
    sequences,
    begin(name) {
      current = { name: name.trim(), steps: [] };
    },
    add,
    wait(holdMs) {
      const last = current.steps[current.steps.length - 1];
      if (!last || last.holdMs + holdMs > STEP_TIME_RANGE_MS.max) {
        return add({ pose: {}, moveMs: 0, holdMs, easing: 'linear' });
      }
      last.holdMs += holdMs;
      return DONE;
    },
  };
}
