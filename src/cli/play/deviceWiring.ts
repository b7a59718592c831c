import { channelsOf, type BoardProfile } from '../../model/board';
import { defaultJoint, type Joint } from '../../model/joint';
import { jointOf } from '../../model/ruleValues';
import { buildWiring, type Wiring } from '../../model/wiring';
import type { Limits } from '../remote/status';

/** The stricter of the device's set-up and the one that a rig file brings. */
export function deviceWiring(
  board: BoardProfile,
  device: Limits,
  inFile: readonly Joint[],
): Wiring {
  function stricter(channel: number): Joint {
    const file = inFile.find((joint) => joint.channel === channel) ?? defaultJoint(channel);
    const own = jointOf(
      device.joints.find((one) => one.channel === channel) ?? { channel },
      board.unit,
    );
    const caps = [own, file].flatMap(({ speedCapUsPerS }) => speedCapUsPerS ?? []);
    // A home is a wheel's neutral, and the point that a mirror is reflected about.
    const needsOwnHome =
      own.continuous ||
      own.mirrors !== null ||
      device.joints.some(({ mirrors }) => mirrors === channel);
    return {
      ...own,
      minUs: Math.max(own.minUs, file.minUs),
      maxUs: Math.min(own.maxUs, file.maxUs),
      homeUs: needsOwnHome ? own.homeUs : file.homeUs,
      speedCapUsPerS: caps.length > 0 ? Math.min(...caps) : null,
      continuous: own.continuous || file.continuous,
      mirrors: own.mirrors ?? file.mirrors,
    };
  }
  return buildWiring(board, channelsOf(board).map(stricter), device.locked);
}
