/** What a write is. The board's answer counts as binary or routine if the write did. */
export interface WriteKind {
  /** It is always shown as hex. */
  isBinary?: boolean;
  /** Polling, which is shown only when asked for, and pushes no other row out. */
  isRoutine?: boolean;
  /** Why the app wrote bytes that nobody asked for. */
  remark?: string;
}

/** What the rest of the engine tells the log. Every call is on a hot path. */
export interface TrafficLog {
  /** Bytes from the device, split anywhere. */
  received(bytes: Uint8Array): void;
  /** One write to the device, line ending included. */
  sent(bytes: Uint8Array, kind?: WriteKind): void;
  /** One line. `peer` is `host:port`. */
  note(dir: 'udp-in' | 'udp-out' | 'error', text: string, peer?: string): void;
  /** A port is being opened: the last device's colours and unfinished line end here. */
  noteOpening(): void;
}
