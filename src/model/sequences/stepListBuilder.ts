import { newIds, PAGE_LENGTH } from '../../support/pagedList';
import { STEP_TIME_RANGE_MS, type Step } from './sequence';
import { StepList } from './stepList';
import { packSteps, type StepPage } from './stepPage';

/** Makes a list of any length a step at a time, so that the work can pause after each. */
export class StepListBuilder {
  length = 0;
  private readonly pages: StepPage[] = [];
  private readonly unpacked: Step[] = [];

  private pack(): void {
    const steps = this.unpacked.splice(0);
    if (steps.length > 0) this.pages.push(packSteps(steps, newIds(steps.length)));
  }

  add(step: Step): void {
    if (this.unpacked.length === PAGE_LENGTH) this.pack();
    this.unpacked.push(step);
    this.length++;
  }

  /** False if there is no last step, or its hold cannot be that much longer. */
  lengthenHold(holdMs: number): boolean {
    const last = this.unpacked.at(-1);
    if (!last || last.holdMs + holdMs > STEP_TIME_RANGE_MS.max) return false;
    last.holdMs += holdMs;
    return true;
  }

  finish(): StepList {
    this.pack();
    return new StepList(this.pages);
  }
}
