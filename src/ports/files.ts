export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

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
export interface Files {
  /** The system's picker. Null when dismissed; rejects, unread, a file over `maxBytes`. */
  pick(maxBytes: number): Promise<PickedFile | null>;
  /** The system's share sheet, or a download in a browser. */
  share(name: string, mimeType: string, text: string): Promise<void>;
  /** Rejects a name that exists: a recording is never overwritten. */
  createRecording(name: string): Promise<RecordingFile>;
  listRecordings(): Promise<RecordingInfo[]>;
  shareRecording(name: string): Promise<void>;
  deleteRecording(name: string): Promise<void>;
}
