import type { ControlValues } from '../../../src/engine/drive/holds';
import { SCREENS, type Input } from '../../../src/engine/motion/inputs';
import type { Control, ControlId } from '../../../src/model/drive/controls';
import type { Pose } from '../../../src/model/poses/pose';
import { startSimulatedApp, valueOf } from './simulatedApp';

/** A control with nothing between the finger and the joint. */
export const DIRECT = { deadZone: 0, smoothingMs: 0 };

export const joint = (jointId: number) => ({ kind: 'joint', jointId }) as const;

/** The simulated app, with one screen's hand on the Drive tab. */
export async function startDriving(options?: Parameters<typeof startSimulatedApp>[0]) {
  const app = await startSimulatedApp(options);
  const { drive, motion } = app.engine;
  const hand: Input = { parent: SCREENS };
  return {
    ...app,
    drive,
    hand,
    bind: (id: ControlId, job: Control['job'], feel: Partial<Control> = DIRECT) =>
      valueOf(drive.controls.change([{ ...feel, id, job }])),
    addMix: (name: string, low: Pose, high: Pose) =>
      ({ kind: 'mix', id: valueOf(drive.mixes.save(null, { name, low, high })) }) as const,
    async hold(values: ControlValues, forMs = 2000) {
      valueOf(drive.work(values, hand));
      await app.clock.advance(forMs);
    },
    async lift(forMs = 2000) {
      drive.letGo(hand);
      await app.clock.advance(forMs);
    },
    /** By channel, as last written. */
    pulses: () => motion.board.commandedPose(),
    /** What was written to a channel since the lines were last taken. */
    takePulses: (channel: number) =>
      [
        ...app.line
          .take()
          .join('')
          .matchAll(new RegExp(`#${channel}P(\\d+)`, 'g')),
      ].map(([, pulse]) => Number(pulse)),
  };
}

export const largestStep = (values: number[]) =>
  Math.max(0, ...values.slice(1).map((value, index) => Math.abs(value - values[index])));

/** By channel, where these lines leave it. */
export const pulsesIn = (lines: string) =>
  Object.fromEntries(
    [...lines.matchAll(/#(\d+)P(\d+)/g)].map(([, channel, pulse]) => [channel, Number(pulse)]),
  );
