import { Component, type ReactNode } from 'react';
import type { Clock } from '../../ports/clock';
import NativeCrashes from './specs/NativeCrashes';

/** A device that has stalled must not keep a broken app running. */
const GRACE_MS = 3000;

/** An uncaught error, in JavaScript, Kotlin or Java, ends the process. This runs `shutDown` first. */
export function beforeCrash(clock: Clock, shutDown: () => Promise<void>): void {
  let ending: Promise<void> | null = null;

  function end(): Promise<void> {
    const overdue = new Promise<void>((resolve) => clock.at(clock.nowMs() + GRACE_MS, resolve));
    return Promise.race([shutDown(), overdue]).finally(() => NativeCrashes.letGo());
  }

  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (!isFatal || ending) return report(error, false);
    ending = end().finally(() => report(error, true));
  });
  NativeCrashes.onCrash(() => void (ending ??= end()));
  NativeCrashes.watch(GRACE_MS);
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
