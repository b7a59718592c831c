import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type Batch = {
  datagrams: { host: string; port: number; base64: string; isStale: boolean }[];
  dropped: number;
};

export type SocketFailure = { socket: number; message: string };

/** The caller numbers each socket, so a late event of one cannot be taken for the next one's. */
export interface Spec extends TurboModule {
  /** Replies leave by the given network, or by the default one. Rejects with the system's words. */
  bind(socket: number, port: number, networkHandle: string | null): Promise<void>;
  /** Only enqueues. False when the queue is full or the socket is closed. */
  send(socket: number, host: string, port: number, base64: string): boolean;
  /** All that has arrived. `onReadable` fires once, then waits for this call. */
  receive(socket: number): Batch;
  close(socket: number): Promise<void>;
  readonly onReadable: CodegenTypes.EventEmitter<number>;
  readonly onSendFailed: CodegenTypes.EventEmitter<SocketFailure>;
  readonly onLost: CodegenTypes.EventEmitter<SocketFailure>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeUdp');
