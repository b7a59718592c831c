import { BOARD_PROFILES } from '../../model/boards/board';
import { nameOfJoint } from '../../model/joints/joint';
import { onOtherServos } from '../../model/boards/otherServos';
import type { StoredSettings } from '../../model/settings';
import type { Result } from '../../support/result';
import type { Context } from '../context';
import type { Control } from '../inputs/control/createControl';
import type { Sequences } from './sequences/createSequences';

interface Features extends Record<'stepTakes' | 'laneTakes', { finish(): unknown }> {
  control: Control;
  sequences: Sequences;
}

/** On a board whose servos have another travel, the robot keeps its angles. */
export function chooseSettings(
  { library, joints, log, motion, control, sequences, stepTakes, laneTakes }: Context & Features,
  choices: Partial<StoredSettings>,
): Result {
  const wiring = joints.wiring();
  const { spanDegrees } = BOARD_PROFILES[choices.board ?? wiring.profile.name].unit;
  // Where set-up is unreadable, so are the angles.
  if (spanDegrees === wiring.profile.unit.spanDegrees || wiring.locked.length > 0)
    return library.settings.update(choices);

  motion.release(() => true);
  stepTakes.finish();
  laneTakes.finish();
  control.saveNow();
  sequences.forgetHistories();

  const id = library.robots.openId();
  const before = library.robots.read(id);
  const { robot, unfit } = onOtherServos(before, wiring, spanDegrees);
  library.robots.rewrite(id, before, robot);
  for (const joint of unfit) {
    log.note(
      'error',
      `${nameOfJoint(joint)} goes further than a ${spanDegrees}° servo can, so it keeps its share of the travel and not its angles`,
    );
  }
  return library.settings.update(choices);
}
