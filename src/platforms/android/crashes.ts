import { Component, type ReactNode } from 'react';
import type { Clock } from '../../ports/clock';

/** A device that has stalled must not keep a broken app running. */
const GRACE_MS = 3000;

/** An uncaught error ends the process. This runs `shutDown` first. */
export function beforeCrash(clock: Clock, shutDown: () => Promise<void>): void {
  const report = ErrorUtils.getGlobalHandler();
  let isEnding = false;
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (!isFatal || isEnding) return report(error, false);
    isEnding = true;
    const overdue = new Promise<void>((resolve) => clock.at(clock.nowMs() + GRACE_MS, resolve));
    void Promise.race([shutDown(), overdue]).finally(() => report(error, true));
  });
}

/** React's own report of a render that nothing catches would end the process past `beforeCrash`. */
export class LastErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError = (): { hasFailed: boolean } => ({ hasFailed: true });

  override componentDidCatch(error: Error): void {
    ErrorUtils.getGlobalHandler()(error, true);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
