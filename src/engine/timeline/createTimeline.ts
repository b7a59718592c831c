import type { Sequence } from '../../model/sequences/sequence';
import { StepList } from '../../model/sequences/stepList';
import { stepsFromCurve } from '../../model/timeline/convert';
import { curveOf } from '../../model/timeline/curve';
import { keysWithin } from '../../model/timeline/keyEdits';
import type { Span } from '../../model/timeline/keyList';
import { KEY_TIME_RANGE_MS, type Sample } from '../../model/timeline/keyPage';
import { traitsOf, type Stage } from '../../model/timeline/lanes';
import { createThinner } from '../../model/timeline/thinning';
import { withTracks, type LaneId, type Track } from '../../model/timeline/track';
import { attempt, valueOf, type Result } from '../../support/result';
import type { Work } from '../../support/work';
import { stageOf, type Context } from '../context';
import type { Sequences } from '../library/sequences/createSequences';
import { runInSlices } from '../timing/slices';
import { applyEdit, PAST_THE_END, pasteInto, type KeyEdit, type Selection } from './edits';
import { followsSteps, tracksOf } from './laneKeys';

const SAMPLES_A_SLICE = 100;

/** Where the edited keys are, or that nothing was done because steps would have to become keys. */
export type Edited = Span | 'would convert steps';

/** Changes to a sequence's keys. Each runs in slices, and is one step of Undo. */
export function createTimeline(context: Context, sequences: Sequences) {
  const { clock } = context;

  /** What the work throws becomes a refusal. */
  function workOn<Value>(
    id: string,
    work: (sequence: Sequence, stage: Stage) => Work<Value>,
  ): Promise<Result<Value>> {
    function* opened(): Work<Value> {
      return yield* work(sequences.get(id), stageOf(context));
    }
    return attempt(runInSlices(clock, opened()));
  }

  function commit(before: Sequence, steps: StepList, tracks: Track[]): void {
    const now = sequences.get(before.id);
    if (now.steps !== before.steps || now.tracks !== before.tracks) {
      throw new Error('the sequence was changed meanwhile, so try again');
    }
    valueOf(sequences.edit(now, steps, tracks));
  }

  /** Says whether it could. Steps and their keys cannot both be edited, so the steps then go. */
  function* store(
    sequence: Sequence,
    before: Track[],
    after: Track[],
    mayConvert: boolean,
  ): Work<boolean> {
    const changed = after.filter(({ keys }, index) => keys !== before[index]?.keys);
    if (changed.some(({ lane }) => followsSteps(sequence, lane))) {
      if (!mayConvert) return false;
      if (sequence.steps.durationMs > KEY_TIME_RANGE_MS.max) throw new Error(PAST_THE_END);
      const converted = yield* tracksOf(sequence, null, stageOf(context));
      commit(sequence, StepList.of([]), withTracks(converted, changed));
    } else if (changed.length > 0) {
      commit(sequence, sequence.steps, withTracks(sequence.tracks, changed));
    }
    return true;
  }

  return {
    workOn,

    edit: (id: string, selection: Selection, edit: KeyEdit, mayConvert: boolean) =>
      workOn(id, function* (sequence, stage): Work<Edited> {
        const before = yield* tracksOf(sequence, selection.lane, stage);
        const { tracks, span } = yield* applyEdit(before, selection, edit, stage);
        return (yield* store(sequence, before, tracks, mayConvert)) ? span : 'would convert steps';
      }),

    copy: (id: string, selection: Selection) =>
      workOn(id, function* (sequence, stage) {
        const tracks = yield* tracksOf(sequence, selection.lane, stage);
        return withTracks(
          tracks.map(({ lane, keys }) => ({ lane, keys: keysWithin(keys, selection) })),
        );
      }),

    /** The first of the keys lands on that time. */
    paste: (id: string, copied: readonly Track[], atMs: number, mayConvert: boolean) =>
      workOn(id, function* (sequence, stage): Work<Edited> {
        const byMs = atMs - Math.min(...copied.map(({ keys }) => keys.at(0)!.atMs));
        const pasted: Track[] = [];
        for (const { lane, keys } of copied) {
          const [track] = yield* tracksOf(sequence, lane, stage);
          pasted.push(yield* pasteInto(track!, keys, byMs, stage));
        }
        const span = {
          fromMs: atMs,
          toMs: byMs + Math.max(...copied.map(({ keys }) => keys.endMs)),
        };
        return (yield* store(sequence, [], pasted, mayConvert)) ? span : 'would convert steps';
      }),

    turnIntoSteps: (id: string) =>
      workOn(id, function* (sequence, stage) {
        commit(sequence, yield* stepsFromCurve(curveOf(sequence, stage)), []);
      }),

    /** Thins samples, which are in order and within the lane's range, into all of its keys. */
    writeLane: (id: string, lane: LaneId, samples: Iterable<Sample>, tolerance?: number) =>
      workOn(id, function* (sequence, stage) {
        const thinner = createThinner(tolerance ?? traitsOf(lane, stage).tolerance);
        let count = 0;
        for (const { atMs, value } of samples) {
          thinner.add(Math.round(atMs), value);
          if (++count % SAMPLES_A_SLICE === 0) yield void thinner.soFar();
        }
        commit(
          sequence,
          sequence.steps,
          withTracks(sequence.tracks, [{ lane, keys: thinner.soFar() }]),
        );
      }),
  };
}
