import type { PlainSequence } from '../../../src/model/sequences/sequence';

const CHANNELS = Array.from({ length: 16 }, (_, index) => index + 1);

/** Named "Long". Every channel moves in every step, each to a wave of its own. */
export const longSequence = (stepCount: number, moveMs: number): PlainSequence => ({
  id: 'long',
  name: 'Long',
  createdAt: 1,
  steps: Array.from({ length: stepCount }, (_, index) => ({
    pose: Object.fromEntries(
      CHANNELS.map((channel) => [
        channel,
        Math.round(1500 + 450 * Math.sin(index / (channel * 9))),
      ]),
    ),
    moveMs,
    holdMs: 0,
    easing: 'linear',
  })),
});
