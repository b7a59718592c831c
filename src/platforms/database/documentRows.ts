import type { StoredDocument } from '../../ports/storage';

/** At most 384 kB as UTF-8. Android cannot read a row that outgrows its 2 MB cursor window. */
const MAX_PART_LENGTH = 128 * 1024;
/** It is not JSON wherever it stands, so what is left of a document cannot pass for all of it. */
const LOST_PART = '\n<lost>\n';

export interface Row {
  key: string;
  part_index: number;
  part_count: number;
  text: string;
}

export function splitText(json: string): string[] {
  const parts: string[] = [];
  let start = 0;
  do {
    let end = start + MAX_PART_LENGTH;
    // Half of a surrogate pair would not survive the trip through UTF-8.
    if ((json.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    parts.push(json.slice(start, end));
    start = end;
  } while (start < json.length);
  return parts;
}

export function joinRows(rows: Row[]): StoredDocument[] {
  const rowsByKey = new Map<string, Row[]>(rows.map(({ key }) => [key, []]));
  for (const row of rows) rowsByKey.get(row.key)?.push(row);

  return [...rowsByKey].map(([key, parts]) => {
    parts.sort((a, b) => a.part_index - b.part_index);
    const isWhole = parts.every(
      (row, at) => row.part_index === at && row.part_count === parts.length,
    );
    return {
      key: String(key),
      json: parts.map((row) => row.text).join('') + (isWhole ? '' : LOST_PART),
    };
  });
}
