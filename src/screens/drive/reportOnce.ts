import type { Result } from '../../support/result';
import { showError } from '../../ui';

const QUIET_MS = 3000;

let last = { reason: '', atMs: 0 };

/** For a held control, which is refused again with every frame. */
export function reportOnce(result: Result): void {
  if (result.ok) return;
  if (result.reason !== last.reason || Date.now() - last.atMs > QUIET_MS) showError(result.reason);
  last = { reason: result.reason, atMs: Date.now() };
}
