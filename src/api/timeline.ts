import { atom } from 'jotai/vanilla';
import * as v from 'valibot';
import { stageOf } from '../engine/context';
import type { Engine } from '../engine/createEngine';
import { beatMsOf, drawSheet, SheetRequestSchema, surveySpeeds } from '../engine/plots/drawSheet';
import {
  applyEdit,
  KeyEditSchema,
  SelectionSchema,
  ShiftSchema,
  SpanSchema,
  TimeSchema,
} from '../engine/timeline/edits';
import { followsSteps, lanesOf, tracksOf } from '../engine/timeline/laneKeys';
import type { Sequence } from '../model/sequences/sequence';
import { durationMsOf, findTrackFault, isEmpty } from '../model/timeline/curve';
import { ALL_TIME } from '../model/timeline/keyEdits';
import { traitsOf } from '../model/timeline/lanes';
import { keyCountOf, LaneIdSchema, type LaneId, type Track } from '../model/timeline/track';
import { steerableChannels } from '../model/joints/wiring';
import { ok, refuse } from '../support/result';
import type { Caller } from './caller';
import { command, Id, topic, topicFor } from './define';

export type { Edited } from '../engine/timeline/createTimeline';
export type { DrawnKey } from '../engine/plots/drawLane';
export type { Sheet } from '../engine/plots/drawSheet';
export type { KeyEdit, Shift } from '../engine/timeline/edits';

/** A run leaves most of a phone's thread to the servos. A finger is followed at every frame. */
const PLAYING_EVERY_MS = 40;
const ARMED_EVERY_MS = 100;
const MOST_ARMED = 1000;

export function timelineApi(engine: Engine, caller: Caller) {
  const { atoms, control, joints, laneTakes, library, playheads, sequences, timeline } = engine;
  const on = [library.sequences.atom, library.mixes.atom, joints.wiringAtom];
  const copiedAtom = atom<Track[]>([]);

  /** Those that move come first. */
  function listLanes(sequence: Sequence): LaneId[] {
    const offered = [
      ...library.mixes.all().map(({ id }) => id),
      ...steerableChannels(joints.wiring()).map(({ joint }) => joint.id),
    ];
    const moving = lanesOf(sequence);
    return [
      ...new Set([...offered.filter((lane) => moving.includes(lane)), ...moving, ...offered]),
    ];
  }

  function pause(id: string): number {
    const atMs = Math.round(playheads.atMsOf(id));
    playheads.cue(id, atMs);
    return atMs;
  }

  return {
    /** Null when the sequence has gone. */
    opened: topicFor(Id, (id) => {
      let order: LaneId[] = [];
      return {
        on,
        read() {
          const sequence = library.sequences.find(id);
          if (!sequence) return null;
          const stage = stageOf(engine);
          const listed = listLanes(sequence);
          // A lane that gets its first key stays under the finger.
          order = [...new Set([...order.filter((lane) => listed.includes(lane)), ...listed])];
          const { undo, redo } = sequences.historyOf(id);
          return {
            id,
            name: sequence.name,
            durationMs: durationMsOf(sequence),
            isEmpty: isEmpty(sequence),
            canUndo: undo.length > 0,
            canRedo: redo.length > 0,
            fault: findTrackFault(sequence, stage),
            lanes: order.map((lane) => ({
              lane,
              ...traitsOf(lane, stage),
              followsSteps: followsSteps(sequence, lane),
            })),
          };
        },
      };
    }),
    playhead: topicFor(Id, (id) => {
      const isPlaying = (): boolean => playheads.isPlaying(id);
      return {
        on: [...on, playheads.onChange],
        read: () => ({
          atMs: playheads.atMsOf(id),
          pose: playheads.poseOf(id),
          isPlaying: isPlaying(),
        }),
        isMoving: isPlaying,
        get everyMs() {
          return isPlaying() ? PLAYING_EVERY_MS : 0;
        },
      };
    }),
    copiedLanes: topic(atom((get) => get(copiedAtom).map(({ lane }) => lane))),
    take: topic(laneTakes.stateAtom),
    armedValues: topic({
      read: laneTakes.values,
      on: [laneTakes.stateAtom],
      everyMs: ARMED_EVERY_MS,
      isMoving: () => laneTakes.values().length > 0,
    }),
    lastTake: topic(laneTakes.keptAtom),

    draw: command([Id, SheetRequestSchema], (id, request) => {
      const taken =
        library.laneTakes.all().find(({ sequenceId }) => sequenceId === id)?.tracks ?? [];
      return timeline.workOn(id, (sequence) => drawSheet(engine, sequence, request, taken));
    }),
    /** The first stretch after the playhead which is too fast, or else the very first. */
    findTooFast: command([Id], (id) =>
      timeline.workOn(id, function* (sequence) {
        const afterMs = playheads.atMsOf(id);
        const candidates = (yield* surveySpeeds(engine, sequence))
          .flatMap(({ lane, places }) =>
            [places[0], places.find(({ fromMs }) => fromMs > afterMs)].flatMap((place) =>
              place ? { ...place, lane, beatMs: beatMsOf(engine, sequence) } : [],
            ),
          )
          .sort((a, b) => a.fromMs - b.fromMs);
        return candidates.find(({ fromMs }) => fromMs > afterMs) ?? candidates[0] ?? null;
      }),
    ),
    /** The time of the lane's nearest key before or after the playhead. */
    findKey: command([Id, LaneIdSchema, v.picklist([-1, 1])], (id, lane, way) =>
      timeline.workOn(id, function* (sequence, stage) {
        const { keys } = (yield* tracksOf(sequence, lane, stage))[0]!;
        const atMs = playheads.atMsOf(id);
        return keys.at(way < 0 ? keys.indexFrom(atMs) - 1 : keys.indexFrom(atMs + 1))?.atMs ?? null;
      }),
    ),

    /** The last argument lets it turn the sequence's steps into keys. */
    edit: command([Id, SelectionSchema, KeyEditSchema, v.boolean()], timeline.edit),
    copy: command([Id, SelectionSchema], async (id, selection) => {
      const copied = await timeline.copy(id, selection);
      if (!copied.ok) return copied;
      if (copied.value.length === 0) return refuse('no keys are selected');
      atoms.set(copiedAtom, copied.value);
      return ok(keyCountOf(copied.value));
    }),
    /** The keys of a single lane go into the one that is given. */
    paste: command(
      [Id, v.nullable(LaneIdSchema), TimeSchema, v.boolean()],
      async (id, lane, atMs, mayConvert) => {
        const copied = atoms.get(copiedAtom);
        if (copied.length === 0) return refuse('copy some keys first');
        const aimed =
          copied.length === 1 && lane !== null ? [{ lane, keys: copied[0]!.keys }] : copied;
        return timeline.paste(id, aimed, atMs, mayConvert);
      },
    ),
    turnIntoSteps: command([Id], timeline.turnIntoSteps),

    /** Moves the playhead alone. */
    cue: command([Id, TimeSchema], (id, atMs) => playheads.cue(id, atMs)),
    scrub: command([Id, TimeSchema], (id, atMs) => {
      playheads.cue(id, atMs);
      return playheads.follow(id);
    }),
    /** Scrubs to a key that is being dragged, and shows what dropping it would give. */
    tryShift: command([Id, SelectionSchema, ShiftSchema], (id, selection, shift) =>
      timeline.workOn(id, function* (sequence, stage) {
        const before = yield* tracksOf(sequence, selection.lane, stage);
        const { tracks, span } = yield* applyEdit(before, selection, shift, stage);
        playheads.cue(id, span.fromMs, tracks);
        playheads.follow(id);
      }),
    ),
    play: command([Id], playheads.play),
    /** Gives where the playhead then is. */
    pause: command([Id], (id) => ok(pause(id))),

    /** Over a range or, with null, from the playhead until it is finished. */
    record: command(
      [Id, v.pipe(v.array(LaneIdSchema), v.maxLength(MOST_ARMED)), v.nullable(SpanSchema)],
      (id, lanes, range) => {
        const span = range ?? { ...ALL_TIME, fromMs: Math.round(playheads.atMsOf(id)) };
        const started = laneTakes.start(id, [...new Set(lanes)], span);
        // Only what reaches the board is recorded.
        if (started.ok) control.setLive(true);
        return started;
      },
    ),
    perform: command([LaneIdSchema, v.pipe(v.number(), v.finite())], (lane, value) =>
      laneTakes.perform(lane, value, caller.input),
    ),
    finishTake: command([], laneTakes.finish),
  };
}
