import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import type { ControlRow } from '../engine/inputs/control/createControl';
import { ChannelSchema } from '../model/pose';
import { command, topic, type Source } from './define';

/** A dragged slider draws its own thumb, so this is the pace only of numbers and of other moves. */
const ROWS_EVERY_MS = 50;

/** A phone takes about a millisecond to draw a row, so many moving rows are drawn less often. */
const MS_PER_MOVED_ROW = 8;

/** By channel. */
function pacedRows(
  control: Engine['control'],
  joints: Engine['joints'],
): Source<Record<number, ControlRow>> {
  let shown: Record<number, ControlRow> = {};
  let movedCount = 0;
  return {
    read() {
      const rows = [...joints.wiring().channels.keys()].map(control.row);
      movedCount = rows.filter(
        ({ channel, pulseUs }) => shown[channel]?.pulseUs !== pulseUs,
      ).length;
      return (shown = Object.fromEntries(rows.map((row) => [row.channel, row])));
    },
    on: [control.onChange],
    get everyMs() {
      return Math.max(ROWS_EVERY_MS, MS_PER_MOVED_ROW * movedCount);
    },
  };
}

export const controlApi = ({ control, joints, library }: Engine) => ({
  rows: topic(pacedRows(control, joints)),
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
