import * as v from 'valibot';
import {
  AS_SHOWN,
  poseOf,
  resolveTargets,
  scaleAt,
  targetsOf,
  type Wiring,
} from '../../../model/joints/wiring';
import { pulsesByChannel, type Target } from '../../../model/poses/pose';
import { StepSchema, type Easing, type Step } from '../../../model/sequences/sequence';
import { check, wholeNumber } from '../../../support/check';
import { findFaults, numberIn, type Faults } from '../../forms/useForm';
import type { Selected } from '../editor/editorProps';

export interface TimingDraft {
  moveMs: string;
  holdMs: string;
  easing: Easing;
}

export interface StepDraft extends TimingDraft {
  name: string;
  /** Its number in the sequence, from 1. */
  place: string;
  /** Whether every other step takes this one's times and easing too. */
  retimesAll: boolean;
  /** Whether it stays linked to its pose. */
  isLinked: boolean;
  /** By channel. An empty one is left out of the pose. */
  pulses: Record<number, string>;
}

export const timingDraftOf = ({ moveMs, holdMs, easing }: Step): TimingDraft => ({
  moveMs: String(moveMs),
  holdMs: String(holdMs),
  easing,
});

export const timingOf = (draft: TimingDraft): Omit<Step, 'pose'> => ({
  moveMs: numberIn(draft.moveMs),
  holdMs: draft.holdMs.trim() === '' ? 0 : numberIn(draft.holdMs),
  easing: draft.easing,
});

export const draftOf = ({ step, index, poseName }: Selected, wiring: Wiring): StepDraft => ({
  ...timingDraftOf(step),
  name: step.name ?? '',
  place: String(index + 1),
  retimesAll: false,
  isLinked: !!poseName,
  pulses: Object.fromEntries(
    targetsOf(step.pose, wiring).map(({ channel, pulseUs }) => [
      channel,
      String(scaleAt(wiring, channel).show(pulseUs)),
    ]),
  ),
});

/** What is shown is rounded, so a number that was left alone keeps the pulse that it had. */
function typedTargets({ pulses }: StepDraft, before: Step, wiring: Wiring): Target[] {
  const pulsesBefore = pulsesByChannel(targetsOf(before.pose, wiring));
  return Object.entries(pulses)
    .filter(([, text]) => text.trim() !== '')
    .map(([key, text]) => {
      const channel = Number(key);
      const scale = scaleAt(wiring, channel);
      const oldUs = pulsesBefore[channel];
      const isSame = oldUs !== undefined && scale.show(oldUs) === numberIn(text);
      return { channel, pulseUs: isSame ? oldUs : scale.read(numberIn(text)) };
    });
}

export const stepOf = (draft: StepDraft, before: Step, wiring: Wiring): Step => ({
  ...(draft.name.trim() !== '' && { name: draft.name.trim() }),
  ...(draft.isLinked && { poseId: before.poseId }),
  ...timingOf(draft),
  pose: draft.isLinked ? before.pose : poseOf(typedTargets(draft, before, wiring), wiring),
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
export function findDraftFaults(
  draft: StepDraft,
  before: Step,
  wiring: Wiring,
  stepCount: number,
): Faults {
  const schema = v.object({
    ...StepSchema.entries,
    place: wholeNumber('place', { min: 1, max: stepCount }),
  });
  const targets = draft.isLinked ? [] : typedTargets(draft, before, wiring);
  return {
    ...findFaults(schema, { ...stepOf(draft, before, wiring), place: numberIn(draft.place) }),
    ...Object.fromEntries(
      targets.map((one) => [
        one.channel,
        findPulseFault(wiring, one, targets, draft.pulses[one.channel]),
      ]),
    ),
  };
}
