import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type Recording = { name: string; sizeBytes: number };

/** Rejections carry the system's words. */
export interface Spec extends TurboModule {
  /** Base64, or null when there is more than `maxBytes`. */
  readDocument(uri: string, maxBytes: number): Promise<string | null>;
  /** Resolves with a URL for the share sheet. */
  writeExport(name: string, base64: string): Promise<string>;
  /** False when the name is taken. */
  createRecording(name: string): Promise<boolean>;
  appendToRecording(name: string, base64: string): Promise<void>;
  listRecordings(): Promise<Recording[]>;
  recordingUrl(name: string): Promise<string>;
  deleteRecording(name: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeFiles');
