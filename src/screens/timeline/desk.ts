import isEqual from 'fast-deep-equal';
import { atom, getDefaultStore, type Atom, type PrimitiveAtom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import type { Edited, KeyEdit, Sheet, Shift } from '../../api/timeline';
import type { Commands, ValueOf } from '../../client/types';
import type { Span } from '../../model/timeline/keyList';
import type { LaneId } from '../../model/timeline/track';
import type { View } from '../../model/timeline/view';
import { createChanging, type Settable } from '../../support/changing';
import type { Result } from '../../support/result';
import { report, showToast } from '../../ui';
import { isInView, startingAt } from './views';

type Opened = NonNullable<ValueOf<'timeline.opened'>>;
export type Lane = Opened['lanes'][number];

export const { get, set, sub } = getDefaultStore();

type Change = (mayConvert: boolean) => Promise<Result<Edited>>;

/** One open timeline's state. It is in atoms, so that a finger's move renders only what it changes. */
export interface Desk {
  id: string;
  /** Null until the lanes have a width. */
  view: PrimitiveAtom<View | null>;
  sheet: PrimitiveAtom<Sheet | null>;
  /** What the sheet says of the selection, which most new sheets leave as it was. */
  selected: Atom<Sheet['selected']>;
  tooFastCount: Atom<number>;
  /** Where a finger has the playhead, which the engine says a frame later. */
  heldMs: Settable<number | null>;
  /** The lane being worked on. With none, a range takes in all. */
  lane: PrimitiveAtom<LaneId | null>;
  /** A range or, with no length, the selected key. */
  span: PrimitiveAtom<Span | null>;
  /** How far the selected keys are being dragged. */
  shift: PrimitiveAtom<Shift | null>;
  armed: PrimitiveAtom<LaneId[]>;
  /** An edit is waiting to hear whether it may turn the steps into keys. */
  question: PrimitiveAtom<{ answer(isAllowed: boolean): void } | null>;
  /** Brings that time into view, if it is not. */
  reveal(atMs: number): void;
  scrub(atMs: number): Promise<void>;
  selectKey(lane: LaneId, atMs: number): void;
  /** Carries out a change to the keys, asking first if need be, and selects what it leaves. */
  change(change: Change): Promise<boolean>;
  edit(edit: KeyEdit, span?: Span): Promise<boolean>;
}

export interface DeskProps {
  desk: Desk;
  opened: Opened;
}

export const isRange = (span: Span | null): span is Span => !!span && span.toMs > span.fromMs;

export function createDesk(id: string, { timeline, sequences }: Commands): Desk {
  const sheet = atom<Sheet | null>(null);
  let scrubCount = 0;

  async function ask(): Promise<boolean> {
    const isAllowed = await new Promise<boolean>((answer) => set(desk.question, { answer }));
    set(desk.question, null);
    return isAllowed;
  }

  async function convertAnd(change: Change): Promise<Result<Edited>> {
    const done = await change(true);
    if (done.ok)
      showToast('The steps are now keys', { label: 'Undo', onPress: () => sequences.undo(id) });
    return done;
  }

  const desk: Desk = {
    id,
    view: atom<View | null>(null),
    sheet,
    selected: selectAtom(sheet, (drawn) => drawn?.selected ?? null, isEqual),
    tooFastCount: selectAtom(sheet, (drawn) => drawn?.tooFastCount ?? 0),
    heldMs: createChanging<number | null>(null),
    lane: atom<LaneId | null>(null),
    span: atom<Span | null>(null),
    shift: atom<Shift | null>(null),
    armed: atom<LaneId[]>([]),
    question: atom<{ answer(isAllowed: boolean): void } | null>(null),

    reveal(atMs) {
      const view = get(desk.view);
      if (!view || isInView(view, atMs)) return;
      set(desk.view, startingAt(view, atMs - view.spanMs / 5, atMs));
    },

    async scrub(atMs) {
      const number = ++scrubCount;
      desk.heldMs.set(atMs);
      report(await timeline.scrub(id, atMs));
      if (number === scrubCount) desk.heldMs.set(null);
    },

    selectKey(lane, atMs) {
      set(desk.lane, lane);
      set(desk.span, { fromMs: atMs, toMs: atMs });
      void desk.scrub(atMs);
    },

    async change(change) {
      let done = await change(false);
      if (done.ok && typeof done.value === 'string' && (await ask()))
        done = await convertAnd(change);
      if (!done.ok) return report(done);
      if (typeof done.value === 'string') return false;
      set(desk.span, done.value);
      return true;
    },

    async edit(edit, span = get(desk.span) ?? undefined) {
      if (!span) return false;
      const selection = { ...span, lane: get(desk.lane) };
      return desk.change((mayConvert) => timeline.edit(id, selection, edit, mayConvert));
    },
  };
  return desk;
}
