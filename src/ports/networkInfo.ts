import type { Cancel } from '../support/cancel';

export interface InterfaceAddress {
  /** An IPv4 address. */
  host: string;
  prefixLength: number;
}

/** The address to show to other machines, and the device's other local ones. */
export interface NetworkAddress extends InterfaceAddress {
  others: InterfaceAddress[];
}

export interface NetworkInfo {
  /** Null when no machine on a local network could reach this one. */
  getAddress(): Promise<NetworkAddress | null>;
  /** Means "ask again". It may fire when nothing has changed. */
  onChange(listener: () => void): Cancel;
}
