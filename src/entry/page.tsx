import { createRoot } from 'react-dom/client';
import { openSession } from '../api/session';
import { createClient } from '../client/createClient';
import type { Engine } from '../engine/createEngine';
import type { HostLoss } from '../platforms/web/hostLink';
import { App } from '../screens/App';
import { HostLostNotice } from './HostLostNotice';

const root = createRoot(document.getElementById('root')!);
let isLost = false;

export function showApp(engine: Engine): void {
  const client = createClient((deliver) => openSession(engine, deliver));
  if (!isLost) root.render(<App engine={engine} client={client} ports={engine.ports} />);
}

export function showLoss(loss: HostLoss): void {
  isLost = true;
  root.render(<HostLostNotice loss={loss} />);
}
