import { createRoot } from 'react-dom/client';
import { createClient } from '../client/createClient';
import { linkBySocket } from '../client/linkBySocket';
import { RECORDINGS_PATH, SOCKET_PATH } from '../client/protocol';
import { createWebControllers } from '../platforms/web/controllers';
import { createWebKeepAwake } from '../platforms/web/keepAwake';
import { createPageFiles } from '../platforms/web/pageFiles';
import type { ScreenPorts } from '../ports/screen';
import { App } from '../screens/App';
import { HostLostNotice } from './HostLostNotice';

const socket = new WebSocket(`ws://${location.host}${SOCKET_PATH}`);
const client = createClient((deliver) => linkBySocket(socket, deliver));
const ports: ScreenPorts = {
  clipboard: { copy: (text) => navigator.clipboard.writeText(text) },
  controllers: createWebControllers(),
  files: createPageFiles(RECORDINGS_PATH),
  keepAwake: createWebKeepAwake(),
};

const root = createRoot(document.getElementById('root')!);
root.render(<App client={client} ports={ports} />);
document.addEventListener('visibilitychange', () => client.setPaused(document.hidden));

const closed = new Promise((resolve) => socket.addEventListener('close', resolve));
void closed.then(() => root.render(<HostLostNotice />));
// Chromium freezes a hidden tab unless it holds a lock, and a frozen page counts as gone.
void navigator.locks.request('servo-terminal', { mode: 'shared' }, () => closed);
