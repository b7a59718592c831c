import { atom, type Atom, type PrimitiveAtom } from 'jotai/vanilla';
import type { Cancel } from '../../../support/cancel';
import type { Context } from '../../context';
import type { ChannelState } from '../../../model/preferences';

const PUBLISH_MS = 33;
/** A held slider draws its own thumb and needs every frame, so the rest is drawn less often. */
const WHILE_HELD = { publishMs: 50, crowdedPublishMs: 100, otherRows: 3 };

export interface ChannelView extends ChannelState {
  /** False until the servo has been commanded, and again after anything that may have moved it. */
  positionKnown: boolean;
}

/** Copies the rows' plain values to an atom each, at a rate that the screen can draw. */
export interface RowPublisher {
  atomOf(channel: number): Atom<ChannelView>;
  lastChangeUsAtom: Atom<number>;
  /** The pulse change of the user's last move. It is published with the rows. */
  noteChange(changeUs: number): void;
  /** For the user's own changes: at once, unless that channel's slider is held. */
  publishNow(channel?: number): void;
  publishSoon(): void;
  hold(channel: number | null): void;
  isHeld(): boolean;
}

/** `views` are indexed by channel, and changed in place. */
export function createRowPublisher(
  { clock, atoms, motion }: Context,
  views: readonly ChannelView[],
): RowPublisher {
  let held: number | null = null;
  let cancelTimer: Cancel | null = null;
  let lastChangeUs = 0;
  const lastChangeUsAtom = atom(0);
  const rowAtoms = views.map((view) => atom({ ...view }));
  const atomOf = (channel: number): PrimitiveAtom<ChannelView> =>
    rowAtoms[channel] as PrimitiveAtom<ChannelView>;
  const longestUnpublishedFirst = new Set(views);

  // One write, so that what is derived from many rows is worked out once.
  const publishAtom = atom(null, (get, set, mostOtherRows: number) => {
    set(lastChangeUsAtom, lastChangeUs);
    let otherRows = 0;
    for (const view of [...longestUnpublishedFirst]) {
      const shown = get(atomOf(view.channel));
      view.positionKnown = motion.board.positions.isKnown(view.channel);
      const same =
        shown.pulseUs === view.pulseUs &&
        shown.enabled === view.enabled &&
        shown.positionKnown === view.positionKnown;
      if (same || (view.channel !== held && ++otherRows > mostOtherRows)) continue;
      set(atomOf(view.channel), { ...view });
      longestUnpublishedFirst.delete(view);
      longestUnpublishedFirst.add(view);
    }
    if (otherRows > mostOtherRows) publishIn(WHILE_HELD.crowdedPublishMs);
  });

  const publishAll = (): void => atoms.set(publishAtom, Infinity);

  function publishIn(delayMs: number): void {
    cancelTimer ??= clock.at(clock.nowMs() + delayMs, () => {
      cancelTimer = null;
      atoms.set(publishAtom, held === null ? Infinity : WHILE_HELD.otherRows);
    });
  }
  const publishSoon = (): void => publishIn(held === null ? PUBLISH_MS : WHILE_HELD.publishMs);

  return {
    atomOf,
    lastChangeUsAtom,
    noteChange: (changeUs) => void (lastChangeUs = changeUs),
    publishNow: (channel) => (channel === held ? publishSoon() : publishAll()),
    publishSoon,
    isHeld: () => held !== null,
    hold(channel) {
      held = channel;
      publishAll();
    },
  };
}
