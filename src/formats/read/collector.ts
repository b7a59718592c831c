import { MAX_STEPS, STEP_TIME_RANGE_MS, type Step } from '../../model/sequence';
import { StepList } from '../../model/stepList';
import { PAGE_LENGTH } from '../../support/pagedList';
import type { FileChannel, FileContents, FileSequence } from '../contents';
import { fail } from '../faults';

const MAX_SEQUENCES = 1000;

export interface Collector {
  /** Later steps go to a new sequence, which is kept only if it gets one. */
  begin(name: string): void;
  add(step: Step): void;
  /** Lengthens the last step's hold, where there is one to lengthen. */
  wait(holdMs: number): void;
  /** A sentence is kept once, however often it is given. */
  notice(sentence: string): void;
  finish(format: FileContents['format'], channels?: FileChannel[]): FileContents;
}

/** Gathers what another program's file holds, and fails as soon as it passes a limit. */
export function createCollector(): Collector {
  const sequences: FileSequence[] = [];
  const notices = new Set<string>();
  let current: FileSequence = { name: '', steps: StepList.of([]) };
  const unpacked: Step[] = [];
  let stepCount = 0;

  function pack(): void {
    if (unpacked.length > 0) current.steps = current.steps.append(unpacked.splice(0));
  }

  function add(step: Step): void {
    if (++stepCount > MAX_STEPS) fail(`a file holds at most ${MAX_STEPS} steps`);
    if (unpacked.length === 0 && sequences.push(current) > MAX_SEQUENCES) {
      fail(`a file holds at most ${MAX_SEQUENCES} sequences`);
    }
    if (unpacked.length === PAGE_LENGTH) pack();
    unpacked.push(step);
  }

  return {
    begin(name) {
      pack();
      current = { name: name.trim(), steps: StepList.of([]) };
    },
    add,
    wait(holdMs) {
      const last = unpacked.at(-1);
      if (last && last.holdMs + holdMs <= STEP_TIME_RANGE_MS.max) last.holdMs += holdMs;
      else add({ pose: {}, moveMs: 0, holdMs, easing: 'linear' });
    },
    notice: (sentence) => void notices.add(sentence),
    finish(format, channels = []) {
      pack();
      const named = [...sequences, ...channels];
      if (named.length === 0) fail('the file holds no moves');
      if (named.some(({ name }) => name.includes('\uFFFD'))) {
        notices.add('Some letters in names are unreadable. Save the file as UTF-8 to keep them.');
      }
      return { format, sequences, channels, notices: [...notices] };
    },
  };
}
