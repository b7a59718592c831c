import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** `atMs` counts on from the `nowMs` that `play` was given. */
export type Progress = { voice: number; positionMs: number; atMs: number };

export type Ending = { voice: number; fault: string | null };

/** Rejections carry the system's words. */
export interface Spec extends TurboModule {
  /** Whether the cache holds that sound, decoded. */
  has(id: string): Promise<boolean>;
  /** Adds to the one file that is on its way. */
  append(base64: string, isFirst: boolean): Promise<void>;
  /** Decodes that file into the cache. */
  decode(id: string, maxMinutes: number): Promise<void>;
  /** Its loudness, a byte for each 10 ms, as base64. */
  readLevels(id: string): Promise<string>;
  /** This and `stop` only enqueue. They return a value so as not to wait behind a save. */
  play(voice: number, id: string, fromMs: number, speed: number, nowMs: number): boolean;
  stop(voice: number): boolean;
  isMuted(): Promise<boolean>;
  readonly onProgress: CodegenTypes.EventEmitter<Progress>;
  readonly onEnded: CodegenTypes.EventEmitter<Ending>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSound');
