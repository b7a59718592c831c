import { Decoder, Encoder } from '@msgpack/msgpack';

/** Whole messages, both ways, between an engine and a client in another process. */
export interface Pipe {
  send(message: Uint8Array): void;
  onMessage(listener: (message: Uint8Array) => void): void;
  onClosed(listener: () => void): void;
  close(): void;
}

const encoder = new Encoder({ ignoreUndefined: true });
const decoder = new Decoder();

/** What both ends pass to birpc. A call has no time limit: the pipe's closing ends the wait. */
export const RPC_OPTIONS = {
  serialize: (message: unknown): Uint8Array => encoder.encode(message),
  deserialize: (data: Uint8Array): unknown => decoder.decode(data),
  timeout: -1,
};
