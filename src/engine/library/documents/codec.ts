import * as v from 'valibot';
import { PagedList } from '../../../support/pagedList';

/** Raised only for a change that an earlier release would misread. A new field needs none. */
const VERSION = 1;
/** In a document, `{"$pages": [4, 9]}` stands for the list that `<key>#4` and `<key>#9` hold. */
const PAGES = '$pages';

export const FROM_NEWER_RELEASE = 'it was written by a newer release';

const VersionSchema = v.looseObject(
  { version: v.pipe(v.number('it has no version'), v.maxValue(VERSION, FROM_NEWER_RELEASE)) },
  'it has no version',
);

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields => value?.constructor === Object;

/** `next`, with whatever `stored` had that its reading, `known`, left out. */
export function keepUnknown(stored: unknown, known: unknown, next: unknown): unknown {
  if (Array.isArray(stored) && Array.isArray(known) && Array.isArray(next)) {
    return next.map((item) => {
      const index = known.findIndex((old) => old?.channel >= 0 && old.channel === item.channel);
      return keepUnknown(stored[index], known[index], item);
    });
  }
  if (!isFields(stored) || !isFields(known) || !isFields(next)) return next;
  return Object.fromEntries([
    ...Object.entries(stored).filter(([field]) => !(field in known)),
    ...Object.keys(next).map((name) => [name, keepUnknown(stored[name], known[name], next[name])]),
  ]);
}

export const headKeyOf = (key: string): string => key.replace(/#\d+$/, '');

/** Documents to text and back. Each page of a paged list is stored by itself, and never changed. */
export interface Codec {
  /** The pages are by key. */
  encode(key: string, fields: unknown): { json: string; pages: Map<string, object | undefined> };
  /** Throws when it cannot. `whole` has each list's pages where `head` has their numbers. */
  decode(
    key: string,
    texts: ReadonlyMap<string, string>,
  ): { head: unknown; whole: unknown; pageKeys: Set<string> };
}

export function createCodec(takenKeys: readonly string[] = []): Codec {
  const pageNumbers = new WeakMap<object, number>();
  let lastNumber = takenKeys.reduce(
    (most, key) => Math.max(most, Number(key.split('#')[1]) || 0),
    0,
  );

  return {
    encode(key, fields) {
      const given = new Map<number, object>();
      const pages = new Map<string, object | undefined>();
      function numberOf({ columns }: { columns: object }): number {
        const number = pageNumbers.get(columns) ?? ++lastNumber;
        pageNumbers.set(columns, number);
        given.set(number, columns);
        return number;
      }
      const json = JSON.stringify({ version: VERSION, ...(fields as Fields) }, (field, part) => {
        if (field === PAGES)
          for (const number of part) pages.set(`${key}#${number}`, given.get(number));
        return part instanceof PagedList ? { [PAGES]: part.pages.map(numberOf) } : part;
      });
      return { json, pages };
    },

    decode(key, texts) {
      const pageKeys = new Set<string>();
      function readPage(number: number): object {
        const pageKey = `${key}#${number}`;
        const json = texts.get(pageKey);
        if (json === undefined) throw new Error('part of it is missing');
        const columns = JSON.parse(json);
        pageNumbers.set(columns, number);
        pageKeys.add(pageKey);
        return columns;
      }
      const json = texts.get(key) as string;
      const head = v.parse(VersionSchema, JSON.parse(json));
      const withPages = (_: string, part?: { [PAGES]?: number[] }): unknown =>
        part?.[PAGES]?.map(readPage) ?? part;
      return { head, whole: json.includes(PAGES) ? JSON.parse(json, withPages) : head, pageKeys };
    },
  };
}
