import { createStore } from 'jotai/vanilla';
import { createCore } from '../core/createCore';
import { SOCKET_PATH } from '../platforms/shared/hostProtocol';
import { createWebPorts } from '../platforms/web/createWebPorts';
import { linkToHost } from '../platforms/web/hostLink';

/** How long a slow device may delay the first screen. */
const PATIENCE_MS = 600;

const link = linkToHost(new WebSocket(`ws://${location.host}${SOCKET_PATH}`));
// The screens compile while the host reads the database.
const page = import('./page');

void link.host.launch().then(async ({ overrides, virtualBoardPluggedIn }) => {
  const core = createCore({
    ports: createWebPorts(link, virtualBoardPluggedIn),
    store: createStore(),
    overrides,
  });
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) core.saveBeforeLeaving();
  });
  // Drawing would hold up connecting, and would then have to be done again.
  await new Promise<void>((resolve) => {
    void core.start().finally(resolve);
    setTimeout(resolve, PATIENCE_MS);
  });
  (await page).showApp(core);
});

void link.lost.then(async (loss) => (await page).showLoss(loss));
