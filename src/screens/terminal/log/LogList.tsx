import {
  memo,
  useLayoutEffect,
  useMemo,
  useRef,
  type KeyboardEvent,
  type ReactElement,
} from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { PUBLISH_INTERVAL_MS } from '../../../core/log/createLog';
import type { LogLine } from '../../../core/log/logLine';
import { PlainView } from '../../../ui';
import { LogRow, type RowLook } from './LogRow';
import { paginate, type Size } from './paging';
import { ROW_HEIGHT_DP } from './rowStyles';

const AT_END_DP = 8;

interface LogListProps {
  lines: readonly LogLine[];
  look: RowLook;
  size: Size;
  isPaused: boolean;
  /** A change in it sends the view back to its last line. */
  searchKey: unknown;
  onLeaveEnd(): void;
  onReachEnd(): void;
}

/**
 * Keyed by line, a trickle redraws only what is new. In a flood or a search every row is new each
 * time, and keyed by place they are rewritten, which is cheaper than making them.
 */
function isTrickle(rows: readonly LogLine[]): boolean {
  const [first, last] = [rows[0], rows.at(-1)];
  if (!first || !last) return false;
  return last.id - first.id < rows.length && last.atMs - first.atMs > PUBLISH_INTERVAL_MS;
}

/**
 * The list is upside down, so its end is offset 0 and following it takes no scrolling. Its items are
 * pages counted from the end, and only a paused view has more than one.
 */
export const LogList = memo(function LogList(props: LogListProps) {
  const { lines, look, size, isPaused, searchKey, onLeaveEnd, onReachEnd } = props;
  const list = useRef<FlatList<number>>(null);
  const offsetDp = useRef(0);
  const { count, rowsOf } = paginate(lines, size, look.isHex);
  const pageCount = isPaused ? count : 1;
  const pages = useMemo(() => Array.from({ length: pageCount }, (_, page) => page), [pageCount]);

  const scrollTo = (offset: number): void =>
    list.current?.scrollToOffset({ offset, animated: false });

  useLayoutEffect(() => {
    if (offsetDp.current > 0) scrollTo(0);
    offsetDp.current = 0;
  }, [searchKey]);

  useLayoutEffect(() => {
    if (!isPaused) scrollTo(0);
  }, [isPaused]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const wasAtEnd = offsetDp.current <= AT_END_DP;
    offsetDp.current = nativeEvent.contentOffset.y;
    const isAtEnd = offsetDp.current <= AT_END_DP;
    if (isAtEnd !== wasAtEnd) (isAtEnd ? onReachEnd : onLeaveEnd)();
  }

  // A browser would scroll an upside-down list the wrong way.
  function onKeyDown(event: KeyboardEvent): void {
    const row = ROW_HEIGHT_DP;
    const page = size.height - row;
    const all = lines.length * size.height;
    const stepsDp = { ArrowUp: row, ArrowDown: -row, PageUp: page, PageDown: -page };
    const stepDp = ({ ...stepsDp, Home: all, End: -all } as Record<string, number>)[event.key];
    if (stepDp === undefined) return;
    event.preventDefault();
    scrollTo(Math.max(0, offsetDp.current + stepDp));
  }

  function renderPage({ item: page }: { item: number }): ReactElement {
    const rows = rowsOf(page);
    const keyOf = isTrickle(rows) ? (line: LogLine) => line.id : (_: LogLine, at: number) => at;
    return (
      <PlainView role="list">
        {rows.map((line, index) => (
          <LogRow key={keyOf(line, index)} line={line} bytes={line.bytes} look={look} />
        ))}
      </PlainView>
    );
  }

  return (
    <FlatList
      ref={list}
      inverted
      role="log"
      aria-label="Traffic"
      aria-live="off"
      tabIndex={0}
      {...{ onKeyDown }}
      data={pages}
      keyExtractor={String}
      renderItem={renderPage}
      initialNumToRender={1}
      maxToRenderPerBatch={2}
      windowSize={7}
      // On by default on Android, where it is a known cause of crashes and blank rows.
      removeClippedSubviews={false}
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SHORT_LOG_AT_TOP}
    />
  );
});

const SHORT_LOG_AT_TOP = { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 4 } as const;
