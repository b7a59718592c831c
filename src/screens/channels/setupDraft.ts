import { JointSchema, JointsSchema, type Joint } from '../../model/joint';
import { findFaults, numberIn, type Faults } from '../forms/useForm';

type Typed = 'minUs' | 'maxUs' | 'homeUs' | 'speedCapUsPerS' | 'degreesAt500Us' | 'degreesAt2500Us';

export type SetupDraft = Omit<Joint, Typed | 'angleScale'> &
  Record<Typed, string> & { showsAngle: boolean };

/** What most hobby servos turn through. */
const USUAL_SCALE = { degreesAt500Us: -90, degreesAt2500Us: 90 };

export function draftOf({ angleScale, ...joint }: Joint): SetupDraft {
  const { degreesAt500Us, degreesAt2500Us } = angleScale ?? USUAL_SCALE;
  return {
    ...joint,
    minUs: String(joint.minUs),
    maxUs: String(joint.maxUs),
    homeUs: String(joint.homeUs),
    speedCapUsPerS: String(joint.speedCapUsPerS ?? ''),
    showsAngle: angleScale !== null,
    degreesAt500Us: String(degreesAt500Us),
    degreesAt2500Us: String(degreesAt2500Us),
  };
}

export function setupOf(draft: SetupDraft): Joint {
  const { showsAngle, degreesAt500Us, degreesAt2500Us, ...rest } = draft;
  return {
    ...rest,
    name: draft.name.trim(),
    minUs: numberIn(draft.minUs),
    maxUs: numberIn(draft.maxUs),
    homeUs: numberIn(draft.homeUs),
    speedCapUsPerS: draft.speedCapUsPerS.trim() === '' ? null : numberIn(draft.speedCapUsPerS),
    angleScale: showsAngle
      ? { degreesAt500Us: numberIn(degreesAt500Us), degreesAt2500Us: numberIn(degreesAt2500Us) }
      : null,
  };
}

export function findSetupFaults(draft: SetupDraft, stored: readonly Joint[]): Faults {
  const joint = setupOf(draft);
  const others = stored.filter(({ channel }) => channel !== joint.channel);
  // Mirroring is the only rule that spans channels.
  const mirrors = findFaults(JointsSchema, [...others, joint])[''];
  return { ...findFaults(JointSchema, joint), mirrors };
}
