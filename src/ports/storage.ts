export const COLLECTIONS = [
  'preferences',
  'channels',
  'groups',
  'saved_commands',
  'sequences',
] as const;

export type Collection = (typeof COLLECTIONS)[number];

export interface StoredDocument {
  collection: Collection;
  id: string;
  /** Of any size: a long sequence takes many megabytes. */
  json: string;
}

/** A null `json` deletes the document. */
export type DocumentChange = Omit<StoredDocument, 'json'> & { json: string | null };

export interface Storage {
  /** Rejects with a message for the user, file untouched, when it is damaged or from a newer release. */
  load(): Promise<StoredDocument[]>;
  /** All or nothing, and on disk when it resolves. One call at a time, after `load`. */
  apply(changes: DocumentChange[]): Promise<void>;
}
