import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type UsbDevice = {
  id: string;
  productName: string | null;
  vendorId: number;
  productId: number;
  /** The class that usb-serial-for-android has for it, such as `FtdiSerialDriver`. */
  driverClass: string | null;
  hasPermission: boolean;
};

export type UsbEvent = {
  /** `answered`: the permission dialog closed. */
  kind: 'attached' | 'detached' | 'answered';
  deviceId: string | null;
};

export type Framing = {
  baud: number;
  dataBits: number;
  stopBits: number;
  /** 0 to 4: none, odd, even, mark, space. */
  parity: number;
};

export type SessionEnd = { session: number; detached: boolean; message: string };

/** The caller numbers each session, so a late event of one cannot be taken for the next one's. */
export interface Spec extends TurboModule {
  /** Starts `onUsbEvent`. Call it once. */
  watch(): Promise<void>;
  hasVendorDriver(): boolean;
  listDevices(): Promise<UsbDevice[]>;
  showPermissionDialog(deviceId: string): Promise<void>;
  open(session: number, deviceId: string, vendorDriver: boolean, framing: Framing): Promise<void>;
  configure(session: number, framing: Framing): Promise<void>;
  setSignals(session: number, dtr: boolean, rts: boolean, lineBreak: boolean): Promise<void>;
  /** Only enqueues. If it returns true, `onWritten` or `onEnded` follows within the timeout. */
  write(session: number, base64: string, timeoutMs: number): boolean;
  /** All that has arrived, as base64. `onReadable` fires once, then waits for this call. */
  read(session: number): string;
  close(session: number): Promise<void>;
  readonly onUsbEvent: CodegenTypes.EventEmitter<UsbEvent>;
  readonly onReadable: CodegenTypes.EventEmitter<number>;
  readonly onWritten: CodegenTypes.EventEmitter<number>;
  readonly onEnded: CodegenTypes.EventEmitter<SessionEnd>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeUsbSerial');
