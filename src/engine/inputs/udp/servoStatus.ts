import { toBoardValue } from '../../../model/board';
import type { Context } from '../../context';
import type { Servos } from '../../servos/createServos';

/** What `STATUS` adds for a board that has something to say of itself or its servos. */
export function servoStatus({ atoms, joints, motion }: Context, servos: Servos): object {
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
