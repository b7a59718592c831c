import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { anglesOfPose } from '../model/linkage/angles';
import type { Angles } from '../model/linkage/figure';
import { poseOf, type WiredJoint } from '../model/joints/wiring';
import type { Caller } from './caller';
import { command, topic } from './define';

const FRAME_MS = 50;
/** Less than this is a servo's own play. */
const NOTICEABLE_DEGREES = 2;

/** A second pose, where it differs from the commanded one. */
export interface Ghost {
  kind: 'measured' | 'unsent';
  angles: Angles;
}

export function drawingApi(engine: Engine, caller: Caller) {
  const { clock, connection, control, joints, library, motion, preview, servos, templates } =
    engine;
  const { positions } = motion.board;
  let isMoving = false;
  caller.onLeave(preview.end);

  const drawnJoints = (): WiredJoint[] =>
    templates
      .current()
      ?.joints.flatMap((_, index) => joints.wiring().joints.get(index + 1) ?? []) ?? [];

  function read(): { angles: Angles; ghost: Ghost | null; wheelClockMs: number } {
    const [drawn, wiring, nowMs] = [drawnJoints(), joints.wiring(), clock.nowMs()];
    function anglesAt(pulseUsOf: (channel: number) => number | undefined): Angles {
      const targets = drawn.map(({ joint: { channel, homeUs } }) => ({
        channel,
        pulseUs: pulseUsOf(channel) ?? homeUs,
      }));
      return anglesOfPose(poseOf(targets, wiring), wiring);
    }
    const onSlider = (channel: number) => control.row(channel).pulseUs;
    const commanded = (channel: number) => positions.at(channel, nowMs)?.pulseUs;

    function findGhost(): Ghost | null {
      const states = servos.states();
      const ghosts: Ghost[] = [];
      if (!isMoving && !library.control.get().live)
        ghosts.push({ kind: 'unsent', angles: anglesAt(onSlider) });
      if (wiring.profile.hasFeedback)
        ghosts.unshift({
          kind: 'measured',
          angles: anglesAt((channel) => states[channel]?.pulseUs ?? commanded(channel)),
        });
      const differs = (ghost: Ghost): boolean =>
        drawn.some(
          ({ joint: { id, continuous } }) =>
            !continuous && Math.abs(ghost.angles[id]! - angles[id]!) > NOTICEABLE_DEGREES,
        );
      return ghosts.find(differs) ?? null;
    }

    const angles: Angles = connection.isConnected()
      ? anglesAt(commanded)
      : { ...anglesAt(onSlider), ...anglesOfPose(preview.pose(), wiring) };
    const isRolling = drawn.some(({ joint }) => joint.continuous && angles[joint.id] !== 0);
    isMoving =
      isRolling ||
      preview.id() !== null ||
      drawn.some(({ joint }) => positions.isMoving(joint.channel, nowMs));
    return {
      angles,
      ghost: connection.isConnected() ? findGhost() : null,
      wheelClockMs: isRolling ? nowMs : 0,
    };
  }

  return {
    /** Where the joints are on their way. With no device, where the sliders or a preview have them. */
    stance: topic({
      read,
      on: [control.onChange, servos.onChange, preview.onChange, library.settings.atom],
      everyMs: FRAME_MS,
      isMoving: () => isMoving,
    }),
    previewedId: topic({ read: preview.id, on: [preview.onChange] }),

    preview: command([v.string()], preview.start),
    endPreview: command([], preview.end),
  };
}
