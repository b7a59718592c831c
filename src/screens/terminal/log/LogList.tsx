import { useStore } from 'jotai';
import { memo, useLayoutEffect, useMemo, useRef, type KeyboardEvent } from 'react';
import { FlatList, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { searchAtom } from '../viewAtoms';
import { LogPage } from './LogPage';
import { ROW_HEIGHT_DP } from './rowStyles';

const AT_END_DP = 8;
const PAST_EITHER_END_DP = 1e8;

interface LogListProps {
  pageCount: number;
  heightDp: number;
  isPaused: boolean;
  onLeaveEnd(): void;
  onReachEnd(): void;
}

/**
 * The list is upside down, so its end is offset 0 and following it takes no scrolling. Its items are
 * pages counted from the end, and only a paused view has more than one.
 */
export const LogList = memo(function LogList(props: LogListProps) {
  const { pageCount, heightDp, isPaused, onLeaveEnd, onReachEnd } = props;
  const list = useRef<FlatList<number>>(null);
  const offsetDp = useRef(0);
  const pages = useMemo(() => Array.from({ length: pageCount }, (_, page) => page), [pageCount]);

  const scrollTo = (offset: number): void =>
    list.current?.scrollToOffset({ offset, animated: false });

  // A new search starts from its last line.
  const store = useStore();
  useLayoutEffect(
    () =>
      store.sub(searchAtom, () => {
        if (offsetDp.current > 0) scrollTo(0);
        offsetDp.current = 0;
      }),
    [store],
  );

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
    const stepsDp = { ArrowUp: row, ArrowDown: -row, PageUp: page, PageDown: -page };
    const stepDp = (
      { ...stepsDp, Home: PAST_EITHER_END_DP, End: -PAST_EITHER_END_DP } as Record<string, number>
    )[event.key];
    if (stepDp === undefined) return;
    event.preventDefault();
    scrollTo(Math.max(0, offsetDp.current + stepDp));
  }

  return (
    <View style={styles.frame}>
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
        renderItem={({ item: page }) => <LogPage page={page} />}
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        windowSize={7}
        // On by default on Android, where it is a known cause of crashes and blank rows.
        removeClippedSubviews={false}
        onScroll={onScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SHORT_LOG_AT_TOP}
        style={styles.list}
      />
    </View>
  );
});

const SHORT_LOG_AT_TOP = { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 4 } as const;

// Contained, and no flex item, so that a browser lays out new rows without the rest of the page.
const styles = StyleSheet.create({
  frame: { flex: 1, _web: { display: 'block' } },
  list: { _web: { contain: 'strict', height: '100%' } },
});
