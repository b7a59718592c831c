import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { ChannelSchema } from '../model/poses/pose';
import { command, topic } from './define';

/** As fast as numbers can be read. */
const STATES_EVERY_MS = 200;

export const servosApi = ({ servos, motion, atoms }: Engine) => ({
  states: topic({ read: servos.states, on: [servos.onChange], everyMs: STATES_EVERY_MS }),
  relaxed: topic({ read: servos.relaxed, on: [servos.onChange], everyMs: STATES_EVERY_MS }),
  alarms: topic(servos.alarmsAtom),
  scanning: topic({
    read: () => atoms.get(servos.scanAtom),
    on: [servos.scanAtom],
    everyMs: STATES_EVERY_MS,
  }),
  boardFault: topic(motion.faultAtom),

  /** Null means all. */
  relax: command([v.nullable(ChannelSchema)], servos.relax),
  wake: command([v.nullable(ChannelSchema)], servos.wake),
  scan: command([], servos.scan),
  setId: command([v.number()], servos.setId),
  forgetLost: command([], servos.forgetLost),
  dismissBoardFault: command([], () => atoms.set(motion.faultAtom, null)),
});
