import { createStore } from 'jotai/vanilla';
import { createRoot } from 'react-dom/client';
import { createCore, type Core } from '../core/createCore';
import { SOCKET_PATH } from '../platforms/shared/hostProtocol';
import { createWebPorts } from '../platforms/web/createWebPorts';
import { linkToHost } from '../platforms/web/hostLink';
import { App } from '../screens/App';
import { HostLostNotice } from './HostLostNotice';

const link = linkToHost(new WebSocket(`ws://${location.host}${SOCKET_PATH}`));
const root = createRoot(document.getElementById('root')!);

/** Slider positions are saved after a pause, which a page that is closing will not see out. */
function saveOnLeaving(core: Core): void {
  document.addEventListener('visibilitychange', () => {
    if (document.hidden && core.store.get(core.startupAtom).phase === 'ready') {
      core.control.saveNow();
    }
  });
}

void link.host.launch().then(({ overrides, virtualBoardPluggedIn }) => {
  const core = createCore({
    ports: createWebPorts(link, virtualBoardPluggedIn),
    store: createStore(),
    overrides,
  });
  root.render(<App core={core} />);
  saveOnLeaving(core);
  return core.start();
});

void link.lost.then((loss) => root.render(<HostLostNotice loss={loss} />));
