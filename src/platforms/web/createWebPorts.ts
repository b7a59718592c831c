import type { Ports } from '../../ports';
import { withVirtualBoard } from '../virtual';
import type { HostLink } from './hostLink';
import { createWebKeepAwake } from './keepAwake';
import { pageFiles } from './pageFiles';
import { proxyPorts } from './proxyPorts';

export function createWebPorts(link: HostLink, virtualBoardPluggedIn: boolean): Ports {
  const proxied = proxyPorts(link);
  const keepAwake = createWebKeepAwake();

  // Chromium freezes a hidden tab to save power, unless it holds a lock.
  void navigator.locks.request('servo-terminal', { mode: 'shared' }, () => link.lost);
  void link.lost.then(() => keepAwake.setScreenOn(false));

  return {
    ...proxied,
    ...withVirtualBoard(proxied.serial, proxied.clock, { pluggedIn: virtualBoardPluggedIn }),
    clipboard: { copy: (text) => navigator.clipboard.writeText(text) },
    files: { ...proxied.files, ...pageFiles },
    keepAwake,
  };
}
