import type { Ports } from '../../ports';
import type { Background } from '../../ports/background';
import type { Clock } from '../../ports/clock';
import type { Files } from '../../ports/files';
import { createAlarmClock } from '../shared/alarmClock';
import { createListeners } from '../../support/listeners';
import type { HostLink } from './hostLink';
import { createWebSerial } from './serial';
import { createWebUdp } from './udp';

type Recordings = Pick<Files, 'createRecording' | 'listRecordings' | 'deleteRecording'>;

export type ProxiedPorts = Pick<
  Ports,
  'background' | 'clock' | 'networkInfo' | 'serial' | 'storage' | 'udp'
> & { files: Recordings };

/** A hidden tab's timers are slowed to one a second, but its messages are not. */
function proxyClock({ host, expose }: HostLink): Clock {
  let pendingRing: (() => void) | null = null;
  expose({ ring: () => pendingRing?.() });
  return createAlarmClock({
    nowMs: () => performance.now(),
    wallMs: () => Date.now(),
    arm(delayMs, ring) {
      pendingRing = ring;
      void host.armAlarm.asEvent(delayMs);
    },
    disarm: () => (pendingRing = null),
  });
}

function proxyBackground({ host }: HostLink): Background {
  let sentStopText: string | null = null;
  return {
    report({ stopText }) {
      if (stopText !== sentStopText) void host.setStopText.asEvent(stopText);
      sentStopText = stopText;
    },
    // A page has no notification, so no buttons on one.
    onAction: () => () => {},
  };
}

function proxyRecordings({ host }: HostLink): Recordings {
  let lastHandle = 0;
  return {
    async createRecording(name) {
      const handle = ++lastHandle;
      await host.createRecording(handle, name);
      return {
        append: (bytes) => host.appendRecording(handle, bytes),
        close: () => host.closeRecording(handle),
      };
    },
    listRecordings: () => host.listRecordings(),
    deleteRecording: (name) => host.deleteRecording(name),
  };
}

/** The ports that the host provides. They need no DOM. */
export function proxyPorts(link: HostLink): ProxiedPorts {
  const { host, expose } = link;
  const networkListeners = createListeners();
  expose({ networkChanged: networkListeners.notify });

  return {
    background: proxyBackground(link),
    clock: proxyClock(link),
    files: proxyRecordings(link),
    networkInfo: { getAddress: () => host.getAddress(), onChange: networkListeners.add },
    serial: createWebSerial(link),
    storage: { load: () => host.loadDocuments(), apply: (changes) => host.applyChanges(changes) },
    udp: createWebUdp(link),
  };
}
