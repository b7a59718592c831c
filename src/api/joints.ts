import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { JointSchema } from '../model/joints/joint';
import { ChannelSchema } from '../model/poses/pose';
import type { Caller } from './caller';
import { command, topic, topicFor } from './define';

const FiniteSchema = v.pipe(v.number(), v.finite());
const RangeSchema = v.object({ min: FiniteSchema, max: FiniteSchema });
const CreepSchema = v.object({
  pastLimits: v.boolean(),
  withinUs: RangeSchema,
  isRepeat: v.boolean(),
});

export const jointsApi = (
  { atoms, joints, calibration, control, library, refits }: Engine,
  caller: Caller,
) => ({
  wiring: topic({
    read: () => ({
      board: joints.wiring().profile,
      joints: library.joints.all(),
      locks: atoms.get(library.setAside.locksAtom),
      unit: joints.wiring().unit,
    }),
    on: [joints.wiringAtom],
  }),
  /** Where a channel will come to rest, or null while that is unknown. */
  positionUs: topicFor(ChannelSchema, (channel) => ({
    read: () => calibration.positionUs(channel),
    on: [control.onChange],
  })),
  /** The servos that rest outside their limits. */
  strays: topic({
    read: () =>
      [...joints.wiring().channels.values()].flatMap(({ joint }) => {
        const pulseUs = calibration.positionUs(joint.channel);
        return pulseUs !== null && (pulseUs < joint.minUs || pulseUs > joint.maxUs)
          ? [{ joint, pulseUs }]
          : [];
      }),
    on: [control.onChange],
    everyMs: 500,
  }),
  /** The joints that are in use, on channels that this board lacks. */
  stranded: topic({
    read: refits.stranded,
    on: [joints.wiringAtom, library.groups.atom, library.poses.atom, library.sequences.atom],
  }),

  save: command([v.array(JointSchema)], (changed) => joints.save(...changed)),
  change: command([v.array(JointSchema)], (changed) => caller.undoable(refits.change(changed))),
  holdForTrim: command([], refits.hold),
  setTrim: command([ChannelSchema, FiniteSchema, v.boolean()], refits.setTrim),
  nudgeTrim: command([ChannelSchema, FiniteSchema, v.boolean()], refits.nudgeTrim),
  wake: command([ChannelSchema, RangeSchema], calibration.wake),
  creep: command([ChannelSchema, FiniteSchema, CreepSchema], calibration.creep),
});
