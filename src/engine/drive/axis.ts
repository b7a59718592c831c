import { shape, unshape, type Control } from '../../model/drive/controls';
import { SWING } from '../../model/drive/mix';
import { clamp, toward } from '../../support/range';
import { DONE } from '../../support/result';
import type { Dial, DialJob, Dials, Hand } from './dials';
import type { Handler } from './holds';
import type { Mixer } from './mixer';

/** A leap on taking hold is made up at this pace: from end to end in a second. */
const CATCH_UP_PER_MS = 2 / 1000;
/** Smoothing covers 95% of the way in its time. */
const TIME_CONSTANTS = 3;
/** Less than a step of any board. */
const NEAR_ENOUGH = 0.0002;

const between = (a: number, b: number) => ({ min: Math.min(a, b), max: Math.max(a, b) });

/** A pad's axis or a fader that drives a joint or a mix. */
export function createAxis(
  { mixer, dials }: { mixer: Mixer; dials: Dials },
  control: Control,
  job: DialJob,
  onLost: () => void,
): Handler {
  const { mode, springs, smoothingMs, sweepMs } = control;
  let dial: Dial | null = null;
  let deflection = 0;
  /** How hard a stick or key is pushing a control that stays. */
  let push = 0;
  /** Where the dial is heading, before smoothing. */
  let aim = 0;
  let gap = 0;
  let isHeld = false;

  function wanted(rest: number): number {
    const shaped = shape(control, deflection);
    return springs ? rest + shaped * (1 - Math.sign(shaped) * rest) : shaped;
  }

  const hand: Hand = {
    input: {},
    turn(value, elapsedMs) {
      const sweep = (2 * elapsedMs) / sweepMs;
      const before = deflection;
      deflection = clamp(deflection + push * sweep, SWING);
      if (mode === 'rate') aim = clamp(aim + shape(control, deflection) * sweep, SWING);
      else {
        const goal = wanted(dial!.rest());
        gap = toward(clamp(gap, between(0, aim - goal)), 0, CATCH_UP_PER_MS * elapsedMs);
        aim = goal + gap;
      }
      if (value === aim && deflection === before) return null;
      const left = (value - aim) * Math.exp((-TIME_CONSTANTS * elapsedMs) / smoothingMs);
      return Math.abs(left) < NEAR_ENOUGH ? aim : aim + left;
    },
    onLost() {
      [dial, deflection, push, isHeld] = [null, 0, 0, false];
      onLost();
    },
  };

  function read(): number {
    if (dial || springs || mode === 'rate') return deflection;
    const found = dials.find(job);
    return found.ok ? unshape(control, found.value.read()) : 0;
  }

  return {
    read,
    work(value, input, isSprung) {
      const found = dials.find(job);
      if (!found.ok) return found;
      // Were a stick's position taken as it is, the control could not stay.
      [deflection, push] = isSprung && !springs ? [read(), value] : [value, 0];
      if (!isHeld || hand.input !== input) {
        if (!dial || dial.hasWheels) aim = found.value.read();
        [dial, isHeld, hand.input] = [found.value, true, input];
        gap = aim - wanted(dial.rest());
        dial.take(hand);
      }
      mixer.wake();
      return DONE;
    },
    letGo() {
      [isHeld, push] = [false, 0];
      if (!springs) return;
      deflection = 0;
      dial?.stillWheels();
      mixer.wake();
    },
    abandon() {
      if (!springs && (mode === 'rate' || dial?.hasWheels)) dial?.drop();
    },
  };
}
