import * as v from 'valibot';
import {
  JointSchema,
  JointsSchema,
  SPEED_CAP_RANGE_US_PER_S,
  TRIM_RANGE_US,
  type Joint,
} from '../../model/joints/joint';
import { CENTRE_US, PULSE_RANGE_US, roundUs } from '../../model/poses/pose';
import { readTrim, showTrim, withConsequences } from '../../model/joints/refit';
import { mapRange, ownScaleOf, wireScaleOf, type Scale } from '../../model/joints/scale';
import { anglesOf, type Wiring } from '../../model/joints/wiring';
import { check, numberWithin, wholeNumber } from '../../support/check';
import { findFaults, numberIn, type Faults } from '../forms/useForm';

export type Typed = 'minUs' | 'maxUs' | 'homeUs' | 'trimUs' | 'speedCapUsPerS' | 'channel';

/** Only what was changed, so that a value which is only shown rounded stays exact. */
export interface SetupDraft {
  set: Partial<Joint>;
  typed: Partial<Record<Typed, string>>;
}

export const NO_CHANGE: SetupDraft = { set: {}, typed: {} };

/** Percent is measured between the limits, so those are set in the board's unit. */
export function setupScaleOf(wiring: Wiring, joint: Joint): Scale {
  if (wiring.unit !== 'degrees' || joint.continuous) return wiring.scale;
  const angles = anglesOf(joint, wiring.profile);
  return ownScaleOf('degrees', wiring.scale, {
    angles,
    rangeUs: PULSE_RANGE_US,
    homeUs: CENTRE_US,
    isWheel: false,
  });
}

interface TypedField {
  shown: number | null;
  /** Speaks of the number as it was typed. */
  schema: v.GenericSchema<number>;
  read(typed: number): number;
}

function typedFieldsOf(wiring: Wiring, joint: Joint): Record<Typed, TypedField> {
  const scale = setupScaleOf(wiring, joint);
  const wireScale = wireScaleOf(scale, joint);
  const trimOf = (trimUs: number): number => showTrim(trimUs, wireScale);
  const speeds = mapRange(SPEED_CAP_RANGE_US_PER_S, (usPerS) => usPerS / scale.usPerUnit);
  const position = (subject: string, pulseUs: number): TypedField => ({
    shown: scale.show(pulseUs),
    schema: scale.schemaOf(subject),
    read: scale.read,
  });
  return {
    minUs: position('minimum', joint.minUs),
    maxUs: position('maximum', joint.maxUs),
    homeUs: position('home', joint.homeUs),
    trimUs: {
      shown: trimOf(joint.trimUs),
      schema: numberWithin('trim', mapRange(TRIM_RANGE_US, trimOf)),
      read: (typed) => readTrim(typed, wireScale),
    },
    speedCapUsPerS: {
      shown: joint.speedCapUsPerS && Math.round(joint.speedCapUsPerS / scale.usPerUnit),
      schema: wholeNumber('speed cap', { min: Math.ceil(speeds.min), max: Math.floor(speeds.max) }),
      read: (typed) => roundUs(typed * scale.usPerUnit),
    },
    channel: {
      shown: joint.channel,
      schema: wholeNumber('channel', wiring.profile.channels),
      read: (typed) => typed,
    },
  };
}

export interface Setup {
  /** As it would be saved. A number that cannot be read leaves its old value. */
  joint: Joint;
  texts: Record<Typed, string>;
  faults: Faults;
}

export function setupOf(wiring: Wiring, stored: Joint, { set, typed }: SetupDraft): Setup {
  const joint = { ...stored, ...set };
  const texts = {} as Setup['texts'];
  const faults: Record<string, string> = {};
  for (const [key, field] of Object.entries(typedFieldsOf(wiring, joint)) as [
    Typed,
    TypedField,
  ][]) {
    const shown = String(field.shown ?? '');
    const text = (texts[key] = typed[key] ?? shown);
    if (text === shown) continue;
    const number = check(field.schema, numberIn(text));
    if (key === 'speedCapUsPerS' && text.trim() === '') joint[key] = null;
    else if (number.ok) joint[key] = field.read(number.value);
    else faults[key] = number.reason;
  }
  return { joint, texts, faults: { ...findFaults(JointSchema, joint), ...faults } };
}

/** Mirroring is the only rule that spans joints and can be broken here. */
export function findMirrorFault(
  wiring: Wiring,
  stored: readonly Joint[],
  joint: Joint,
): string | undefined {
  const changed = withConsequences(wiring, [joint]);
  const others = stored.filter(({ id }) => !changed.some((one) => one.id === id));
  return findFaults(JointsSchema, [...others, ...changed])[''];
}
