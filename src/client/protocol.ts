import { Decoder, Encoder } from '@msgpack/msgpack';
import type { Deliver } from '../api/feed';

export const SOCKET_PATH = '/host';
export const RECORDINGS_PATH = '/recordings/';

/** What the engine's end of a socket can call. The other end calls an `EngineLink`. */
export interface ClientFunctions {
  deliver: Deliver;
  ping(): void;
}

const encoder = new Encoder({ ignoreUndefined: true });
const decoder = new Decoder();

/** What both ends pass to birpc. A call has no time limit: the socket's closing ends the wait. */
export const RPC_OPTIONS = {
  serialize: (message: unknown): Uint8Array => encoder.encode(message),
  deserialize: (data: ArrayBuffer | Uint8Array): unknown => decoder.decode(data),
  timeout: -1,
};
