export const MAX_PIECE_BYTES = 256_000;

/** A file on its way in or out. No piece of it is large enough to hold up a servo. */
export interface FileInPieces {
  name: string;
  sizeBytes?: number | null;
  /** One call at a time. An empty piece ends the file. */
  nextPiece(): Promise<Uint8Array>;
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
  /** The system's picker. Null when dismissed. */
  pick(): Promise<FileInPieces | null>;
  /** The system's share sheet, or a download in a browser. */
  share(file: FileInPieces, mimeType: string): Promise<void>;
  /** Rejects a name that exists: a recording is never overwritten. */
  createRecording(name: string): Promise<RecordingFile>;
  listRecordings(): Promise<RecordingInfo[]>;
  shareRecording(name: string): Promise<void>;
  deleteRecording(name: string): Promise<void>;
}
