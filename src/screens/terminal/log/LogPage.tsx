import { createContext, use, type ReactElement } from 'react';
import { PUBLISH_INTERVAL_MS } from '../../../engine/log/createLog';
import type { LogLine } from '../../../engine/log/logLine';
import { PlainView } from '../../../ui';
import { LogRow, type RowLook } from './LogRow';
import type { Paging } from './paging';
import { useMarks } from './useMarks';

interface Pages {
  rowsOf: Paging['rowsOf'];
  look: RowLook;
}

/** New lines reach the pages through this, past the list, which has nothing to change. */
export const PagesContext = createContext<Pages | null>(null);

/**
 * Keyed by line, a trickle redraws only what is new. In a flood or a search every row is new each
 * time, and keyed by place they are rewritten, which is cheaper than making them.
 */
function isTrickle(rows: readonly LogLine[]): boolean {
  const [first, last] = [rows[0], rows.at(-1)];
  if (!first || !last) return false;
  return last.id - first.id < rows.length && last.atMs - first.atMs > PUBLISH_INTERVAL_MS;
}

export function LogPage({ page }: { page: number }): ReactElement {
  const { rowsOf, look } = use(PagesContext)!;
  const rows = rowsOf(page);
  const { ref, query } = useMarks();
  const keyOf = isTrickle(rows) ? (line: LogLine) => line.id : (_: LogLine, at: number) => at;
  return (
    <PlainView ref={ref} role="list">
      {rows.map((line, index) => (
        <LogRow key={keyOf(line, index)} {...{ line, look, query }} bytes={line.bytes} />
      ))}
    </PlainView>
  );
}
