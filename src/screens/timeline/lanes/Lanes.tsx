import { partition } from 'es-toolkit/array';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LaneId } from '../../../model/timeline/track';
import { LANE_DP } from '../../../model/timeline/view';
import { clamp } from '../../../support/range';
import { PanZoomArea, type Point } from '../../../ui';
import { useApi } from '../../useApi';
import { set, type DeskProps } from '../desk';
import { frameStyles } from '../LaneFrame';
import { fitted, startingAt, zoomed } from '../views';
import { keyGestures } from './keyGestures';
import { LaneHead } from './LaneHead';
import { SheetDrawing } from './SheetDrawing';
import { useSheet } from './useSheet';

/** Lanes are drawn in blocks of this many, one more on either side than is in view. */
const BLOCK = 2;

/** During a take the `recorded` lanes come first, and no key can be touched. */
export function Lanes({
  desk,
  opened,
  recorded,
}: DeskProps & { recorded?: readonly LaneId[] }): ReactElement {
  const { timeline } = useApi();
  const lanes = useMemo(
    () => partition(opened.lanes, ({ lane }) => !!recorded?.includes(lane)).flat(),
    [opened, recorded],
  );
  const current = useAtomValue(desk.lane);
  const currentIndex = recorded ? -1 : lanes.findIndex(({ lane }) => lane === current);
  const scroller = useRef<ScrollView>(null);
  const scrolledDp = useRef(0);
  const [heightDp, setHeightDp] = useState(0);
  const [block, setBlock] = useState(0);
  const first = Math.max(0, (block - 1) * BLOCK);
  const count = Math.ceil(heightDp / LANE_DP) + 3 * BLOCK;
  useSheet(
    desk,
    useMemo(() => lanes.slice(first, first + count), [lanes, first, count]),
    !!recorded,
  );

  function scrollTo(y: number): void {
    scrolledDp.current = clamp(y, { min: 0, max: Math.max(0, lanes.length * LANE_DP - heightDp) });
    scroller.current?.scrollTo({ y: scrolledDp.current, animated: false });
  }

  // Once for each lane, or a notice that changes the height would scroll back to it.
  const revealedIndex = useRef(-1);
  useEffect(() => {
    if (heightDp === 0 || revealedIndex.current === currentIndex) return;
    revealedIndex.current = currentIndex;
    const topDp = currentIndex * LANE_DP;
    const y = clamp(scrolledDp.current, { min: topDp + LANE_DP - heightDp, max: topDp });
    if (currentIndex >= 0) scroller.current?.scrollTo({ y, animated: false });
  }, [currentIndex, heightDp]);

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const widthDp = nativeEvent.layout.width;
    if (widthDp > 0)
      set(desk.view, (view) => (view ? { ...view, widthDp } : fitted(opened.durationMs, widthDp)));
  }

  const reachMs = recorded ? Infinity : opened.durationMs;

  function onPan({ x, y }: Point): void {
    set(
      desk.view,
      (view) => view && startingAt(view, view.fromMs - (x * view.spanMs) / view.widthDp, reachMs),
    );
    if (y !== 0) scrollTo(scrolledDp.current - y);
  }

  const onZoom = (factor: number, aboutX: number): void =>
    set(desk.view, (view) => view && zoomed(view, factor, aboutX, reachMs));

  return (
    <ScrollView
      ref={scroller}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setHeightDp(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => {
        scrolledDp.current = nativeEvent.contentOffset.y;
        setBlock(Math.floor(scrolledDp.current / LANE_DP / BLOCK));
      }}
      contentContainerStyle={CONTENT}
    >
      {currentIndex >= 0 && <View style={styles.current(currentIndex)} />}
      <View style={frameStyles.heads}>
        {lanes.map(({ lane, name }) => (
          <LaneHead key={lane} {...{ desk, lane, name }} isRecorded={recorded?.includes(lane)} />
        ))}
      </View>
      <PanZoomArea
        testID="lanes"
        {...{ onLayout, onPan, onZoom }}
        {...keyGestures(desk, recorded ? [] : lanes, timeline)}
      >
        <SheetDrawing {...{ desk, lanes }} durationMs={reachMs} />
      </PanZoomArea>
    </ScrollView>
  );
}

const CONTENT = { flexGrow: 1, flexDirection: 'row' } as const;

const styles = StyleSheet.create((theme) => ({
  current: (index: number) => ({
    position: 'absolute',
    left: 0,
    right: 0,
    top: index * LANE_DP,
    height: LANE_DP,
    borderLeftWidth: 3,
    borderColor: theme.colors.pad,
    backgroundColor: theme.colors.maskWash,
  }),
}));
