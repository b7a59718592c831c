import { controlName, isAxis, type Control, type ControlId } from '../../model/drive/controls';
import { SWING } from '../../model/drive/mix';
import { isWithin, outside } from '../../support/range';
import { createListeners } from '../../support/listeners';
import { DONE, refuse, type Result } from '../../support/result';
import { NO_DEVICE } from '../connection/createConnection';
import type { Context } from '../context';
import type { Input } from '../motion/inputs';
import type { Controls } from './controls';

/** A control whose joint was taken takes it back once it has moved this far, which no tremor does. */
const RETAKE_DISTANCE = 0.15;
const PRESSED_FROM = 0.5;
const LET_GO_FIRST = refuse('stopped: let go of the controls first');

/** From -1 to 1. A button is pressed from 0.5. */
export type ControlValues = Partial<Record<ControlId, number>>;

/** Does one control's job. */
export interface Handler {
  /** Where the control stands. */
  read(): number;
  work(value: number, input: Input, isSprung: boolean): Result;
  letGo(): void;
  /** After `letGo`: nobody is left to answer for a control that stays. */
  abandon?(): void;
  /** Before `letGo`: the motion is already ending the runs that it started. */
  forget?(): void;
}

/** A control's set-up, with how it is being worked. */
interface LiveControl {
  control: Control;
  handler: Handler | null;
  /** Who worked it last. */
  input?: Input;
  value: number;
  lostAt: number | null;
}

function isAtRest({ id, job, springs, deadZone }: Control, value: number, isSprung: boolean) {
  if (!isAxis(id)) return value < PRESSED_FROM;
  return (springs || isSprung || job?.kind === 'gaits') && Math.abs(value) <= deadZone;
}

/** Knows who holds each control. The last to move one works it. */
export type Holds = ReturnType<typeof createHolds>;

export function createHolds(
  { atoms, connection, motion }: Context,
  controls: Controls,
  handlerFor: (control: Control, onLost: () => void) => Handler | null,
) {
  const liveControls = new Map<ControlId, LiveControl>();
  const held = new Map<Input, Set<ControlId>>();
  /** What each input held when it was stopped. It moves nothing until it has let go of it all. */
  const stopped = new WeakMap<Input, Set<ControlId>>();
  const changes = createListeners();

  function liveOf(id: ControlId): LiveControl {
    const known = liveControls.get(id);
    if (known) return known;
    const live: LiveControl = {
      control: controls.all()[id],
      handler: null,
      value: 0,
      lostAt: null,
    };
    live.handler = handlerFor(live.control, () => {
      if (held.get(live.input!)?.has(id)) live.lostAt = live.value;
      changes.notify();
    });
    liveControls.set(id, live);
    return live;
  }

  function letGoOf(id: ControlId, input: Input): void {
    stopped.get(input)?.delete(id);
    if (!held.get(input)?.delete(id)) return;
    if (held.get(input)?.size === 0) held.delete(input);
    const live = liveOf(id);
    if (live.input !== input) return;
    live.lostAt = null;
    live.handler?.letGo();
    changes.notify();
  }

  function hold(id: ControlId, value: number, input: Input, isSprung: boolean): Result {
    const live = liveOf(id);
    // What is held while there is no device must not start as one connects.
    if (id !== 'stop' && (stopped.get(input)?.size || !connection.isConnected())) {
      stopped.set(input, (stopped.get(input) ?? new Set<ControlId>()).add(id));
      return connection.isConnected() ? LET_GO_FIRST : NO_DEVICE;
    }
    const isNear = live.lostAt !== null && Math.abs(value - live.lostAt) < RETAKE_DISTANCE;
    if (isNear && live.input === input) return DONE;
    held.set(input, (held.get(input) ?? new Set<ControlId>()).add(id));
    [live.input, live.value, live.lostAt] = [input, value, null];
    const worked = live.handler!.work(value, input, isSprung);
    // Afterwards, so that the line is due before the screens' news.
    changes.notify();
    return worked;
  }

  function release(live: LiveControl): void {
    live.handler?.letGo();
    live.handler?.abandon?.();
    [live.input, live.lostAt] = [undefined, null];
    changes.notify();
  }

  function stop(isGone: (input: Input) => boolean): void {
    for (const [input, ids] of held) {
      if (!isGone(input)) continue;
      held.delete(input);
      stopped.set(input, new Set([...ids, ...(stopped.get(input) ?? [])]));
    }
    for (const live of liveControls.values()) {
      if (!live.input || !isGone(live.input)) continue;
      live.handler?.forget?.();
      release(live);
    }
  }

  motion.events.on('halted', () => stop(() => true));
  motion.events.on('released', stop);
  atoms.sub(controls.atom, () => {
    for (const [id, live] of liveControls) {
      if (live.control === controls.all()[id]) continue;
      liveControls.delete(id);
      release(live);
    }
  });

  return {
    onChange: changes.add,
    read: (id: ControlId): number => liveOf(id).handler?.read() ?? 0,

    /**
     * The input holds these controls until it brings them to rest, lets go or is released.
     * `isSprung` is for a stick or a key, which goes back to 0 by itself.
     */
    work(values: ControlValues, input: Input, isSprung = false): Result {
      const given = Object.entries(values) as [ControlId, number][];
      const stray = given.find(([, value]) => !isWithin(value, SWING));
      if (stray) return refuse(outside(`${controlName(stray[0])} value`, stray[1], SWING));
      // One axis of a pad may well have no job.
      const withJobs = given.filter(([id]) => liveOf(id).handler);
      const pushed = withJobs.filter(
        ([id, value]) => !isAtRest(liveOf(id).control, value, isSprung),
      );
      // First, so that a stick that goes round its rim is never taken to have been let go.
      const outcomes = pushed.map(([id, value]) => hold(id, value, input, isSprung));
      for (const entry of given) if (!pushed.includes(entry)) letGoOf(entry[0], input);
      if (given[0] && !withJobs[0]) return refuse(`${controlName(given[0][0])} is not set up`);
      return outcomes.find(({ ok }) => !ok) ?? DONE;
    },

    /** As a finger that lifts. With no ids, of all that the input holds. */
    letGo(input: Input, ids?: readonly ControlId[]): void {
      const all = ids ?? [...(held.get(input) ?? []), ...(stopped.get(input) ?? [])];
      for (const id of all) letGoOf(id, input);
    },
  };
}
