import type { RefObject } from 'react';
import type { GestureTouchEvent } from 'react-native-gesture-handler';
import { SLOP_DP, type Callbacks, type Point } from './followFinger';
import { drags } from './touches';

/** A flung view keeps this much of its speed each millisecond. */
const GLIDE = 0.996;
const STILL_DP_PER_MS = 0.05;
/** A fling's speed is that of the finger's last moments. */
const FLING_MS = 80;

/** Something that a finger has taken hold of. */
export interface Grip {
  /** From where the finger landed. */
  move(by: Point): void;
  /** `isDropped` is false when the touch was cancelled, or became a pinch. */
  end(isDropped: boolean): void;
}

export interface PanZoomListener {
  onTap(at: Point): void;
  /** A finger that landed there has begun to move. With null, it pans. */
  onGrab(at: Point): Grip | null;
  onPan(by: Point): void;
  /** Above 1 it magnifies. */
  onZoom(factor: number, aboutX: number): void;
}

/** Tells a tap, a drag, a pan and a pinch apart. */
export function followFingers(
  listener: RefObject<PanZoomListener>,
): Callbacks & { release(): void } {
  /** On the window, so that scrolling the area is not taken for a move. */
  const fingers = new Map<number, Point>();
  let landing = { x: 0, y: 0, absoluteX: 0, absoluteY: 0 };
  let doing: 'tap' | 'pan' | Grip = 'tap';
  let pans: (Point & { atMs: number })[] = [];
  let glideFrame = 0;

  function glide(speed: Point, lastMs: number): void {
    if (Math.hypot(speed.x, speed.y) < STILL_DP_PER_MS) return;
    glideFrame = requestAnimationFrame(() => {
      const gapMs = Date.now() - lastMs;
      const kept = GLIDE ** gapMs;
      listener.current.onPan({ x: speed.x * kept * gapMs, y: speed.y * kept * gapMs });
      glide({ x: speed.x * kept, y: speed.y * kept }, lastMs + gapMs);
    });
  }

  function fling(): void {
    const recent = pans.filter(({ atMs }) => atMs > Date.now() - FLING_MS);
    const speedAlong = (axis: keyof Point): number =>
      recent.reduce((sum, pan) => sum + pan[axis], 0) / FLING_MS;
    glide({ x: speedAlong('x'), y: speedAlong('y') }, Date.now());
  }

  function endGrip(isDropped: boolean): void {
    const ended = doing;
    doing = 'pan';
    if (typeof ended === 'object') ended.end(isDropped);
  }

  function release(): void {
    cancelAnimationFrame(glideFrame);
    drags.delete(release);
    fingers.clear();
    endGrip(false);
  }

  function moveAlone(from: Point, to: Point): void {
    const by = { x: to.x - landing.absoluteX, y: to.y - landing.absoluteY };
    if (doing === 'tap') {
      if (Math.hypot(by.x, by.y) <= SLOP_DP) return;
      doing = listener.current.onGrab(landing) ?? 'pan';
    }
    if (doing !== 'pan') return doing.move(by);
    const pan = { x: to.x - from.x, y: to.y - from.y, atMs: Date.now() };
    pans = [...pans.filter(({ atMs }) => atMs > pan.atMs - FLING_MS), pan];
    listener.current.onPan(pan);
  }

  /** What is under the other finger stays there. */
  function pinch(from: Point, to: Point, other: Point): void {
    const gapTo = ({ x, y }: Point): number =>
      Math.max(SLOP_DP, Math.hypot(x - other.x, y - other.y));
    listener.current.onZoom(gapTo(to) / gapTo(from), other.x - landing.absoluteX + landing.x);
  }

  const placeOf = (touch: GestureTouchEvent['allTouches'][number]): Point => ({
    x: touch.absoluteX,
    y: touch.absoluteY,
  });

  return {
    onTouchesDown({ changedTouches }) {
      cancelAnimationFrame(glideFrame);
      drags.add(release);
      pans = [];
      for (const touch of changedTouches) {
        if (fingers.size > 0) endGrip(false);
        else [landing, doing] = [touch, 'tap'];
        fingers.set(touch.id, placeOf(touch));
      }
    },
    onTouchesMove({ changedTouches }) {
      for (const touch of changedTouches) {
        const from = fingers.get(touch.id);
        if (!from) continue;
        const other = [...fingers.values()].find((finger) => finger !== from);
        fingers.set(touch.id, placeOf(touch));
        if (other) pinch(from, placeOf(touch), other);
        else moveAlone(from, placeOf(touch));
      }
    },
    onTouchesUp({ changedTouches }) {
      const lifted = changedTouches.filter(({ id }) => fingers.delete(id));
      if (lifted.length === 0 || fingers.size > 0) return;
      drags.delete(release);
      if (doing === 'tap') listener.current.onTap(landing);
      else if (doing === 'pan') fling();
      endGrip(true);
    },
    onTouchesCancel: release,
    release,
  };
}
