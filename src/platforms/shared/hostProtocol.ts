import { Decoder, Encoder, ExtensionCodec } from '@msgpack/msgpack';
import type { RecordingInfo } from '../../ports/files';
import type { NetworkAddress } from '../../ports/networkInfo';
import type { LineSettings, SerialDevice, Signals } from '../../ports/serial';
import type { DocumentChange, StoredDocument } from '../../ports/storage';
import type { Datagram, Peer, UdpFault } from '../../ports/udp';

export const SOCKET_PATH = '/host';
export const RECORDINGS_PATH = '/recordings/';

/** WebSocket close codes. Any other means that the host has gone. */
export const CLOSE_CODES = { takenOver: 4001, unresponsive: 4002 } as const;

/** What the command line asked of this run. */
export interface Launch {
  /** For the engine. The host only passes them on. */
  overrides: object;
  virtualBoardPluggedIn: boolean;
}

/** The page numbers each link, socket and recording itself, so it can listen before it opens one. */
export type Handle = number;

export interface HostFunctions {
  launch(): Launch;
  armAlarm(delayMs: number): void;
  setStopText(stopText: string | null): void;
  getAddress(): Promise<NetworkAddress | null>;

  listDevices(): Promise<SerialDevice[]>;
  requestPermission(deviceId: string): Promise<boolean>;
  openLink(link: Handle, deviceId: string, settings: LineSettings): Promise<void>;
  writeLink(link: Handle, bytes: Uint8Array): Promise<void>;
  configureLink(link: Handle, settings: LineSettings): Promise<void>;
  setLinkSignals(link: Handle, signals: Signals): Promise<void>;
  closeLink(link: Handle): Promise<void>;

  bindSocket(socket: Handle, port: number): Promise<{ boundHost: string } | { fault: UdpFault }>;
  sendDatagram(socket: Handle, peer: Peer, bytes: Uint8Array): void;
  closeSocket(socket: Handle): Promise<void>;

  loadDocuments(): Promise<StoredDocument[]>;
  applyChanges(changes: DocumentChange[]): Promise<void>;

  createRecording(recording: Handle, name: string): Promise<void>;
  appendRecording(recording: Handle, bytes: Uint8Array): Promise<void>;
  closeRecording(recording: Handle): Promise<void>;
  listRecordings(): Promise<RecordingInfo[]>;
  deleteRecording(name: string): Promise<void>;
}

export interface PageFunctions {
  ping(): void;
  ring(): void;
  devicesChanged(): void;
  networkChanged(): void;
  linkData(link: Handle, bytes: Uint8Array): void;
  linkLost(link: Handle, cause: 'detached' | 'error', message: string): void;
  datagrams(socket: Handle, datagrams: Datagram[], droppedCount: number): void;
  sendFailed(socket: Handle, message: string): void;
  socketLost(socket: Handle, fault: UdpFault): void;
}

const extensionCodec = new ExtensionCodec();
extensionCodec.register({
  type: 0,
  encode: (value) => (value instanceof Error ? new TextEncoder().encode(value.message) : null),
  decode: (bytes) => new Error(new TextDecoder().decode(bytes)),
});
const encoder = new Encoder({ extensionCodec, ignoreUndefined: true });
const decoder = new Decoder({ extensionCodec });

/** What both ends pass to birpc. A call has no time limit: the socket's closing ends the wait. */
export const RPC_OPTIONS = {
  serialize: (message: unknown): Uint8Array => encoder.encode(message),
  deserialize: (data: ArrayBuffer | Uint8Array): unknown => decoder.decode(data),
  timeout: -1,
};
