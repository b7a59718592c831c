import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { range } from 'es-toolkit/math';
import { useAtom, useAtomValue } from 'jotai';
import {
  Fragment,
  memo,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  type KeyboardEvent,
  type WheelEvent,
} from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type { ShownLog, ShownRow } from '../../../model/terminal/log';
import { PlainView, useTheme } from '../../../ui';
import { useCopy } from '../useCopy';
import {
  aroundMatch,
  FOLLOWING,
  isFiltered,
  lineCountAtom,
  MARGIN_ROWS,
  requestAtom,
} from '../viewAtoms';
import { Cell } from './Cell';
import { LogRow, ROW_HEIGHT_DP } from './LogRow';
import { rowAt, rowsBefore, tailStartOf } from './tail';
import { hasSelection, useSelection } from './useSelection';

const AT_END_DP = 8;
/** While following, every row that is drawn is drawn again at each change. */
const DRAW_DISTANCE_DP = { following: 20, paused: 400 };
const SPARE_CELLS = 8;

const keyOf = (_: unknown, place: number): string => String(place);

/**
 * Its items are places in the log, and only those in the engine's window have a row to draw. The
 * last screenful is its footer, so following takes a plain scroll: FlashList would go to a new last
 * item in six renders with no pause between them, and on a phone Stop would wait for those.
 */
export const LogList = memo(function LogList({ shown }: { shown: ShownLog }) {
  const { count, matchPlace } = shown;
  const copy = useCopy();
  const theme = useTheme();
  const [request, change] = useAtom(requestAtom);
  const { isPaused } = request;
  const list = useRef<FlashListRef<ShownRow | undefined>>(null);
  const before = useRef({ offsetDp: 0, endDp: 0 });
  const lineCount = useAtomValue(lineCountAtom);
  const { width, fontScale } = useWindowDimensions();
  const tailStart = matchPlace === null ? tailStartOf(shown, lineCount, width / fontScale) : count;
  const items = useMemo(() => rowsBefore(shown, tailStart), [shown, tailStart]);

  useLayoutEffect(() => {
    if (matchPlace === null) return;
    void list.current?.scrollToIndex({ index: matchPlace, viewPosition: 0.4, animated: false });
  }, [matchPlace]);

  const choose = useCallback(
    (match: number) => hasSelection() || change(aroundMatch(match)),
    [change],
  );

  useSelection({
    tailStart,
    onStart: () => isPaused || pauseAt(count),
    onEnd: () => isAtEnd() && change(FOLLOWING),
    onLongCopy: (selected) => void copy(selected),
  });

  function isAtEnd(): boolean {
    const { offsetDp, endDp } = before.current;
    return request.match === null && offsetDp >= endDp - AT_END_DP;
  }

  function pauseAt(place: number): void {
    const skip = Math.max(0, Math.floor((count - place) / MARGIN_ROWS) - 1) * MARGIN_ROWS;
    if (!isPaused || skip !== request.skip) change({ isPaused: true, skip });
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offsetDp = nativeEvent.contentOffset.y;
    const endDp = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    // The list also scrolls itself, whenever rows change in height.
    const movedDp = endDp === before.current.endDp ? offsetDp - before.current.offsetDp : 0;
    before.current = { offsetDp, endDp };
    if (isAtEnd()) {
      if (isPaused && movedDp > 0) change(FOLLOWING);
    } else if (list.current && (isPaused || movedDp < 0)) {
      const { endIndex } = list.current.computeVisibleIndices();
      pauseAt(endIndex < 0 ? tailStart : endIndex);
    }
  }

  // In a flood the list could jump back to its end before a scroll has been reported.
  function takeHold(): void {
    if (!isPaused && before.current.endDp > AT_END_DP) pauseAt(count);
  }
  const onWheel = ({ deltaY }: WheelEvent): unknown => deltaY < 0 && takeHold();

  // A browser's own glide to either end is cut short as rows are measured on the way.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Home' && event.key !== 'End') return;
    event.preventDefault();
    if (event.key === 'End') return change(FOLLOWING);
    pauseAt(0);
    void list.current?.scrollToIndex({ index: 0, animated: false });
  }

  const onChoose = isFiltered(request) && matchPlace === null ? choose : undefined;
  const draw = useCallback(
    ({ item: row, index: place }: { item?: ShownRow; index: number }) => {
      if (row)
        return <LogRow {...{ row, theme, place, onChoose }} isChosen={place === matchPlace} />;
      const { height, isHeightMeasured } = list.current?.getLayout(place) ?? {};
      return <PlainView style={{ height: isHeightMeasured ? height : ROW_HEIGHT_DP }} />;
    },
    [theme, onChoose, matchPlace],
  );
  const tail = range(tailStart, count).map((place) => (
    <Fragment key={place}>{draw({ item: rowAt(shown, place), index: place })}</Fragment>
  ));

  return (
    <FlashList
      ref={list}
      role="log"
      aria-label="Traffic"
      aria-live="off"
      tabIndex={0}
      {...{ onKeyDown, onWheel }}
      onScrollBeginDrag={takeHold}
      onScrollEndDrag={() => isAtEnd() && change(FOLLOWING)}
      data={items}
      drawDistance={isPaused ? DRAW_DISTANCE_DP.paused : DRAW_DISTANCE_DP.following}
      maxItemsInRecyclePool={SPARE_CELLS}
      keyExtractor={keyOf}
      CellRendererComponent={Cell}
      renderItem={draw}
      ListFooterComponent={<PlainView role="list">{tail}</PlainView>}
      onCommitLayoutEffect={() => {
        if (!isPaused) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
      }}
      onScroll={onScroll}
      scrollEventThrottle={1}
      keyboardShouldPersistTaps="handled"
    />
  );
});
