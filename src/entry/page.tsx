import { createRoot } from 'react-dom/client';
import type { Core } from '../core/createCore';
import type { HostLoss } from '../platforms/web/hostLink';
import { App } from '../screens/App';
import { HostLostNotice } from './HostLostNotice';

const root = createRoot(document.getElementById('root')!);
let isLost = false;

export function showApp(core: Core): void {
  if (!isLost) root.render(<App core={core} />);
}

export function showLoss(loss: HostLoss): void {
  isLost = true;
  root.render(<HostLostNotice loss={loss} />);
}
