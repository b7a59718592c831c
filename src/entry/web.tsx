import { createStore } from 'jotai/vanilla';
import { createRoot } from 'react-dom/client';
import { createCore } from '../core/createCore';
import { SOCKET_PATH } from '../platforms/shared/hostProtocol';
import { createWebPorts } from '../platforms/web/createWebPorts';
import { linkToHost } from '../platforms/web/hostLink';
import { App } from '../screens/App';
import { HostLostNotice } from './HostLostNotice';

const link = linkToHost(new WebSocket(`ws://${location.host}${SOCKET_PATH}`));
const root = createRoot(document.getElementById('root')!);

void link.host.launch().then(({ overrides, virtualBoardPluggedIn }) => {
  const core = createCore({
    ports: createWebPorts(link, virtualBoardPluggedIn),
    store: createStore(),
    overrides,
  });
  root.render(<App core={core} />);
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) core.saveBeforeLeaving();
  });
  return core.start();
});

void link.lost.then((loss) => root.render(<HostLostNotice loss={loss} />));
