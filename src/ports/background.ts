import type { Cancel } from '../support/cancel';

/** What the engine is doing, for whatever keeps the process alive. */
export interface Activity {
  /** The UDP server or sharing is switched on. */
  remoteEnabled: boolean;
  /** `host:port` while either listens. */
  remoteAddress: string | null;
  /** A paired computer is showing the screens. */
  hasGuests: boolean;
  connected: boolean;
  /** Timed work is under way: a repeat, a sequence or a queue that has yet to drain. */
  playing: boolean;
  recording: boolean;
}

export type BackgroundAction = 'stop' | 'remote-off';

export interface Background {
  /** Called on each change. */
  report(activity: Activity): void;
  /** The notification's buttons. */
  onAction(listener: (action: BackgroundAction) => void): Cancel;
}
