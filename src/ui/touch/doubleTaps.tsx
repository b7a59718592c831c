// The second tap of a double tap is meant for the control that took the first. If that control goes,
// moves, changes its name or is covered, a shield takes its place until the moment has passed.
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';
import { PlainView } from '../basics/PlainView';

const DOUBLE_TAP_MS = 500;
const REACH_DP = 48;

export type PressEvent = { nativeEvent?: { pageX: number; pageY: number } };

interface Tap {
  control: View;
  x: number;
  y: number;
  /** Never more than its control covered, so Stop and other neighbours stay in reach. */
  shield: ViewStyle;
  onShielded?(): void;
}

const shieldAtom = atom<ViewStyle | null>(null);
let lastTap: Tap | null = null;

function isUnder(view: View, { x, y }: Pick<Tap, 'x' | 'y'>): boolean {
  const { left, right, top, bottom } = view.getBoundingClientRect();
  return x >= left && x <= right && y >= top && y <= bottom;
}

function shieldIf(isLost: (tap: Tap) => boolean): void {
  if (!lastTap || !isLost(lastTap)) return;
  getDefaultStore().set(shieldAtom, lastTap.shield);
  lastTap.onShielded?.();
  lastTap = null;
}

function watch(tap: Tap): void {
  shieldIf((last) => !isUnder(last.control, last));
  if (lastTap === tap) requestAnimationFrame(() => watch(tap));
}

function noteTap(control: View, x: number, y: number, onShielded?: () => void): void {
  const box = control.getBoundingClientRect();
  const left = Math.max(box.left, x - REACH_DP);
  const top = Math.max(box.top, y - REACH_DP);
  const width = Math.min(box.right, x + REACH_DP) - left;
  const height = Math.min(box.bottom, y + REACH_DP) - top;
  const tap = { control, x, y, onShielded, shield: { left, top, width, height } };
  watch((lastTap = tap));
  setTimeout(() => {
    if (lastTap === tap) lastTap = null;
    getDefaultStore().set(shieldAtom, (shield) => (shield === tap.shield ? null : shield));
  }, DOUBLE_TAP_MS);
}

/** For a control: its ref, and what to call with each press. */
export function useTapWatch(
  name?: string,
): [RefObject<View | null>, (press: PressEvent, onShielded?: () => void) => void] {
  const ref = useRef<View>(null);
  useLayoutEffect(() => {
    const control = ref.current;
    return () => shieldIf((tap) => tap.control === control);
  }, [name]);

  function onPress({ nativeEvent }: PressEvent, onShielded?: () => void): void {
    // A press by a keyboard or a screen reader has no place, and a browser hands a key's on bare.
    const { pageX: x = NaN, pageY: y = NaN } = nativeEvent ?? {};
    if (ref.current && isUnder(ref.current, { x, y })) noteTap(ref.current, x, y, onShielded);
  }
  return [ref, onPress];
}

/** The ref for something that may appear over a control that was just tapped. */
export function useCover(isShown = true): RefObject<View | null> {
  const ref = useRef<View>(null);
  useLayoutEffect(() => {
    if (isShown) shieldIf((tap) => isUnder(ref.current!, tap));
  }, [isShown]);
  return ref;
}

// Android's gestures pass through a view that has no background.
const UNSEEN: ViewStyle = {
  position: 'absolute',
  backgroundColor: 'rgba(128, 128, 128, 0.01)',
};

/** Once, over everything else in the window. */
export function TapShield(): ReactNode {
  const shield = useAtomValue(shieldAtom);
  return shield && <PlainView style={[UNSEEN, shield]} />;
}
