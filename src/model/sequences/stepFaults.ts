import { toWireUs } from '../joints/joint';
import type { Step } from './sequence';
import type { StepList } from './stepList';
import { STAYS, type Extent, type Lane, type StepPage } from './stepPage';
import { reflect, resolvePose, type Wiring } from '../joints/wiring';
import { isWithin } from '../../support/range';

/** Finding them all in a long sequence would hold up whatever is playing. */
export const MOST_FAULTS_FOUND = 100;

/** By a page's lanes, which it keeps when only its times change. */
const playableLanes = new WeakMap<StepPage['lanes'], Wiring>();

export function findStepFault({ pose }: Step, wiring: Wiring): string | null {
  const resolved = resolvePose(wiring, pose);
  return resolved.ok ? null : resolved.reason;
}

/** The joint may go anywhere in that extent, whatever the others do. */
function isPlainlyFine(jointId: number, { minUs, maxUs }: Extent, wiring: Wiring): boolean {
  const wired = wiring.joints.get(jointId);
  if (!wired || wired.leader || wiring.locked.includes(wired.joint.channel)) return false;
  return isWithin(minUs, wired.own.rangeUs) && isWithin(maxUs, wired.own.rangeUs);
}

/** The offsets of the steps that are worth a closer look for this joint's sake. */
function suspectsIn(page: StepPage, lane: Lane, wiring: Wiring): number[] {
  if (isPlainlyFine(lane.jointId, lane, wiring)) return [];
  const found = wiring.joints.get(lane.jointId);
  const wired = found && !wiring.locked.includes(found.joint.channel) ? found : null;
  let fits = (pulseUs: number, _offset = 0): boolean =>
    !!wired && isWithin(pulseUs, wired.own.rangeUs);
  if (wired?.leader) {
    const { leader, joint } = wired;
    const ledUs = page.columns.pulsesUs[leader.id] ?? [];
    const sumUs = reflect(0, leader, joint);
    fits = (pulseUs, offset = 0) =>
      toWireUs(joint, pulseUs) + toWireUs(leader, ledUs[offset] || NaN) === sumUs;
  }

  const offsets: number[] = [];
  lane.pulsesUs.forEach((pulseUs, offset) => {
    if (pulseUs !== STAYS && !fits(pulseUs, offset)) offsets.push(offset);
  });
  return offsets;
}

/** Why the set-up excludes a step, for the first such steps, by index. Empty when it can play. */
export function findStepFaults(steps: StepList, wiring: Wiring): ReadonlyMap<number, string> {
  const found = new Map<number, string>();
  if ([...steps.extents].every(([jointId, extent]) => isPlainlyFine(jointId, extent, wiring)))
    return found;
  for (const [pageIndex, page] of steps.pages.entries()) {
    if (playableLanes.get(page.lanes) === wiring) continue;
    const suspects = new Set(page.lanes.flatMap((lane) => suspectsIn(page, lane, wiring)));
    if (suspects.size === 0) playableLanes.set(page.lanes, wiring);
    for (const offset of [...suspects].sort((a, b) => a - b)) {
      const index = (steps.pageStarts[pageIndex] as number) + offset;
      const fault = findStepFault(steps.at(index) as Step, wiring);
      if (fault !== null && found.set(index, fault).size === MOST_FAULTS_FOUND) return found;
    }
  }
  return found;
}

/** Such as "step 3: channel 2 pulse 2600 is outside 500-2500". For a part, give its first step's index. */
export function describeFirstFault(steps: StepList, wiring: Wiring, firstIndex = 0): string | null {
  const [first] = findStepFaults(steps, wiring);
  return first ? `step ${firstIndex + first[0] + 1}: ${first[1]}` : null;
}
