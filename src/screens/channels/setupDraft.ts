import * as v from 'valibot';
import { JointSchema, JointsSchema, SPEED_CAP_RANGE_US_PER_S, type Joint } from '../../model/joint';
import type { Scale } from '../../model/scale';
import { wholeNumber } from '../../support/check';
import { findFaults, numberIn, type Faults } from '../forms/useForm';

type Typed = 'minUs' | 'maxUs' | 'homeUs' | 'speedCapUsPerS' | 'degreesAt500Us' | 'degreesAt2500Us';

/** Its positions and speed are typed in the unit of `scale`. */
export type SetupDraft = Omit<Joint, Typed | 'angleScale'> &
  Record<Typed, string> & { showsAngle: boolean; scale: Scale };

/** What most hobby servos turn through. */
const USUAL_SCALE = { degreesAt500Us: -90, degreesAt2500Us: 90 };

export function draftOf({ angleScale, ...joint }: Joint, scale: Scale): SetupDraft {
  const { degreesAt500Us, degreesAt2500Us } = angleScale ?? USUAL_SCALE;
  return {
    ...joint,
    scale,
    minUs: String(scale.show(joint.minUs)),
    maxUs: String(scale.show(joint.maxUs)),
    homeUs: String(scale.show(joint.homeUs)),
    speedCapUsPerS: joint.speedCapUsPerS
      ? String(Math.round(joint.speedCapUsPerS / scale.usPerUnit))
      : '',
    showsAngle: angleScale !== null,
    degreesAt500Us: String(degreesAt500Us),
    degreesAt2500Us: String(degreesAt2500Us),
  };
}

export function setupOf(draft: SetupDraft): Joint {
  const { scale, showsAngle, degreesAt500Us, degreesAt2500Us, ...rest } = draft;
  return {
    ...rest,
    name: draft.name.trim(),
    minUs: scale.read(numberIn(draft.minUs)),
    maxUs: scale.read(numberIn(draft.maxUs)),
    homeUs: scale.read(numberIn(draft.homeUs)),
    speedCapUsPerS:
      draft.speedCapUsPerS.trim() === '' ? null : numberIn(draft.speedCapUsPerS) * scale.usPerUnit,
    angleScale: showsAngle
      ? { degreesAt500Us: numberIn(degreesAt500Us), degreesAt2500Us: numberIn(degreesAt2500Us) }
      : null,
  };
}

/** These speak of the numbers as they were typed. */
function findTypedFaults({ scale, ...draft }: SetupDraft): Faults {
  const { min, max } = SPEED_CAP_RANGE_US_PER_S;
  const speeds = { min: Math.ceil(min / scale.usPerUnit), max: Math.floor(max / scale.usPerUnit) };
  const typed = (schema: v.GenericSchema<number>) =>
    v.pipe(v.string(), v.transform(numberIn), schema);
  const schema = v.object({
    minUs: typed(scale.schemaOf('minimum')),
    maxUs: typed(scale.schemaOf('maximum')),
    homeUs: typed(scale.schemaOf('home')),
    speedCapUsPerS: draft.speedCapUsPerS.trim()
      ? typed(wholeNumber('speed cap', speeds))
      : v.string(),
  });
  return findFaults(schema, draft);
}

export function findSetupFaults(draft: SetupDraft, stored: readonly Joint[]): Faults {
  const joint = setupOf(draft);
  const others = stored.filter(({ channel }) => channel !== joint.channel);
  // Mirroring is the only rule that spans channels.
  const mirrors = findFaults(JointsSchema, [...others, joint])[''];
  return { ...findFaults(JointSchema, joint), ...findTypedFaults(draft), mirrors };
}
