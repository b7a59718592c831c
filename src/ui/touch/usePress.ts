import { useRef, type Ref } from 'react';
import type { View } from 'react-native';
import { useLatest } from '../basics/useLatest';
import { commitPendingEdit, type Verdict } from '../fields/pendingEdit';
import { useTapWatch, type PressEvent } from './doubleTaps';
import { watchForCancel } from './touches';

export interface Press {
  onPress(): void;
  onLongPress?(): void;
  /** Waits for a number that its press commits, and sits the press out if that is refused. */
  needsValidFields?: boolean;
  /** With a new name it counts as another control, which a double tap must not reach. */
  'aria-label'?: string;
}

export interface PressHandlers {
  ref: Ref<View>;
  onPressIn(): void;
  onLongPress?(): void;
  onPress(event: PressEvent): void;
}

interface Landing {
  verdict: Verdict;
  isCancelled(): boolean;
}

const land = (): Landing => ({
  verdict: commitPendingEdit() ?? true,
  isCancelled: watchForCancel(),
});

/** Decides whether a press counts, and gives the props for its `Pressable`. */
export function usePress(press: Press): PressHandlers {
  const latest = useLatest(press);
  const landing = useRef<Landing | null>(null);
  const [ref, noteTap] = useTapWatch(press['aria-label']);

  function cancelSecondTap(): void {
    if (landing.current) landing.current.isCancelled = () => true;
  }

  return {
    ref,
    onPressIn: () => (landing.current = land()),
    onLongPress:
      press.onLongPress && (() => landing.current?.isCancelled() || press.onLongPress!()),
    onPress(event) {
      // A screen reader presses with no landing.
      const { verdict: verdictOnLanding, isCancelled } = landing.current ?? land();
      const verdict = commitPendingEdit() ?? verdictOnLanding;
      landing.current = null;
      noteTap(event, cancelSecondTap);

      function act(isValid: boolean): void {
        if (isValid && !isCancelled()) latest.current.onPress();
      }
      if (!press.needsValidFields || verdict === true) act(true);
      else void Promise.resolve(verdict).then(act);
    },
  };
}
