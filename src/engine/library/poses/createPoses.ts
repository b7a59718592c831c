import isEqual from 'fast-deep-equal';
import { v4 as uuid } from 'uuid';
import { NamedPoseSchema, type NamedPose } from '../../../model/poses/namedPose';
import { findByName, freeName } from '../../../model/names';
import type { Pose } from '../../../model/poses/pose';
import { mirrorOf, swapSides, type Mirror, type Pairing } from '../../../model/poses/symmetry';
import { poseOf } from '../../../model/joints/wiring';
import type { Undo } from '../../../support/cancel';
import { check } from '../../../support/check';
import { ok, refuse, type Result } from '../../../support/result';
import type { Context } from '../../context';
import { NONE_MOVED, type Control } from '../../inputs/control/createControl';
import { goToPose, type GoToOptions } from '../../player/goToPose';
import { SAME_SAVE_MS } from '../createGroups';
import { nextCreatedAt } from '../documents/records';
import type { Sequences } from '../sequences/createSequences';
import { createLinks } from './links';

export const POSE_GONE = refuse('that pose no longer exists');

/** The library of poses. */
export type Poses = ReturnType<typeof createPoses>;

export function createPoses(context: Context, control: Control, sequences: Sequences) {
  const { clock, library, joints } = context;
  const { all, find, put, remove } = library.poses;
  const links = createLinks(context, sequences);
  let lastChange: { pose: NamedPose; atMs: number; undo: Undo } | undefined;

  function withPose<Value>(id: string, act: (pose: NamedPose) => Result<Value>): Result<Value> {
    const pose = find(id);
    return pose ? act(pose) : POSE_GONE;
  }

  function store(wanted: NamedPose): Result<NamedPose> {
    const pose = check(NamedPoseSchema, wanted);
    if (!pose.ok) return pose;
    const isRenamed = pose.value.name !== find(wanted.id)?.name;
    if (isRenamed && (findByName(all(), wanted.name) ?? wanted).id !== wanted.id) {
      return refuse('another pose has that name');
    }
    put(pose.value);
    return pose;
  }

  function create(name: string, values: Pose): Result<{ id: string; name: string; undo: Undo }> {
    const id = uuid();
    const pose = store({ id, name, values, createdAt: nextCreatedAt(all(), clock.wallMs()) });
    return pose.ok ? ok({ id, name: pose.value.name, undo: () => remove(pose.value) }) : pose;
  }

  function change<Field extends 'name' | 'values'>(
    pose: NamedPose,
    field: Field,
    value: NamedPose[Field],
  ): Result<Undo> {
    // A second tap must not take the place of the first one's Undo.
    const isRecent = lastChange?.pose === pose && clock.nowMs() - lastChange.atMs < SAME_SAVE_MS;
    if (isRecent && isEqual(pose[field], value)) return ok(lastChange!.undo);
    const changed = store({ ...pose, [field]: value });
    if (!changed.ok) return changed;
    const undo = () => withPose(pose.id, (now) => store({ ...now, [field]: pose[field] }));
    lastChange = { pose: changed.value, atMs: clock.nowMs(), undo };
    return ok(undo);
  }

  /** Where the sliders have these joints. One that the board lacks is left out. */
  function presentPose(jointIds: readonly number[]): Pose {
    const wiring = joints.wiring();
    const wired = jointIds.flatMap((id) => wiring.joints.get(id) ?? []);
    return poseOf(
      wired.map(({ joint }) => control.row(joint.channel)),
      wiring,
    );
  }

  const robotsMirror = (): Result<Mirror> =>
    library.pairings.all().length > 0
      ? ok(mirrorOf(joints.wiring(), library.pairings.all()))
      : refuse('say which joints are left and right first');

  return {
    robotsMirror,
    /** Resolves once every linked step has its pose's values. */
    caughtUp: links.caughtUp,

    goTo: (id: string, options?: GoToOptions): Result =>
      withPose(id, ({ values }) => goToPose({ ...context, control }, values, options)),

    capture(name: string): ReturnType<typeof create> {
      const targets = control.presentTargets({ withNamed: true });
      return targets.length > 0 ? create(name, poseOf(targets, joints.wiring())) : NONE_MOVED;
    },
    /** It keeps to its own joints, or a pose for the gripper would come to move the whole arm. */
    update: (id: string): Result<Undo> =>
      withPose(id, (pose) => {
        const present = presentPose(Object.keys(pose.values).map(Number));
        return change(pose, 'values', { ...pose.values, ...present });
      }),
    /** A joint that is new to it is taken from its slider. */
    chooseJoints: (id: string, jointIds: readonly number[]): Result<Undo> =>
      withPose(id, (pose) => {
        const kept = Object.entries(pose.values).filter(([one]) => jointIds.includes(Number(one)));
        return change(pose, 'values', { ...presentPose(jointIds), ...Object.fromEntries(kept) });
      }),
    rename: (id: string, name: string): Result<Undo> =>
      withPose(id, (pose) => change(pose, 'name', name)),
    /** Makes a new pose. */
    mirror: (id: string): ReturnType<typeof create> =>
      withPose(id, ({ name, values }) => {
        const mirror = robotsMirror();
        if (!mirror.ok) return mirror;
        const image = mirror.value(values);
        if (!image.ok) return refuse(`mirrored, ${image.reason}`);
        const imageName = swapSides(name) === name ? `${name} mirrored` : swapSides(name);
        return create(freeName(all(), imageName), image.value);
      }),
    /** Its steps keep their values, and their links for the sake of Undo. */
    remove: (id: string): Result<Undo> =>
      withPose(id, (pose) => {
        remove(pose);
        return ok(() => void (find(id) ?? put({ ...pose, name: freeName(all(), pose.name) })));
      }),

    /** The caller has validated them. */
    pair(pairings: readonly Pairing[]): void {
      library.pairings.remove(...library.pairings.all());
      library.pairings.put(...pairings);
    },
  };
}
