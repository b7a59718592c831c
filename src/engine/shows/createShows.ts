import { atom } from 'jotai/vanilla';
import type { Show } from '../../model/sequences/show';
import { resolvePose } from '../../model/joints/wiring';
import { DONE, ok, refuse, type Result } from '../../support/result';
import { NO_DEVICE } from '../connection/createConnection';
import type { Context } from '../context';
import { comesFrom, SCREENS, type Input } from '../motion/inputs';
import type { RunEnd } from '../player/runs';
import { closingCuesOf, cuesOf, type Cue } from './cues';
import { createShowEditing, SHOW_GONE } from './editing';
import { createShowRun, type Features, type ShowRun } from './showRun';

/** Stands in for the screens as a starter, so that a show outlasts them. */
const UNATTENDED: Input = {};

interface StartOptions {
  starter?: Input;
  onEnded?(end: RunEnd): void;
}

export type Shows = ReturnType<typeof createShows>;

/** One show runs at a time. That it runs is never stored, so nothing starts by itself. */
export function createShows(context: Context, features: Features) {
  const { clock, atoms, log, library, joints, connection } = context;
  const stateAtom = atom<{ id: string; cue: Cue } | null>(null);
  /** Why the last show ended early. */
  const faultAtom = atom<string | null>(null);
  let running: { show: Show; run: ShowRun } | null = null;

  /** Gives the joints that it moves. What would end it hours from now refuses it at once. */
  function check({ acts, idles, parkPoseId }: Show): Result<number[]> {
    if (acts.length === 0) return refuse('the show has no sequences');
    const jointIds = new Set<number>();
    for (const id of new Set([...acts, ...idles].map(({ sequenceId }) => sequenceId))) {
      const sequence = library.sequences.find(id);
      if (!sequence) return refuse('a sequence of the show has been deleted');
      const checked = features.player.check(sequence);
      if (!checked.ok) return refuse(`"${sequence.name}": ${checked.reason}`);
      checked.value.forEach((jointId) => jointIds.add(jointId));
    }
    const park = parkPoseId === null ? {} : library.poses.find(parkPoseId)?.values;
    if (!park) return refuse('the park pose has been deleted');
    const parked = resolvePose(joints.wiring(), park);
    if (!parked.ok) return refuse(`the park pose: ${parked.reason}`);
    return ok([...jointIds, ...Object.keys(park).map(Number)]);
  }

  function explain(end: RunEnd): string | null {
    if (end === 'taken') return 'another command took one of its channels';
    if (end === 'halted' && !connection.isConnected()) return 'the device was lost';
    return typeof end === 'object' ? end.reason : null;
  }

  function start(id: string, { starter = SCREENS, onEnded }: StartOptions = {}): Result {
    const show = library.shows.find(id);
    if (!show) return SHOW_GONE;
    // A sensor that fires twice must not cut into what it has just started.
    if (running?.show.id === id && atoms.get(stateAtom)?.cue.kind !== 'interval')
      return refuse(`"${show.name}" is already running`);
    const jointIds = check(show);
    if (!jointIds.ok) return jointIds;
    if (!connection.isConnected()) return NO_DEVICE;

    running?.run.end();
    atoms.set(faultAtom, null);
    const run = createShowRun(context, features, {
      starter: comesFrom(starter, (input) => input === SCREENS) ? UNATTENDED : starter,
      joints: jointIds.value.map(joints.wiring().jointOf),
      onCue: (cue) => atoms.set(stateAtom, { id, cue }),
      onEnded(end) {
        running = null;
        atoms.set(stateAtom, null);
        const cause = explain(end);
        const fault = cause && `The show "${show.name}" ended early: ${cause}`;
        if (fault) log.note('error', fault);
        atoms.set(faultAtom, fault);
        onEnded?.(end);
      },
    });
    const started = (running = { show, run });
    const begun = run.follow(cuesOf(() => started.show, clock.nowMs()));
    for (const { sequenceId } of [...show.acts, ...show.idles])
      features.speaker.prepare(sequenceId);
    return begun;
  }

  atoms.sub(library.shows.atom, () => {
    if (!running) return;
    const edited = library.shows.find(running.show.id);
    if (edited) running.show = edited;
    else running.run.end();
  });

  return {
    ...createShowEditing(context),
    stateAtom,
    faultAtom,
    dismissFault: (): void => atoms.set(faultAtom, null),
    check,
    start,
    /** Moves nothing more. */
    end: (): void => running?.run.end(),
    /** Goes straight to the park pose and Relax. */
    finish(): Result {
      const kind = atoms.get(stateAtom)?.cue.kind;
      if (kind === 'interval') running?.run.end();
      if (kind !== 'play' && kind !== 'pause') return DONE;
      return running!.run.follow(closingCuesOf(running!.show));
    },
  };
}
