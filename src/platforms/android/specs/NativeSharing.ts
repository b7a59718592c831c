import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** `kind` is `opened` with the other end's address, `bytes` with base64, or `closed`. */
export type SocketEvent = { socket: number; kind: string; text: string };

/** One TLS listener at a time. Rejections carry the system's words. */
export interface Spec extends TurboModule {
  /** Resolves with the SHA-256 of the certificate, as base64. */
  listen(port: number): Promise<string>;
  stopListening(): Promise<void>;
  // These three answer, so that they run at once, on the JavaScript thread. False once it has closed.
  send(socket: number, base64: string): boolean;
  /** No more bytes are read until this is called, so a flood cannot pile up events. */
  readOn(socket: number): boolean;
  close(socket: number): boolean;
  readPairings(): Promise<string | null>;
  writePairings(text: string): Promise<void>;
  readonly onSocketEvent: CodegenTypes.EventEmitter<SocketEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSharing');
