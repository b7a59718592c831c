import type { BoardProfile } from '../../model/boards/board';
import { MAX_STEPS, type Step } from '../../model/sequences/sequence';
import { StepListBuilder } from '../../model/sequences/stepListBuilder';
import type { FileChannel, FileContents, FileSequence } from '../contents';
import { fail, oneLine } from '../faults';

const MAX_SEQUENCES = 1000;

/** Gathers what another program's file holds, and fails as soon as it passes a limit. */
export class Collector {
  readonly notices = new Set<string>();
  private readonly sequences: FileSequence[] = [];
  private name = '';
  private steps = new StepListBuilder();
  private stepCount = 0;

  private endSequence(): void {
    if (this.steps.length > 0) this.sequences.push({ name: this.name, steps: this.steps.finish() });
    this.steps = new StepListBuilder();
  }

  /** Later steps go to a new sequence, which is kept only if it gets one. */
  begin(name: string): void {
    this.endSequence();
    this.name = oneLine(name);
  }

  add(step: Step): void {
    if (++this.stepCount > MAX_STEPS) fail(`a file holds at most ${MAX_STEPS} steps`);
    if (this.sequences.length === MAX_SEQUENCES)
      fail(`a file holds at most ${MAX_SEQUENCES} sequences`);
    this.steps.add(step);
  }

  /** Lengthens the last step's hold, where there is one to lengthen. */
  wait(holdMs: number): void {
    if (!this.steps.lengthenHold(holdMs))
      this.add({ pose: {}, moveMs: 0, holdMs, easing: 'linear' });
  }

  /** For a program that counts its outputs from 0. */
  noticeFirstChannel(program: string, output: string, { label, channels }: BoardProfile): void {
    if (channels.min === 0) return;
    const counts = `${program} counts from 0, and the board "${label}" from ${channels.min}`;
    this.notices.add(`${counts}: ${output} 0 is channel ${channels.min} here.`);
  }

  finish(format: FileContents['format'], channels: FileChannel[] = []): FileContents {
    this.endSequence();
    const { sequences, notices } = this;
    const named = [...sequences, ...channels];
    if (named.length === 0) fail('the file holds no moves');
    if (named.some(({ name }) => name.includes('\uFFFD'))) {
      notices.add('Some letters in names are unreadable. Save the file as UTF-8 to keep them.');
    }
    return { format, sequences, channels, notices: [...notices] };
  }
}
