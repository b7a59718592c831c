import type { Cancel } from '../support/cancel';

/** What the engine is doing, for whatever keeps the process alive. */
export interface Activity {
  remoteEnabled: boolean;
  /** `host:port` while the server listens. */
  remoteAddress: string | null;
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
