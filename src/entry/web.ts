import { createStore } from 'jotai/vanilla';
import { createEngine } from '../engine/createEngine';
import { SOCKET_PATH } from '../platforms/shared/hostProtocol';
import { createWebPorts } from '../platforms/web/createWebPorts';
import { linkToHost } from '../platforms/web/hostLink';

/** How long a slow device may delay the first screen. */
const PATIENCE_MS = 600;

const link = linkToHost(new WebSocket(`ws://${location.host}${SOCKET_PATH}`));
// The screens compile while the host reads the database.
const page = import('./page');

void link.host.launch().then(async ({ overrides, virtualBoardPluggedIn }) => {
  const engine = createEngine({
    ports: createWebPorts(link, virtualBoardPluggedIn),
    atoms: createStore(),
    overrides,
  });
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) engine.saveBeforeLeaving();
  });
  // Drawing would hold up connecting, and would then have to be done again.
  await new Promise<void>((resolve) => {
    void engine.start().finally(resolve);
    setTimeout(resolve, PATIENCE_MS);
  });
  (await page).showApp(engine);
});

void link.lost.then(async (loss) => (await page).showLoss(loss));
