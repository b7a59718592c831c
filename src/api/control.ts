import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { ChannelSchema } from '../model/poses/pose';
import { command, topic } from './define';
import { pacedRows, ROWS_EVERY_MS } from './pacedRows';

export function controlApi({ control, joints, library }: Engine) {
  const rows = pacedRows({ control, joints });
  return {
    rows: topic(rows),
    moves: topic({
      read: () => ({
        timeMs: library.control.get().timeMs,
        live: library.control.get().live,
        liveTimeMs: library.control.get().liveTimeMs,
        speedPerMs: control.speedPerMs(),
      }),
      on: [control.onChange],
      // In step with the rows, so that a stream costs the screen one render and not two.
      get everyMs() {
        return rows.everyMs;
      },
    }),
    /** The channels that a step would take now. */
    captured: topic({
      read: () => control.presentTargets().map(({ channel }) => channel),
      on: [control.onChange],
      everyMs: ROWS_EVERY_MS,
    }),
    homing: topic(control.homingAtom),

    setEnabled: command([ChannelSchema, v.boolean()], control.setEnabled),
    setPulse: command(
      [ChannelSchema, v.number(), v.object({ send: v.boolean() })],
      control.setPulse,
    ),
    nudge: command([ChannelSchema, v.number()], control.nudge),
    centre: command([ChannelSchema], control.centre),
    setTimeMs: command([v.number()], control.setTimeMs),
    setLiveTimeMs: command([v.nullable(v.number())], control.setLiveTimeMs),
    setLive: command([v.boolean()], control.setLive),
    sendAll: command([], control.sendAll),
    homeAll: command([], control.homeAll),
  };
}
