import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type Recording = { name: string; sizeBytes: number };

/** Rejections carry the system's words. */
export interface Spec extends TurboModule {
  /** Closes the document that was open. */
  openDocument(uri: string): Promise<void>;
  /** Its next bytes as base64, which is empty at its end. */
  readDocument(maxBytes: number): Promise<string>;
  /** Starts an empty file, and resolves with its URL for the share sheet. */
  createExport(name: string): Promise<string>;
  appendToExport(name: string, base64: string): Promise<void>;
  /** False when the name is taken. */
  createRecording(name: string): Promise<boolean>;
  appendToRecording(name: string, base64: string): Promise<void>;
  listRecordings(): Promise<Recording[]>;
  /** As base64, which is empty at its end. */
  readRecording(name: string, offset: number, maxBytes: number): Promise<string>;
  recordingUrl(name: string): Promise<string>;
  deleteRecording(name: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeFiles');
