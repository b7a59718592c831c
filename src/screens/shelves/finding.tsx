import { useState, type ReactElement, type ReactNode } from 'react';
import { searchByName } from '../../model/names';
import { Button, Column, Text, TextField } from '../../ui';

/** A robot can hold a thousand sequences or poses, so a list shows some, and finds the others. */
export interface Finder {
  pageLength: number;
  query: string;
  /** How many to show. */
  count: number;
  setQuery(query: string): void;
  setCount(count: number): void;
}

export function useFinder(pageLength: number): Finder {
  const [query, setQuery] = useState('');
  const [count, setCount] = useState(pageLength);
  return { pageLength, query, count, setQuery, setCount };
}

interface FoundProps {
  finder: Finder;
  noun: string;
  total: number;
  foundCount: number;
  children: ReactNode;
}

export function Found({ finder, noun, total, foundCount, children }: FoundProps): ReactElement {
  const { pageLength, query, count, setQuery, setCount } = finder;
  return (
    <>
      {(total > pageLength || query !== '') && (
        <Column padded>
          <TextField label={`Find a ${noun}`} value={query} onChangeText={setQuery} />
          {foundCount === 0 && <Text variant="note">No name contains that.</Text>}
        </Column>
      )}
      {children}
      {foundCount > count && (
        <Button
          variant="quiet"
          label={`Show more (${foundCount - count} left)`}
          onPress={() => setCount(count + pageLength)}
        />
      )}
    </>
  );
}

interface FoundAmongProps<Item> {
  all: readonly Item[];
  noun: string;
  pageLength: number;
  children(shown: Item[]): ReactNode;
}

/** The same, for a list that the screen has whole. */
export function FoundAmong<Item extends { id: string; name: string }>(
  props: FoundAmongProps<Item>,
): ReactElement {
  const finder = useFinder(props.pageLength);
  const found = searchByName(props.all, finder.query);
  return (
    <Found finder={finder} noun={props.noun} total={props.all.length} foundCount={found.length}>
      {props.children(found.slice(0, finder.count))}
    </Found>
  );
}
