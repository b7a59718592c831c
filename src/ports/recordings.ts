export interface RecordingFile {
  /** One call at a time. Rejects when the disk is full; earlier bytes stay. */
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface RecordingInfo {
  name: string;
  sizeBytes: number;
}

/** Every rejection carries a message for the user. Names are plain file names, never paths. */
export interface Recordings {
  /** Rejects a name that exists: a recording is never overwritten. */
  createRecording(name: string): Promise<RecordingFile>;
  listRecordings(): Promise<RecordingInfo[]>;
  /** Up to `maxBytes` from `offset` on. Empty at the end. */
  readRecording(name: string, offset: number, maxBytes: number): Promise<Uint8Array>;
  deleteRecording(name: string): Promise<void>;
}
