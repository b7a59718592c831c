import { createRoot } from 'react-dom/client';
import { connectBySocket, type LinkState } from '../client/connectBySocket';
import { RECORDINGS_PATH, SOCKET_PATH } from '../client/protocol';
import { createWebControllers } from '../platforms/web/controllers';
import { createWebKeepAwake } from '../platforms/web/keepAwake';
import { createPageFiles } from '../platforms/web/pageFiles';
import type { ScreenPorts } from '../ports/screen';
import { App } from '../screens/App';
import { cancelTouches } from '../ui';
import { CutOffNotice, HostLostNotice } from './linkNotices';

const client = connectBySocket(() => new WebSocket(`ws://${location.host}${SOCKET_PATH}`), show);
const ports: ScreenPorts = {
  clipboard: { copy: (text) => navigator.clipboard.writeText(text) },
  controllers: createWebControllers(),
  files: createPageFiles(RECORDINGS_PATH),
  keepAwake: createWebKeepAwake(),
};

const app = <App client={client} ports={ports} />;
const root = createRoot(document.getElementById('root')!);

function show(state: LinkState): void {
  if (state.phase === 'gone') return root.render(<HostLostNotice />);
  const isCutOff = state.phase === 'cut-off';
  // A finger that stays down must not drive on when the link is back.
  if (isCutOff) cancelTouches();
  // The screens stay mounted, and so keep a half-filled form.
  root.render(
    <>
      <div inert={isCutOff} style={{ display: 'contents' }}>
        {app}
      </div>
      {isCutOff && <CutOffNotice reason={state.reason} />}
    </>,
  );
}

show({ phase: 'linked' });
document.addEventListener('visibilitychange', () => client.setPaused(document.hidden));
// Chromium freezes a hidden tab unless it holds a lock, and a frozen page counts as gone.
void navigator.locks.request('servo-terminal', { mode: 'shared' }, () => new Promise(() => {}));
