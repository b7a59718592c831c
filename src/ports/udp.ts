/** For a datagram of lines. */
export const MAX_DATAGRAM_BYTES = 512;
/** A bundle spends some 40 bytes on each joint. */
export const MAX_OSC_BYTES = 4096;

export interface Peer {
  /** An IPv4 address. */
  host: string;
  port: number;
}

export interface Datagram extends Peer {
  /** A platform may cut an oversized datagram, but to no less than MAX_OSC_BYTES + 1. */
  bytes: Uint8Array;
  /** It waited while the process was suspended, so its sender may have thought better of it. */
  isStale?: boolean;
}

export interface SocketFault {
  code: 'EADDRINUSE' | 'ENETDOWN' | 'EOTHER';
  message: string;
}

/** Goes by the system's words, since Java throws one class for several causes. */
export function faultOf(message: string): SocketFault {
  if (/EADDRINUSE|already in use/.test(message)) return { code: 'EADDRINUSE', message };
  const lacksNetwork = /ENETDOWN|ENETUNREACH|ENONET|EADDRNOTAVAIL/.test(message);
  return { code: lacksNetwork ? 'ENETDOWN' : 'EOTHER', message };
}

export interface UdpListener {
  onDatagram(datagram: Datagram): void;
  /** The platform shed the oldest datagrams because the engine could not keep up. */
  onDropped(count: number): void;
  onSendFailed(message: string): void;
  /** The socket is gone. Never called after `close()`. */
  onLost(fault: SocketFault): void;
}

export interface UdpSocket {
  /** `0.0.0.0` when it listens on every address. */
  boundHost: string;
  /** Fire and forget. */
  send(peer: Peer, bytes: Uint8Array): void;
  /** Resolves once the port is free again. */
  close(): Promise<void>;
}

export interface Udp {
  bind(
    port: number,
    listener: UdpListener,
  ): Promise<{ socket: UdpSocket } | { fault: SocketFault }>;
}
