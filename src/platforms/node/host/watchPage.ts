import type { Cancel } from '../../../support/cancel';
import type { Page } from './page';

const PING_MS = 1000;
const MISSED_PINGS = 5;

/**
 * A page that hangs keeps its socket open, and the browser answers WebSocket pings for it, so this
 * asks the page's own script. It counts pings and not time, lest a stall here be blamed on the page.
 */
export function watchPage(page: Page, onSilent: () => void): Cancel {
  let missedCount = 0;
  const answered = (): number => (missedCount = 0);
  const timer = setInterval(() => {
    if (missedCount === 0) page.ping().then(answered, answered);
    if (++missedCount > MISSED_PINGS) onSilent();
  }, PING_MS);
  return () => clearInterval(timer);
}
