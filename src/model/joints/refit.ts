import { toWireUs, type Joint } from './joint';
import { roundUs } from '../poses/pose';
import type { Scale } from './scale';
import { isContinuous, type WiredJoint, type Wiring } from './wiring';

/** What turning a joint about the centre does to its home on the wire. */
const homeShiftUs = (joint: Joint): number =>
  toWireUs(joint, joint.homeUs) - toWireUs({ ...joint, reversed: !joint.reversed }, joint.homeUs);

const shifted = (joint: Joint, byUs: number): Joint => ({ ...joint, trimUs: joint.trimUs + byUs });

/** The changed joints, with those that must change with them for the machine to stay sound. */
export function withConsequences(wiring: Wiring, changed: readonly Joint[]): Joint[] {
  const byId = new Map(changed.map((joint) => [joint.id, joint]));
  const isFree = (channel: number): boolean =>
    ![...byId.values()].some((one) => one.channel === channel);

  function followReversal(joint: Joint, before: Joint): void {
    const wired = wiring.joints.get(joint.id);
    const isWheel = joint.continuous || (!!wired && isContinuous({ ...wired, joint }));
    // A wheel stands still at the same pulse whichever way it faces.
    if (isWheel && joint.trimUs === before.trimUs)
      byId.set(joint.id, shifted(joint, -homeShiftUs(joint)));
    for (const { id } of wired?.followers.filter((one) => !byId.has(one.id)) ?? []) {
      const mirror = { ...wiring.jointOf(id), reversed: !wiring.jointOf(id).reversed };
      // The pulses of a pair must keep their sum, or its two servos pull against each other.
      byId.set(id, shifted(mirror, -homeShiftUs(mirror) - (isWheel ? 0 : homeShiftUs(joint))));
    }
  }

  for (const joint of changed) {
    const before = wiring.jointOf(joint.id);
    if (joint.reversed !== before.reversed) followReversal(joint, before);
  }
  const leftChannels = changed.map(({ id }) => wiring.jointOf(id).channel);
  for (const [index, { channel }] of changed.entries()) {
    const { id } = wiring.jointAt(channel);
    if (changed.some((one) => one.id === id) || wiring.channels.get(channel)?.isSpare) continue;
    const freed = [leftChannels[index]!, ...leftChannels].find(isFree) ?? channel;
    byId.set(id, { ...(byId.get(id) ?? wiring.jointOf(id)), channel: freed });
  }
  return [...byId.values()];
}

/** In the unit of a joint's scale on the wire, so that more trim moves it the way that its numbers rise. */
export function showTrim(trimUs: number, { slopeUs, fineStep }: Scale): number {
  const perUnit = 1 / fineStep;
  return Math.round((trimUs / slopeUs) * perUnit) / perUnit || 0;
}

export const readTrim = (shown: number, { slopeUs }: Scale): number =>
  roundUs(shown * slopeUs) || 0;

/** What suits any servo of the same kind in the same kind of place. */
export function withSetupOf(model: Joint, { own, leader, followers }: WiredJoint): Joint {
  const { minUs, maxUs, speedCapUsPerS, angleScale } = model;
  // Another home would set a wheel turning at Stop, or a mirrored pair against each other.
  const keepsHome = own.joint.continuous || leader !== null || followers.length > 0;
  const { homeUs } = keepsHome ? own.joint : model;
  const continuous = own.joint.continuous || model.continuous;
  return { ...own.joint, minUs, maxUs, homeUs, speedCapUsPerS, angleScale, continuous };
}
