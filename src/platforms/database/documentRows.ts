/** At most 384 kB as UTF-8. Android cannot read a row that outgrows its 2 MB cursor window. */
const MAX_PART_LENGTH = 128 * 1024;

export interface Row {
  id: string;
  document_id: string;
  part_index: number;
  part_count: number;
  text: string;
}

export const rowId = (documentId: string, partIndex: number): string =>
  `${partIndex}:${documentId}`;

export function splitDocument(documentId: string, json: string): Row[] {
  const parts: string[] = [];
  let start = 0;
  do {
    let end = start + MAX_PART_LENGTH;
    // Half of a surrogate pair would not survive the trip through UTF-8.
    if ((json.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    parts.push(json.slice(start, end));
    start = end;
  } while (start < json.length);

  return parts.map((text, index) => ({
    id: rowId(documentId, index),
    document_id: documentId,
    part_index: index,
    part_count: parts.length,
    text,
  }));
}

/** Throws when a document lacks a part. */
export function joinDocuments(rows: Row[]): { id: string; json: string; partCount: number }[] {
  const rowsByDocument = new Map<string, Row[]>();
  for (const row of rows) {
    const parts = rowsByDocument.get(row.document_id) ?? [];
    parts.push(row);
    rowsByDocument.set(row.document_id, parts);
  }

  return [...rowsByDocument].map(([id, parts]) => {
    parts.sort((a, b) => a.part_index - b.part_index);
    if (parts.some((row, index) => row.part_index !== index || row.part_count !== parts.length)) {
      throw new Error(`part of "${id}" is missing`);
    }
    return { id, json: parts.map((row) => row.text).join(''), partCount: parts.length };
  });
}
