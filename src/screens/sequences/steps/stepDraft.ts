import * as v from 'valibot';
import {
  AS_SHOWN,
  poseOf,
  resolveTargets,
  scaleAt,
  targetsOf,
  type Wiring,
} from '../../../model/wiring';
import type { Target } from '../../../model/pose';
import { StepSchema, type Easing, type Step } from '../../../model/sequence';
import { check, wholeNumber } from '../../../support/check';
import { findFaults, numberIn, type Faults } from '../../forms/useForm';

export interface StepDraft {
  name: string;
  /** Its number in the sequence, from 1. */
  place: string;
  moveMs: string;
  holdMs: string;
  easing: Easing;
  /** Whether every other step takes this one's times and easing too. */
  retimesAll: boolean;
  /** By channel. An empty one is left out of the pose. */
  pulses: Record<number, string>;
}

export const draftOf = (
  { name = '', moveMs, holdMs, easing, pose }: Step,
  index: number,
  wiring: Wiring,
): StepDraft => ({
  name,
  place: String(index + 1),
  moveMs: String(moveMs),
  holdMs: String(holdMs),
  easing,
  retimesAll: false,
  pulses: Object.fromEntries(
    targetsOf(pose, wiring).map(({ channel, pulseUs }) => [
      channel,
      String(scaleAt(wiring, channel).show(pulseUs)),
    ]),
  ),
});

const typedTargets = ({ pulses }: StepDraft, wiring: Wiring): Target[] =>
  Object.entries(pulses)
    .filter(([, text]) => text.trim() !== '')
    .map(([channel, text]) => ({
      channel: Number(channel),
      pulseUs: scaleAt(wiring, Number(channel)).read(numberIn(text)),
    }));

export const stepOf = (draft: StepDraft, wiring: Wiring): Step => ({
  ...(draft.name.trim() !== '' && { name: draft.name.trim() }),
  pose: poseOf(typedTargets(draft, wiring), wiring),
  moveMs: numberIn(draft.moveMs),
  holdMs: draft.holdMs.trim() === '' ? 0 : numberIn(draft.holdMs),
  easing: draft.easing,
});

function findPulseFault(
  wiring: Wiring,
  target: Target,
  all: readonly Target[],
  text = '',
): string | undefined {
  const scale = scaleAt(wiring, target.channel);
  const pulse = check(scale.schemaOf(scale.noun), numberIn(text));
  if (!pulse.ok) return pulse.reason;
  // A mirror may be named beside its leader, if the two agree.
  const leader = all.filter(
    ({ channel }) => channel === wiring.channels.get(target.channel)?.leader?.channel,
  );
  const resolved = resolveTargets(wiring, [target, ...leader], AS_SHOWN);
  return resolved.ok ? undefined : resolved.reason;
}

/** A pulse's fault is under its channel's number. */
export function findDraftFaults(draft: StepDraft, wiring: Wiring, stepCount: number): Faults {
  const schema = v.object({
    ...StepSchema.entries,
    place: wholeNumber('place', { min: 1, max: stepCount }),
  });
  const targets = typedTargets(draft, wiring);
  return {
    ...findFaults(schema, { ...stepOf(draft, wiring), place: numberIn(draft.place) }),
    ...Object.fromEntries(
      targets.map((one) => [
        one.channel,
        findPulseFault(wiring, one, targets, draft.pulses[one.channel]),
      ]),
    ),
  };
}
