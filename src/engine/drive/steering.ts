import {
  PADS,
  shape,
  type Control,
  type ControlId,
  type GaitsJob,
} from '../../model/drive/controls';
import type { Sequence } from '../../model/sequences/sequence';
import { durationMsOf, findTrackFault, jointIdsOf } from '../../model/timeline/curve';
import { DONE, refuse, type Result } from '../../support/result';
import { stageOf, type Context } from '../context';
import { describeFirstFault } from '../../model/sequences/stepFaults';
import type { Controls } from './controls';
import type { Handler } from './holds';
import type { Mixer } from './mixer';
import { createWalk, type Walk } from './walk';

const SPEEDS = { min: 0.25, max: 2 };
/** The gait in use is kept until another is pushed this much harder, so a diagonal does not dither. */
const LOYALTY = 1.25;

interface Push {
  control: Control;
  job: GaitsJob;
  value: number;
  onLost(): void;
}

/** Picks one gait, and its speed, from all the axes that hold gaits. */
export function createSteering(context: Context, mixer: Mixer, controls: Controls) {
  const { atoms, library, joints } = context;
  const pushes = new Map<ControlId, Push>();
  let walk: Walk | null = null;
  let gait: { controlId: ControlId; sequence: Sequence; speed: number } | null = null;

  function speedOf({ control, value }: Push): number {
    const pad = Object.values(PADS).find((ids) => ids.some((id) => id === control.id));
    const reach = Math.hypot(...(pad?.map((id) => pushes.get(id)?.value ?? 0) ?? [value]));
    return SPEEDS.min + (SPEEDS.max - SPEEDS.min) * Math.abs(shape(control, Math.min(1, reach)));
  }

  function walkFor(jointIds: readonly number[], { stand }: GaitsJob): Walk {
    const last = walk;
    const walkingIds = last && !last.isStanding() ? last.layer.jointIds : [];
    if (last && jointIds.every((id) => walkingIds.includes(id))) return last;
    const legs = [...joints.wiring().joints.values()].filter(
      ({ joint, leader }) => !leader && [...jointIds, ...walkingIds].includes(joint.id),
    );
    const next = createWalk(legs, controls.standPose(stand), () => {
      if (walk !== next) return;
      walk = gait = null;
      pushes.forEach(({ onLost }) => onLost());
      pushes.clear();
    });
    walk = next;
    if (last) mixer.drop(last.layer);
    mixer.add(next.layer);
    return next;
  }

  function stand(outcome: Result = DONE): Result {
    gait = null;
    walk?.stand();
    if (walk?.hasWheels) mixer.hurry();
    return outcome;
  }

  function steer(): Result {
    const idOf = ({ control, job, value }: Push) =>
      shape(control, value) < 0 ? job.low : job.high;
    const strengthOf = ({ control, value }: Push): number =>
      Math.abs(value) * (control.id === gait?.controlId ? LOYALTY : 1);
    const [push] = [...pushes.values()].filter(idOf).sort((a, b) => strengthOf(b) - strengthOf(a));
    if (!push) return stand();
    const sequence = library.sequences.find(idOf(push)!);
    if (!sequence) return stand(refuse('that gait no longer exists'));
    const { name, steps, tracks } = sequence;
    const stage = stageOf(context);
    if (sequence !== gait?.sequence) {
      const fault = describeFirstFault(steps, joints.wiring());
      if (fault) return stand(refuse(`"${name}", ${fault}`));
      const trackFault = findTrackFault(sequence, stage);
      if (trackFault) return stand(refuse(`"${name}", ${trackFault}`));
      if (durationMsOf({ steps, tracks }) === 0) return stand(refuse(`"${name}" has no steps`));
      walkFor(jointIdsOf(sequence, stage), push.job);
      mixer.wake();
    }
    gait = { controlId: push.control.id, sequence, speed: speedOf(push) };
    walk!.go(sequence, stage, gait.speed);
    return DONE;
  }

  atoms.sub(library.sequences.atom, () => gait && steer());

  return {
    /** The sequence that is being walked. */
    gait: () => gait && { name: gait.sequence.name, controlId: gait.controlId, speed: gait.speed },

    axis(control: Control, job: GaitsJob, onLost: () => void): Handler {
      return {
        read: () => pushes.get(control.id)?.value ?? 0,
        work(value) {
          pushes.set(control.id, { control, job, value, onLost });
          return steer();
        },
        letGo: () => void (pushes.delete(control.id) && steer()),
      };
    },
  };
}
