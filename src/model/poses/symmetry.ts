import * as v from 'valibot';
import { clamp } from '../../support/range';
import { ok, refuse, type Result } from '../../support/result';
import { spanDegreesOf } from '../joints/angle';
import type { Joint } from '../joints/joint';
import { JointIdSchema, roundUs, type Pose } from './pose';
import type { Wiring } from '../joints/wiring';

/** Two joints that trade places in a mirror. One on the centre line is its own partner. */
export const PairingSchema = v.object({
  id: JointIdSchema,
  partner: JointIdSchema,
  /** Each takes the other's angle from its home, but the other way. */
  flips: v.boolean(),
});
export type Pairing = v.InferOutput<typeof PairingSchema>;

export const pairs = ({ id, partner }: Pairing, jointId: number): boolean =>
  id === jointId || partner === jointId;

export const PairingsSchema = v.pipe(
  v.array(PairingSchema),
  v.check((pairings) => {
    const ids = pairings.flatMap(({ id, partner }) => [...new Set([id, partner])]);
    return new Set(ids).size === ids.length;
  }, 'a joint has two partners'),
);

const SIDES =
  'left:right Left:Right LEFT:RIGHT l:r L:R LF:RF LM:RM LB:RB LR:RR FL:FR ML:MR BL:BR RL:RR'
    .split(' ')
    .map((both) => both.split(':') as [string, string]);
const OTHER_SIDE = new Map([...SIDES, ...SIDES.map(([left, right]) => [right, left] as const)]);
const WORD = /[A-Z]+(?![a-zÀ-ɏ])|[A-Z]?[a-zÀ-ɏ]+/g;
const SWINGS_SIDEWAYS = /\b(pan|yaw|roll|turn|twist|base|waist|steering)\b/i;

/** "Wave left" gives "Wave right", and "R1 hip" gives "L1 hip". */
export const swapSides = (name: string): string =>
  name.replace(WORD, (word) => OTHER_SIDE.get(word) ?? word);

/** Going by the joints' names. It is only ever offered, for a person to confirm. */
export function guessPairings(joints: readonly Joint[]): Pairing[] {
  const pairings: Pairing[] = [];
  const isFree = ({ id }: Joint): boolean => !pairings.some((one) => pairs(one, id));
  for (const joint of joints) {
    const wanted = swapSides(joint.name);
    const other = joints.find((one) => one.name === wanted && wanted !== joint.name && isFree(one));
    if (other && isFree(joint)) pairings.push({ id: joint.id, partner: other.id, flips: false });
  }
  const central = joints.filter((joint) => isFree(joint) && SWINGS_SIDEWAYS.test(joint.name));
  return [...pairings, ...central.map(({ id }) => ({ id, partner: id, flips: true }))];
}

/** Refuses a pose whose image passes a limit. */
export type Mirror = (pose: Pose) => Result<Pose>;

export function mirrorOf(wiring: Wiring, pairings: readonly Pairing[]): Mirror {
  const images = new Map<number, Pairing>();
  for (const { id, partner, flips } of pairings) {
    images.set(id, { id, partner, flips }).set(partner, { id: partner, partner: id, flips });
  }
  return (pose) => {
    const mirrored: Record<number, number> = {};
    for (const key in pose) {
      const from = wiring.joints.get(Number(key));
      // It follows its leader by itself.
      if (from?.leader) continue;
      const image = images.get(Number(key));
      const to = image && wiring.joints.get(image.partner);
      if (!from || !to) {
        mirrored[key] = pose[key] as number;
        continue;
      }
      const gain = ((image.flips ? -1 : 1) * spanDegreesOf(from.angles)) / spanDegreesOf(to.angles);
      const offsetUs = gain * ((pose[key] as number) - from.own.joint.homeUs);
      const wantedUs = roundUs(to.own.joint.homeUs + offsetUs);
      const { rangeUs, scale } = to.own;
      const pulseUs = (mirrored[image.partner] = clamp(wantedUs, rangeUs));
      // Limits that match can still fall on different steps of the board.
      if (Math.abs(pulseUs - wantedUs) >= wiring.scale.usPerUnit) {
        return refuse(`channel ${to.joint.channel} ${scale.outside(wantedUs, rangeUs)}`);
      }
    }
    return ok(mirrored);
  };
}
