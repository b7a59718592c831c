import type { Move } from '../../../model/commands/command';
import { isExact } from '../../../model/joints/travel';
import { DONE, type Result } from '../../../support/result';
import type { Context } from '../../context';
import type { Input } from '../../motion/inputs';

/**
 * The SSC-32's PO. In the board it would shift every source's pulses past their limits, and outlive
 * the app. So the board is never told: the app adds it to each line, ahead of the limits.
 */
export function createOffsets({ atoms, joints, motion }: Context) {
  const offsetsUs = new Map<number, number>();
  let { profile } = joints.wiring();

  atoms.sub(joints.wiringAtom, () => {
    if (joints.wiring().profile !== profile) offsetsUs.clear();
    ({ profile } = joints.wiring());
  });

  /** Undefined unless it is a driven joint that will be standing still. */
  function restingUs(channel: number): number | undefined {
    const wired = joints.wiring().channels.get(channel);
    if (!wired || wired.isWheel || motion.board.grips.get(channel) !== 'held') return undefined;
    const [soon, atRest] = [false, true].map((atRest) => motion.forecast({ atRest })(channel));
    return isExact(soon) && soon?.pulseUs === atRest?.pulseUs ? soon?.pulseUs : undefined;
  }

  return {
    addTo: (move: Move): Move =>
      offsetsUs.size === 0
        ? move
        : {
            ...move,
            targets: move.targets.map((target) => ({
              ...target,
              pulseUs: target.pulseUs + (offsetsUs.get(target.channel) ?? 0),
            })),
          },

    /** A servo at rest shifts at once, which is how an offset is tuned. */
    set(channel: number, offsetUs: number, input: Input): Result {
      const changeUs = offsetUs - (offsetsUs.get(channel) ?? 0);
      const fromUs = restingUs(channel);
      const shifted =
        fromUs === undefined || changeUs === 0
          ? DONE
          : motion.move(
              { targets: [{ channel, pulseUs: fromUs + changeUs }], timeMs: null },
              { input },
            );
      if (shifted.ok) offsetsUs.set(channel, offsetUs);
      return shifted;
    },
  };
}
