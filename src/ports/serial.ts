import type { Cancel } from '../support/cancel';

export interface SerialDevice {
  /** Stable while the device stays plugged in. */
  id: string;
  name: string;
  vendorId: number | null;
  productId: number | null;
  /** The driver that would open it, as Settings shows it. */
  driver: string;
  isVirtual: boolean;
  /** It connects by itself, whichever board is chosen. */
  isPreferred: boolean;
  hasPermission: boolean;
}

export interface LineSettings {
  baud: number;
  dataBits: 5 | 6 | 7 | 8;
  parity: 'none' | 'odd' | 'even' | 'mark' | 'space';
  stopBits: 1 | 2;
}

export interface Signals {
  dtr: boolean;
  rts: boolean;
  break: boolean;
}

export interface SerialListener {
  /** Reads split anywhere. The listener may keep `bytes`. */
  onData(bytes: Uint8Array): void;
  /** At most once, and never after `close()`. A pulled cable may report either cause first. */
  onLost(cause: 'detached' | 'error', message: string): void;
}

export const WRITE_TIMEOUT_MS = 500;

export interface SerialLink {
  /**
   * Resolves once the driver has the bytes, which can be before they have crossed the wire.
   * One write at a time. Rejects when closed: nothing is held for later.
   */
  write(bytes: Uint8Array): Promise<void>;
  /**
   * If the device has stopped taking bytes, drops those that the driver holds and returns true. A
   * driver that holds none needs no such call.
   */
  dropStalled?(): boolean;
  configure(settings: LineSettings): Promise<void>;
  /** Rejects where the device has no such lines; the link stays usable. */
  setSignals(signals: Signals): Promise<void>;
  /** Lets what was written leave first. Never rejects, and may be called twice. */
  close(): Promise<void>;
}

export interface Serial {
  list(): Promise<SerialDevice[]>;
  /** Means "list again". It may fire when nothing has changed. */
  onDevicesChanged(listener: () => void): Cancel;
  requestPermission(deviceId: string): Promise<boolean>;
  /** Leaves DTR and RTS off. Rejects with a message that says what to do. */
  open(deviceId: string, settings: LineSettings, listener: SerialListener): Promise<SerialLink>;
}
