import { useLayoutEffect, useMemo, useRef, type KeyboardEvent, type ReactElement } from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import type { LogLine } from '../../../core/log/logLine';
import { PlainView } from '../../../ui';
import { LogRow, type RowLook } from './LogRow';
import { ROW_HEIGHT_DP } from './rowStyles';

/** Rows beyond the top edge, so that there is always something to scroll up to. */
const SPARE_ROWS = 4;
const AT_END_DP = 8;

interface LogListProps {
  lines: readonly LogLine[];
  look: RowLook;
  heightDp: number;
  isPaused: boolean;
  /** A change in it sends the view back to its last line. */
  searchKey: unknown;
  onLeaveEnd(): void;
  onReachEnd(): void;
}

/**
 * The list is upside down, so its end is offset 0 and following it takes no scrolling. Its items are
 * pages counted from the end, and only a paused view has more than one.
 */
export function LogList(props: LogListProps): ReactElement {
  const { lines, look, heightDp, isPaused, searchKey, onLeaveEnd, onReachEnd } = props;
  const list = useRef<FlatList<number>>(null);
  const offsetDp = useRef(0);
  const pageRows = Math.ceil(heightDp / ROW_HEIGHT_DP) + SPARE_ROWS;
  const pageCount = isPaused ? Math.ceil(lines.length / pageRows) : 1;
  const pages = useMemo(() => Array.from({ length: pageCount }, (_, page) => page), [pageCount]);

  const scrollTo = (offset: number): void =>
    list.current?.scrollToOffset({ offset, animated: false });

  useLayoutEffect(() => {
    offsetDp.current = 0;
    scrollTo(0);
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
    const page = heightDp - row;
    const all = lines.length * heightDp;
    const stepsDp = { ArrowUp: row, ArrowDown: -row, PageUp: page, PageDown: -page };
    const stepDp = ({ ...stepsDp, Home: all, End: -all } as Record<string, number>)[event.key];
    if (stepDp === undefined) return;
    event.preventDefault();
    scrollTo(Math.max(0, offsetDp.current + stepDp));
  }

  function renderPage({ item: page }: { item: number }): ReactElement {
    const end = lines.length - page * pageRows;
    const rows = lines.slice(Math.max(0, end - pageRows), end);
    // Keys come round again, so a flood rewrites rows instead of making new ones. Through an
    // unbroken run they follow the lines, so a trickle redraws only what is new.
    const firstId = rows[0]?.id ?? 0;
    const firstKey = rows.at(-1)?.id === firstId + rows.length - 1 ? firstId : 0;
    return (
      <PlainView role="list">
        {rows.map((line, index) => (
          <LogRow key={(firstKey + index) % pageRows} line={line} bytes={line.bytes} look={look} />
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
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SHORT_LOG_AT_TOP}
    />
  );
}

const SHORT_LOG_AT_TOP = { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 4 } as const;
