import { toBoardValue } from '../../../../model/boards/board';
import { mapPose, pulsesByChannel, targetsIn } from '../../../../model/poses/pose';
import type { Context } from '../../../context';
import type { Servos } from '../../../servos/createServos';
import type { Traffic } from '../traffic';

/** What `STATUS` adds for a board that has something to say of itself or its servos. */
function servoStatus({ atoms, joints, motion }: Context, servos: Servos): object {
  const { hasFeedback, unit } = joints.wiring().profile;
  const fault = atoms.get(motion.faultAtom) ?? undefined;
  if (!hasFeedback) return { fault };
  const relaxed = servos.relaxed();
  const states = Object.entries(servos.states()).flatMap(
    ([id, { pulseUs, isSilent, ...health }]) => {
      if (isSilent || pulseUs === undefined) return [];
      const position = toBoardValue(pulseUs, unit.range);
      return [[id, { position, ...health, relaxed: relaxed.includes(Number(id)) }]];
    },
  );
  return { fault, servos: Object.fromEntries(states), alarms: servos.alarms() };
}

export function describeStatus(context: Context, servos: Servos, traffic: Traffic): object {
  const { atoms, library, joints, connection, motion } = context;
  const { state, device } = atoms.get(connection.sessionAtom);
  const { baud, board } = library.settings.get();
  const { profile, channels } = joints.wiring();
  const { lagMs, load, replacedCount } = motion.wireStatus();
  const { rxCount, fwdCount, rejectCount } = traffic.state;
  const commanded = targetsIn(motion.board.commandedPose()).filter((one) =>
    channels.has(one.channel),
  );
  return {
    device: state,
    virtual: device?.isVirtual ?? false,
    baud,
    board,
    paused: library.remote.get().paused,
    pose: mapPose(pulsesByChannel(commanded), (us) => toBoardValue(us, profile.unit.range)),
    lagMs,
    load: Math.round(load * 100) / 100,
    received: rxCount,
    forwarded: fwdCount,
    rejected: rejectCount,
    replaced: replacedCount,
    ...servoStatus(context, servos),
  };
}
