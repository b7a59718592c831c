import type { Cancel } from '../support/cancel';

export const KEYBOARD = 'keyboard';

export interface ControllerListener {
  /**
   * By the name of each source, such as "Left stick X", "Gamepad A" or "Key W". A stick goes from -1
   * to 1, right and up being positive, and both its axes come together. A button goes from 0 to 1.
   */
  onValues(device: string, values: Record<string, number>): void;
  onGone(device: string): void;
  /** The app is hidden or has lost the focus, so it would not hear that anything was let go. */
  onAway(): void;
}

/** Gamepads and the keyboard. */
export interface Controllers {
  listen(listener: ControllerListener): Cancel;
  /** Until it is cancelled, these keys are heard, and do nothing else. */
  takeKeys(isWanted: (name: string) => boolean): Cancel;
}
