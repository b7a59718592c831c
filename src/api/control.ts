import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { ChannelSchema } from '../model/pose';
import { command, topic } from './define';

/** A dragged slider draws its own thumb, so this is the pace only of numbers and of other moves. */
const ROWS_EVERY_MS = 50;

export const controlApi = ({ control, joints, library }: Engine) => ({
  /** By channel. */
  rows: topic({
    read: () =>
      Object.fromEntries(
        [...joints.wiring().channels.keys()].map((channel) => [channel, control.row(channel)]),
      ),
    on: [control.onChange],
    everyMs: ROWS_EVERY_MS,
  }),
  moves: topic({
    read: () => ({
      timeMs: library.control.get().timeMs,
      live: library.control.get().live,
      speedUsPerMs: control.speedUsPerMs(),
    }),
    on: [control.onChange],
    everyMs: ROWS_EVERY_MS,
  }),
  /** The channels that a step would take now. */
  captured: topic({
    read: () => control.presentTargets().map(({ channel }) => channel),
    on: [control.onChange],
    everyMs: ROWS_EVERY_MS,
  }),
  homing: topic(control.homingAtom),

  setEnabled: command([ChannelSchema, v.boolean()], control.setEnabled),
  setPulse: command([ChannelSchema, v.number(), v.object({ send: v.boolean() })], control.setPulse),
  nudge: command([ChannelSchema, v.number()], control.nudge),
  centre: command([ChannelSchema], control.centre),
  setTimeMs: command([v.number()], control.setTimeMs),
  setLive: command([v.boolean()], control.setLive),
  sendAll: command([], control.sendAll),
  homeAll: command([], control.homeAll),
});
