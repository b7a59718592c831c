import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { highlight } from '../../../engine/log/highlight';
import { useLiveEffect } from '../../../ui';
import { markedTextAtom } from '../viewAtoms';
import type { Marks } from './useMarks';

/** Styled in index.html. */
let matches: Highlight | undefined;

const unmark = (ranges: StaticRange[]): void =>
  ranges.splice(0).forEach((range) => matches?.delete(range));

function findMatches(row: Element, query: string): StaticRange[] {
  const spans = [...row.lastElementChild!.children].map(({ firstChild, textContent }) => ({
    node: firstChild!,
    text: textContent,
  }));
  const ranges: StaticRange[] = [];
  let last = { endContainer: null as Node | null, endOffset: 0 };
  for (const { node, text, isMatch } of highlight(spans, query)) {
    const startOffset = last.endContainer === node ? last.endOffset : 0;
    const end = { endContainer: node, endOffset: startOffset + text.length };
    if (isMatch) ranges.push(new StaticRange({ startContainer: node, startOffset, ...end }));
    last = end;
  }
  return ranges;
}

/** A browser paints marks over the rows, so a key that leaves the same rows renders nothing. */
export function useMarks(): Marks {
  const page = useRef<View & HTMLElement>(null);
  const [ranges] = useState<StaticRange[]>([]);
  const dueQuery = useRef<string | null>(null);

  function mark(): void {
    const query = dueQuery.current;
    dueQuery.current = null;
    unmark(ranges);
    if (!query || !page.current) return;
    for (const row of page.current.children) ranges.push(...findMatches(row, query));
    CSS.highlights.set('match', (matches ??= new Highlight()));
    for (const range of ranges) matches.add(range);
  }

  // A key changes the query and then the rows, and marking waits for both.
  useLiveEffect(markedTextAtom, (query) => {
    if (dueQuery.current === null) queueMicrotask(mark);
    dueQuery.current = query;
  });
  useEffect(() => () => unmark(ranges), [ranges]);
  return { ref: page, query: '' };
}
