/** A format 1 database gives its documents as `format-1/<table>/<id>`, for the engine to convert. */
export const FORMAT_1 = 'format-1/';

export interface StoredDocument {
  key: string;
  /** Of any size. */
  json: string;
}

/** A null `json` deletes the document. */
export type DocumentChange = { key: string; json: string | null };

export interface Storage {
  /** Rejects with a message for the user, file untouched, when it is damaged or from a newer release. */
  load(): Promise<StoredDocument[]>;
  /** All or nothing, and on disk when it resolves. One call at a time, after `load`. */
  apply(changes: DocumentChange[]): Promise<void>;
}
