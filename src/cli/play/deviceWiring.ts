import type { BoardProfile } from '../../model/boards/board';
import { fromWireUs, type Joint } from '../../model/joints/joint';
import { jointFromRules } from '../../model/joints/ruleValues';
import { mapRange } from '../../model/joints/scale';
import { buildWiring, type WiredJoint, type Wiring } from '../../model/joints/wiring';
import type { Limits } from '../remote/status';

/** The stricter of the device's limits and a rig file's, with the file's channels, trims and directions. */
export function deviceWiring(
  board: BoardProfile,
  device: Limits,
  inFile: readonly Joint[],
): Wiring {
  const fileWiring = buildWiring(board, inFile);

  /** The two are compared on the wire, which is all that a device tells of. */
  function stricter({ joint: file }: WiredJoint): Joint {
    const { channel } = file;
    const own = jointFromRules(
      device.joints.find((one) => one.channel === channel) ?? { channel },
      board.unit,
    );
    const caps = [own, file].flatMap(({ speedCapUsPerS }) => speedCapUsPerS ?? []);
    // A home is a wheel's neutral, and the point that a mirror is reflected about.
    const needsOwnHome =
      own.continuous ||
      own.mirrors !== null ||
      device.joints.some(({ mirrors }) => mirrors === channel);
    const ownUs = (wireUs: number): number => fromWireUs(file, wireUs);
    const sharedUs = { min: Math.max(own.minUs, file.minUs), max: Math.min(own.maxUs, file.maxUs) };
    // With nothing in common, the device's limits are the ones that count.
    const { min, max } = mapRange(
      sharedUs.min <= sharedUs.max ? sharedUs : { min: own.minUs, max: own.maxUs },
      ownUs,
    );
    const leader = own.mirrors ?? file.mirrors;
    return {
      ...file,
      minUs: min,
      maxUs: max,
      homeUs: ownUs(needsOwnHome ? own.homeUs : file.homeUs),
      speedCapUsPerS: caps.length > 0 ? Math.min(...caps) : null,
      continuous: own.continuous || file.continuous,
      mirrors: leader === null ? null : fileWiring.jointAt(leader).id,
    };
  }
  return buildWiring(board, [...fileWiring.channels.values()].map(stricter), device.locked);
}
