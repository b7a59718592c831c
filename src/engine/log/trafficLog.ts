/** What the rest of the engine tells the log. Every call is on a hot path. */
export interface TrafficLog {
  /** Bytes from the device, split anywhere. */
  received(bytes: Uint8Array): void;
  /** One write to the device, line ending included. */
  sent(bytes: Uint8Array): void;
  /** One line. `peer` is `host:port`. */
  note(dir: 'udp-in' | 'udp-out' | 'error', text: string, peer?: string): void;
}
