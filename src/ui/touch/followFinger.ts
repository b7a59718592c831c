import type { RefObject } from 'react';
import { PointerType, type GestureTouchEvent } from 'react-native-gesture-handler';
import { drags } from './touches';

export const SLOP_DP = 8;

/** In dp, from the top left corner that the area had when the finger landed. */
export interface Point {
  x: number;
  y: number;
}

export interface FingerListener {
  /** Takes a finger only once it goes clearly sideways, which leaves taps and scrolling alone. */
  sideways?: boolean;
  onTake(at: Point): void;
  onMove?(to: Point): void;
  /** Follows each `onTake`, however the touch ends. */
  onRelease?(): void;
}

export type Callbacks = Record<
  `onTouches${'Down' | 'Move' | 'Up' | 'Cancel'}`,
  (event: GestureTouchEvent) => void
>;

/** Turns a gesture's touches into one finger's way from landing to lifting. */
export function followFinger(listener: RefObject<FingerListener>): Callbacks & { release(): void } {
  let landing: GestureTouchEvent['allTouches'][number] | undefined;
  let isTaken = false;

  function take(at: Point): void {
    isTaken = true;
    listener.current.onTake(at);
  }

  function release(): void {
    const wasTaken = isTaken;
    landing = undefined;
    isTaken = false;
    drags.delete(release);
    if (wasTaken) listener.current.onRelease?.();
  }

  const ownTouch = ({ changedTouches }: GestureTouchEvent): typeof landing =>
    changedTouches.find(({ id }) => id === landing?.id);

  return {
    onTouchesDown({ changedTouches: [touch], pointerType }) {
      if (landing || !touch || pointerType === PointerType.KEY) return;
      landing = touch;
      drags.add(release);
      if (!listener.current.sideways || pointerType === PointerType.MOUSE) take(touch);
    },
    onTouchesMove(event) {
      const touch = ownTouch(event);
      if (!landing || !touch) return;
      // Measured on the window, so that a shift of the layout is not taken for a move.
      const across = touch.absoluteX - landing.absoluteX;
      const down = touch.absoluteY - landing.absoluteY;
      const to = { x: landing.x + across, y: landing.y + down };
      if (isTaken) listener.current.onMove?.(to);
      else if (Math.abs(across) > Math.max(SLOP_DP, 2 * Math.abs(down))) take(to);
      // A touch that began as a scroll stays one, wherever it wanders.
      else if (Math.abs(down) > SLOP_DP) release();
    },
    onTouchesUp: (event) => ownTouch(event) && release(),
    onTouchesCancel: release,
    release,
  };
}
