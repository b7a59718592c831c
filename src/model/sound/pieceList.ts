import * as v from 'valibot';
import { newIds, PagedList, pagedListOf, type Page } from '../../support/pagedList';

/** As much base64 as a phone handles in a millisecond or two. */
export const PIECE_BYTES = 24_576;
const PIECE_LENGTH = (PIECE_BYTES / 3) * 4;

interface PiecePage extends Page {
  columns: { base64: string };
}

const pageOf = (columns: PiecePage['columns']): PiecePage => ({ ids: newIds(1), columns });

/** Bytes of any length, as pieces of base64, one to a page. */
export class PieceList extends PagedList<string, PiecePage> {
  static of(texts: readonly string[]): PieceList {
    const pages: PiecePage[] = [];
    for (const text of texts) {
      for (let at = 0; at < text.length; at += PIECE_LENGTH)
        pages.push(pageOf({ base64: text.slice(at, at + PIECE_LENGTH) }));
    }
    return new PieceList(pages);
  }

  get sizeBytes(): number {
    const bytesIn = (text: string): number =>
      (3 * text.length) / 4 - Number(text.endsWith('=')) - Number(text.endsWith('=='));
    return this.pages.reduce((sum, { columns }) => sum + bytesIn(columns.base64), 0);
  }

  protected pack([base64]: readonly string[]): PiecePage {
    return pageOf({ base64: base64! });
  }

  protected unpack({ columns }: PiecePage): string {
    return columns.base64;
  }

  protected withPages(pages: readonly PiecePage[]): this {
    return new PieceList(pages) as this;
  }
}

// Its letters are left to whatever decodes it: reading them all would slow every launch.
const ColumnsSchema = v.object({
  base64: v.pipe(
    v.string(),
    v.maxLength(PIECE_LENGTH),
    v.check(({ length }) => length % 4 === 0),
  ),
});

export const PieceListSchema = pagedListOf(
  v.pipe(
    v.custom<PiecePage['columns']>(
      (columns) => v.is(ColumnsSchema, columns),
      'part of a sound is damaged',
    ),
    v.transform(pageOf),
  ),
  (pages) => new PieceList(pages),
);
