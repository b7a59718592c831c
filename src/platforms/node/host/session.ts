import { createBirpc } from 'birpc';
import type { WebSocket } from 'ws';
import type { RecordingFile } from '../../../ports/files';
import type { NetworkInfo } from '../../../ports/networkInfo';
import type { Storage } from '../../../ports/storage';
import type { Udp, UdpSocket } from '../../../ports/udp';
import {
  CLOSE_CODES,
  RPC_OPTIONS,
  type Handle,
  type HostFunctions,
  type Launch,
  type PageFunctions,
} from '../../shared/hostProtocol';
import { createNodeAlarm } from '../clock';
import type { Recordings } from '../recordings';
import type { NodeSerial } from '../serial/createNodeSerial';
import { guardSerial } from '../serial/guardSerial';
import { opened, type Page } from './page';
import { serveSerial } from './serveSerial';
import { serveUdp } from './serveUdp';
import { watchPage } from './watchPage';

export interface HostParts {
  launch: Launch;
  networkInfo: NetworkInfo;
  recordings: Recordings;
  serial: NodeSerial;
  storage: Storage;
  udp: Udp;
}

/** Stops the machine if it may be moving, and resolves once all that the page held is free. */
export type EndSession = (closeCode: number) => Promise<void>;

export const GOING_AWAY = 1001;
const PROTOCOL_ERROR = 1002;

/** Serves one page, until it is lost or the session is ended. */
export function startSession(socket: WebSocket, parts: HostParts): EndSession {
  const { networkInfo, recordings, storage } = parts;
  const alarm = createNodeAlarm();
  const guard = guardSerial(parts.serial);
  const sockets = new Map<Handle, UdpSocket>();
  const unheardSockets = new Set<Handle>();
  const files = new Map<Handle, RecordingFile>();
  const runningCalls = new Set<Promise<unknown>>();
  let mayBeMoving = false;
  let ended: Promise<void> | null = null;

  const page: Page = createBirpc<PageFunctions, HostFunctions>({} as HostFunctions, {
    ...RPC_OPTIONS,
    post: (data) => socket.send(data),
    on(listener) {
      const hear = async (data: unknown): Promise<void> => listener(data);
      socket.on('message', (data) => void hear(data).catch(() => end(PROTOCOL_ERROR)));
    },
    resolver:
      (name) =>
      (...args) =>
        ended ? undefined : run(name as keyof HostFunctions, args),
  });

  const functions: HostFunctions = {
    ...serveSerial(guard.serial, page),
    ...serveUdp(parts.udp, page, sockets, unheardSockets),
    launch: () => parts.launch,
    armAlarm: (delayMs) => alarm.arm(delayMs, () => void page.ring.asEvent()),
    setStopText(stopText) {
      mayBeMoving = stopText !== null;
      guard.setStopText(stopText);
    },
    getAddress: () => networkInfo.getAddress(),
    loadDocuments: () => storage.load(),
    applyChanges: (changes) => storage.apply(changes),
    async createRecording(handle, name) {
      files.set(handle, await recordings.createRecording(name));
    },
    appendRecording: (handle, bytes) => opened(files, handle, 'recording').append(bytes),
    async closeRecording(handle) {
      await files.get(handle)?.close();
      files.delete(handle);
    },
    listRecordings: () => recordings.listRecordings(),
    deleteRecording: (name) => recordings.deleteRecording(name),
  };

  async function run(name: keyof HostFunctions, args: unknown[]): Promise<unknown> {
    const call = Promise.resolve(Reflect.apply(functions[name], undefined, args));
    runningCalls.add(call);
    return call.finally(() => runningCalls.delete(call));
  }

  const subscriptions = [
    alarm.disarm,
    parts.serial.onDevicesChanged(() => void page.devicesChanged.asEvent()),
    networkInfo.onChange(() => void page.networkChanged.asEvent()),
    watchPage(page, () => {
      // A page that thaws must not obey datagrams that have waited this long.
      if (mayBeMoving || unheardSockets.size > 0) void end(CLOSE_CODES.unresponsive);
    }),
  ];

  async function release(closeCode: number): Promise<void> {
    subscriptions.forEach((cancel) => cancel());
    socket.close(closeCode);
    await guard.halt();
    await Promise.allSettled(runningCalls);
    await Promise.allSettled([...sockets.values(), ...files.values()].map((one) => one.close()));
  }

  const end: EndSession = (closeCode) => (ended ??= release(closeCode));

  socket.on('close', () => void end(GOING_AWAY));
  return end;
}
