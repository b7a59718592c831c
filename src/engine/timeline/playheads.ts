import type { Pose } from '../../model/poses/pose';
import { curveOf, durationMsOf } from '../../model/timeline/curve';
import { leastBeatMs, unhurriedMs } from '../../model/timeline/planCurve';
import { withTracks, type Track } from '../../model/timeline/track';
import { resolvePose } from '../../model/joints/wiring';
import { createListeners } from '../../support/listeners';
import { DONE, type Result } from '../../support/result';
import { stageOf, type Context } from '../context';
import { LIVE_THROTTLE_MS } from '../inputs/control/liveSliders';
import { SCREENS, type Input } from '../motion/inputs';
import type { Player } from '../player/createPlayer';
import type { Preview } from '../player/preview';
import { createThrottle } from '../timing/throttle';

/** A person is steering, so the robot may follow twice as briskly as it goes to a start by itself. */
const BRISKNESS = 2;
const SCRUBBING: Input = { parent: SCREENS, stream: { isSteered: true } };

/** Where each sequence's timeline is looked at, and the pose there. */
export function createPlayheads(context: Context, player: Player, preview: Preview) {
  const { clock, atoms, log, library, joints, connection, motion } = context;
  /** By sequence id. `drafts` are lanes with a key that is being dragged. */
  const cues = new Map<string, { atMs: number; drafts: readonly Track[] }>();
  const listeners = createListeners();
  let livePose: Pose = {};

  const atMsOf = (id: string): number =>
    player.playheadMs(id) ?? preview.playheadMs(id) ?? cues.get(id)?.atMs ?? 0;

  function poseOf(id: string): Pose {
    const sequence = library.sequences.find(id);
    if (!sequence) return {};
    const tracks = withTracks(sequence.tracks, cues.get(id)?.drafts);
    return curveOf({ ...sequence, tracks }, stageOf(context)).poseAt(atMsOf(id));
  }

  const throttle = createThrottle(clock, LIVE_THROTTLE_MS, () => {
    const wiring = joints.wiring();
    const resolved = resolvePose(wiring, livePose);
    // A wheel's value is a speed, not a place: sending it would set the robot rolling for good.
    const targets = (resolved.ok ? resolved.value : []).filter(({ channel }) =>
      wiring.neutrals.every((wheel) => wheel.channel !== channel),
    );
    if (targets.length === 0) return;
    const wayMs = unhurriedMs(livePose, motion.forecast({ atRest: false }), wiring) / BRISKNESS;
    const timeMs = Math.max(
      Math.round(wayMs),
      leastBeatMs(targets, { wiring, wireMs: motion.wireTimeMs }),
    );
    const sent = motion.move({ targets, timeMs }, { input: SCRUBBING });
    if (!sent.ok) log.note('error', `The robot did not follow the timeline: ${sent.reason}`);
  });

  motion.events.on('halted', throttle.cancel);
  motion.events.on('accepted', ({ input }) => input === SCRUBBING || throttle.cancel());
  motion.events.on('released', (isGone) => isGone(SCRUBBING) && throttle.cancel());
  library.robots.onLeaving(() => cues.clear());
  atoms.sub(player.statesAtom, listeners.notify);
  preview.onChange(listeners.notify);

  return {
    onChange: listeners.add,
    atMsOf,
    poseOf,
    isPlaying: (id: string): boolean =>
      preview.id() === id || atoms.get(player.statesAtom)[id]?.status === 'playing',
    /** From the playhead or, if that is at the end, from the start. With no device, as a preview. */
    play(id: string): Result {
      const sequence = library.sequences.find(id);
      const fromMs = sequence && atMsOf(id) < durationMsOf(sequence) ? atMsOf(id) : 0;
      const passes = sequence?.loops ? Infinity : 1;
      return connection.isConnected()
        ? player.play(id, { passes, fromMs })
        : preview.start(id, fromMs);
    },
    /** Ends the sequence's run. The robot stays where it is. */
    cue(id: string, atMs: number, drafts: readonly Track[] = []): void {
      player.end(id);
      if (preview.id() === id) preview.end();
      if (library.sequences.find(id)) cues.set(id, { atMs, drafts });
      listeners.notify();
    },
    /** With Live on, takes the robot to the playhead. */
    follow(id: string): Result {
      if (!library.control.get().live || !connection.isConnected()) return DONE;
      livePose = poseOf(id);
      const resolved = resolvePose(joints.wiring(), livePose);
      if (resolved.ok) throttle.request();
      return resolved.ok ? DONE : resolved;
    },
  };
}
