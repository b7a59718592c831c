import { atom } from 'jotai/vanilla';
import { neutralOf } from '../../model/joints/wiring';
import type { Target } from '../../model/poses/pose';
import { needsDtr } from '../../ports/usbIds';
import type { Cancel } from '../../support/cancel';
import type { Connection } from '../connection/createConnection';
import type { Frames } from '../drivers/driver';
import type { MotionParts } from './createMotion';

const GREET_EVERY_MS = 1000;
/** A joint that is being moved by hand gets nowhere in this time. */
const FRESH_MS = 25;

export type Readiness = ReturnType<typeof createReadiness>;

/** Whether the board can take a command yet, and what to tell the user when it cannot. */
export function createReadiness(
  parts: Pick<
    MotionParts,
    'clock' | 'atoms' | 'log' | 'events' | 'wiring' | 'board' | 'wire' | 'poller'
  >,
  connection: Connection,
) {
  const { clock, atoms, log, events, wiring, board, wire, poller } = parts;
  /** What is wrong with the board. */
  const faultAtom = atom<string | null>(null);
  let contact: 'unasked' | 'asked' | 'silent' | 'answered' = 'unasked';
  let cancelSilence: Cancel | undefined;
  let greeted: { frames: Frames; againAtMs: number } | null = null;
  let passingFault: string | null = null;
  let locatingSinceMs: number | null = null;

  function report(fault: string): void {
    if (fault !== atoms.get(faultAtom)) log.note('error', `Board: ${fault}`);
    atoms.set(faultAtom, fault);
  }

  function noteAsked(): void {
    const { silence } = wire.driver();
    if (contact !== 'unasked' || !silence) return;
    contact = 'asked';
    cancelSilence = clock.at(clock.nowMs() + silence.afterMs, () => {
      contact = 'silent';
      report(silence.advice);
      events.emit('due');
    });
  }

  function greet(frames: Frames): number {
    const { device } = atoms.get(connection.sessionAtom);
    if (!greeted && device && needsDtr(device)) void connection.setSignals({ dtr: true });
    if (String(greeted?.frames) !== String(frames) || clock.nowMs() >= (greeted?.againAtMs ?? 0)) {
      greeted = { frames, againAtMs: clock.nowMs() + GREET_EVERY_MS };
      wire.send(frames);
      noteAsked();
    }
    return greeted?.againAtMs as number;
  }

  /** A move starts from where its servo really is. A wheel's neutral waits for nothing. */
  const needsLocating = ({ channel, pulseUs }: Target): boolean =>
    board.grips.get(channel) !== 'held' && neutralOf(wiring(), channel)?.pulseUs !== pulseUs;

  events.on('reply', ({ fault, reading }) => {
    const wasRefusing = contact === 'silent' && wire.driver().startUp !== undefined;
    if (contact === 'silent') atoms.set(faultAtom, null);
    if (contact !== 'answered') cancelSilence?.();
    contact = 'answered';
    if (wasRefusing) events.emit('woke');
    // What a board says while it is being greeted was not asked by the poller.
    if (reading && !wire.driver().askPositions) events.emit('read', reading);
    if (!fault) return;
    board.noteUnknown();
    report(fault);
  });
  events.on('written', () => {
    if (passingFault) atoms.set(faultAtom, (fault) => (fault === passingFault ? null : fault));
    passingFault = null;
  });
  events.on('asked', noteAsked);
  events.on('halted', () => (locatingSinceMs = null));
  events.on('reset', () => {
    cancelSilence?.();
    contact = 'unasked';
    greeted = null;
    atoms.set(faultAtom, null);
  });

  return {
    faultAtom,

    /** It is shown until a move is written again. */
    noteDropped: (fault: string): void => report((passingFault = fault)),

    /** Why these targets are refused. None waits to be played whenever a silent board wakes. */
    findFault(targets: readonly Target[]): string | null {
      const driver = wire.driver();
      if (contact === 'silent' && driver.startUp?.()) return driver.silence?.advice ?? null;
      const first = targets[0];
      if (first && targets.every(({ channel }) => poller.isLost(channel))) {
        return `servo ${first.channel} has stopped answering`;
      }
      return driver.findFault?.(targets) ?? null;
    },

    /** Writes what must go before a command. Returns until when that waits, if it has to. */
    holdUp(targets: readonly Target[]): number | undefined {
      const driver = wire.driver();
      const greeting = driver.startUp?.();
      if (greeting) return contact === 'silent' ? undefined : greet(greeting);
      if (!driver.askPositions) return undefined;
      const loose = targets.filter(needsLocating).map(({ channel }) => channel);
      locatingSinceMs ??= clock.nowMs();
      const untilMs =
        loose.length > 0 ? poller.locate(loose, locatingSinceMs - FRESH_MS) : undefined;
      if (untilMs === undefined) locatingSinceMs = null;
      return untilMs;
    },

    /** Uses the idle wire up to that time. Returns when to be called again. */
    fill(untilMs: number): number {
      const greeting = contact === 'silent' && wire.driver().startUp?.();
      return greeting ? Math.min(untilMs, greet(greeting)) : poller.fill(untilMs);
    },
  };
}
