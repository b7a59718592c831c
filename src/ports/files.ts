export const MAX_PIECE_BYTES = 256_000;

/** A file on its way in or out. No piece of it is large enough to hold up a servo. */
export interface FileInPieces {
  name: string;
  sizeBytes?: number | null;
  /** One call at a time. An empty piece ends the file. */
  nextPiece(): Promise<Uint8Array>;
}

/** The user's own files. Every rejection carries a message for the user. */
export interface Files {
  /** The system's picker. Null when dismissed. */
  pick(): Promise<FileInPieces | null>;
  /** The system's share sheet, or a download in a browser. */
  share(file: FileInPieces, mimeType: string): Promise<void>;
  shareRecording(name: string): Promise<void>;
}
