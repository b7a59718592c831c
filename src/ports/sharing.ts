import type { Cancel } from '../support/cancel';

/** A platform ends a connection whose other end has left this much unread. */
export const MAX_UNSENT_BYTES = 16_000_000;

export interface SecureSocket {
  /** The other end's IPv4 address. */
  host: string;
  send(bytes: Uint8Array): void;
  /** Drops whatever has yet to be sent. */
  close(): void;
}

export interface SocketListener {
  /** Split anywhere. */
  onBytes(bytes: Uint8Array): void;
  onClosed(): void;
}

export interface SecureServer {
  /** The SHA-256 of its certificate, which is made once and kept. */
  fingerprint: Uint8Array;
  /** Ends its connections too, and resolves once the port is free again. */
  close(): Promise<void>;
}

/** Text that only this user can read, and that is in no backup. */
export interface SecretFile {
  /** Null until it has been written. */
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  /** Another process may have written it. */
  onChange(listener: () => void): Cancel;
}

/** Every rejection carries the system's words. */
export interface Sharing {
  /** Listens for TLS on a TCP port. `accept` gets each connection once its handshake is done. */
  listen(port: number, accept: (socket: SecureSocket) => SocketListener): Promise<SecureServer>;
  pairings: SecretFile;
}
