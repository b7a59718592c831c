import { atom } from 'jotai/vanilla';
import { clamp, outside } from '../../support/range';
import { createListeners } from '../../support/listeners';
import { DONE, refuse, type Result } from '../../support/result';
import type { Context } from '../context';
import type { Reading } from '../drivers/driver';
import type { Input } from '../motion/inputs';
import { createScan } from './scan';

/** Long enough to come back gently from just outside a limit. */
const WAKE_MS = 500;
/** Feetech's servos shut down at 70 °C. */
const HOT_CELSIUS = 65;
const TOO_HOT = 'is too hot';

export type ServoState = Omit<Reading, 'channel' | 'isRelaxed'> & { isSilent: boolean };
export type Servos = ReturnType<typeof createServos>;

/** The servos themselves: relaxing and waking them, and what they say. */
export function createServos(context: Context) {
  const { atoms, log, joints, motion } = context;
  const { board, poller, events } = motion;
  const changes = createListeners();
  const logged = new Map<number, string | null>();
  const alarmsAtom = atom<string[]>([]);

  const relaxed = (): number[] =>
    [...board.grips]
      .flatMap(([channel, grip]) => (grip === 'relaxed' ? channel : []))
      .sort((a, b) => a - b);

  function alarmOf(channel: number): string | null {
    const { alarms = [], celsius = 0 } = poller.servos.get(channel)?.reading ?? {};
    let troubles =
      celsius >= HOT_CELSIUS && !alarms.includes(TOO_HOT) ? [...alarms, TOO_HOT] : alarms;
    if (poller.isLost(channel)) troubles = ['has stopped answering'];
    if (troubles.length === 0 || !joints.wiring().profile.hasFeedback) return null;
    const name = joints.wiring().channels.get(channel)?.joint.name;
    const words = troubles.map((one) =>
      one === TOO_HOT && celsius ? `${one} (${celsius} °C)` : one,
    );
    return `Servo ${channel}${name ? ` (${name})` : ''} ${words.join(' and ')}`;
  }

  function alarms(): string[] {
    const channels = [...poller.servos.keys()].sort((a, b) => a - b);
    const lost = channels.filter(poller.isLost);
    const each = (some: number[]): string[] => some.flatMap((channel) => alarmOf(channel) ?? []);
    if (lost.length < 2 || !joints.wiring().profile.hasFeedback) return each(channels);
    const others = each(channels.filter((channel) => !lost.includes(channel)));
    return [
      `Servos ${lost.join(', ')} have stopped answering: check their power and cables`,
      ...others,
    ];
  }

  function publishAlarms(): void {
    atoms.set(alarmsAtom, alarms());
    changes.notify();
  }

  function noteChange(channel: number): void {
    const alarm = alarmOf(channel);
    const last = logged.get(channel) ?? null;
    changes.notify();
    if (alarm === last) return;
    // Each degree is not another line in the log.
    const kindOf = (text: string | null) => text?.replace(/ \(\d+ °C\)/, '');
    if (alarm && kindOf(alarm) !== kindOf(last)) log.note('error', alarm);
    logged.set(channel, alarm);
    publishAlarms();
  }

  events.on('read', ({ channel }) => noteChange(channel));
  events.on('silent', noteChange);
  events.on('progressed', changes.notify);
  events.on('reset', () => {
    logged.clear();
    publishAlarms();
  });

  return {
    ...createScan(context),
    onChange: changes.add,
    relaxed,
    alarms,
    alarmsAtom,

    /** By channel, for those that have answered or should have. */
    states(): Record<number, ServoState> {
      const { profile, shown } = joints.wiring();
      const states: Record<number, ServoState> = {};
      for (const servo of profile.hasFeedback ? poller.servos.values() : []) {
        const { pulseUs, loadPercent, celsius, volts } = servo.reading ?? {};
        if (!servo.reading && !shown.includes(servo.channel)) continue;
        states[servo.channel] = {
          pulseUs,
          loadPercent,
          celsius,
          volts,
          isSilent: poller.isSilent(servo),
        };
      }
      return states;
    },

    /** For servos that were unplugged on purpose. */
    forgetLost(): void {
      [...poller.servos.keys()]
        .filter(poller.isLost)
        .forEach((channel) => poller.servos.delete(channel));
      publishAlarms();
    },

    /** Null means all. */
    relax(channel: number | null, input?: Input): Result {
      const { channels, profile } = joints.wiring();
      if (channel !== null && !channels.has(channel))
        return refuse(outside('channel', channel, profile.channels));
      const inUse = [...channels].filter(([one, { isSpare }]) => !isSpare || board.grips.has(one));
      return motion.relax(channel === null ? inUse.map(([one]) => one) : [channel], input);
    },

    /** Each holds where it was measured or, with no feedback, where it was last told to be. */
    wake(channel: number | null, input?: Input): Result {
      const waking = relaxed().filter((one) => channel === null || one === channel);
      const targets = waking.flatMap((one) => {
        const wired = joints.wiring().channels.get(one);
        const hereUs = board.positions.at(one, Infinity)?.pulseUs;
        // One that was never driven has nowhere to hold, and stays without pulses.
        if (hereUs === undefined) board.grips.delete(one);
        if (hereUs === undefined || !wired || wired.leader) return [];
        return { channel: one, pulseUs: clamp(hereUs, wired.rangeUs) };
      });
      changes.notify();
      return targets.length > 0 ? motion.move({ targets, timeMs: WAKE_MS }, { input }) : DONE;
    },
  };
}
