import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  use,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isWithin, type Range } from '../../../support/range';
import { useTopicFor, useWiring } from '../../useApi';
import { TappedStep, type EditorProps } from '../editor/editorProps';
import { useRun } from '../playback/useTransport';
import { describeChange, describeTiming } from '../sequenceWords';
import { StepRow } from './StepRow';
import { useSelectIndexes } from './useSelectIndexes';
import { useWindows, WINDOW_STEPS } from './useWindows';
import { useLatest } from '../../../ui';

const ROW_DP = 52;
/** Shorter steps would scroll by faster than anyone reads. */
const FOLLOWED_FROM_MS = 200;
const NO_ANCHOR = { disabled: true };

export function StepList(props: EditorProps & { offersRange: boolean }): ReactElement {
  const { sequence, select, offersRange } = props;
  const { id, stepCount, durationMs, selected } = sequence;
  const list = useRef<FlashListRef<number>>(null);
  const rowDp = Math.ceil(ROW_DP * Math.max(1, useWindowDimensions().fontScale));
  const { windows, loaded, onLoad } = useWindows(stepCount);

  function isInView(index: number): boolean {
    const window = list.current?.getLayout(Math.floor(index / WINDOW_STEPS));
    if (!list.current || !window) return false;
    const y =
      window.y + (index % WINDOW_STEPS) * rowDp - list.current.getAbsoluteLastScrollOffset();
    return y >= -1 && y + rowDp <= list.current.getWindowSize().height + 1;
  }

  /** Scrolls to a step, unless the user has scrolled away from `watched`. */
  const reveal = useLatest((index = -1, watched = -1) => {
    if (!list.current || index < 0 || isInView(index)) return;
    if (watched >= 0 && !isInView(watched)) return;
    const aboveDp = (list.current.getWindowSize().height - rowDp) / 2;
    void list.current.scrollToIndex({
      index: Math.floor(index / WINDOW_STEPS),
      viewOffset: (index % WINDOW_STEPS) * rowDp - aboveDp,
      animated: false,
    });
  });

  useEffect(() => {
    if (loaded) reveal.current(selected?.index);
  }, [loaded, reveal, selected?.index]);

  const first = selected?.index ?? -1;
  const last = first + (selected?.count ?? 1) - 1;
  const range = offersRange && selected ? { min: first, max: last } : null;
  const selectIndexes = useSelectIndexes(id, select);
  /** A tick takes the range as far as that step. Unticking ends it just short of there. */
  const onTick = useCallback(
    (index: number) => {
      if (index < first || index > last)
        void selectIndexes(Math.min(first, index), Math.max(last, index));
      else if (first === last) select(null);
      else
        void (index === first ? selectIndexes(first + 1, last) : selectIndexes(first, index - 1));
    },
    [first, last, select, selectIndexes],
  );

  const isFollowed = durationMs >= stepCount * FOLLOWED_FROM_MS;
  const playing = useRun(id, ({ stepIndex }) => (isFollowed ? stepIndex : undefined));
  const lastPlaying = useRef(playing);
  useEffect(() => {
    reveal.current(playing, lastPlaying.current);
    lastPlaying.current = playing;
  }, [playing, reveal]);

  return (
    <FlashList
      ref={list}
      data={windows}
      drawDistance={2 * rowDp}
      maintainVisibleContentPosition={NO_ANCHOR}
      onLoad={onLoad}
      renderItem={({ item: from }) => (
        <View style={{ height: Math.min(WINDOW_STEPS, stepCount - from) * rowDp }}>
          <Rows {...{ id, from, rowDp, select, range, onTick }} />
        </View>
      )}
    />
  );
}

interface RowsProps extends Pick<EditorProps, 'select'> {
  id: string;
  from: number;
  rowDp: number;
  /** The indexes that are ticked. With null there are no boxes. */
  range: Range | null;
  onTick(index: number): void;
}

const Rows = memo(function Rows({ id, from, rowDp, select, range, onTick }: RowsProps) {
  const tappedId = use(TappedStep);
  const wiring = useWiring();
  const window = useDeferredValue(
    useTopicFor('sequences.steps', { id, from, count: WINDOW_STEPS }),
  );
  const playing = useRun(id, ({ stepIndex }) =>
    stepIndex - (stepIndex % WINDOW_STEPS) === from ? stepIndex : null,
  );
  const changes = useMemo(
    () =>
      window?.rows.map(({ step }, offset) =>
        describeChange(wiring, step, window.rows[offset - 1]?.step ?? window.before),
      ) ?? [],
    [window, wiring],
  );
  // A recycled item still holds the steps of its last place.
  if (window?.from !== from) return null;
  return window.rows.map(({ stepId, step, poseName, fault }, offset) => (
    <StepRow
      key={stepId}
      {...{ stepId, poseName, fault, rowDp, onTick }}
      number={from + offset + 1}
      name={step.name}
      change={changes[offset]!}
      timing={describeTiming(step)}
      playing={playing === from + offset}
      ticked={range && isWithin(from + offset, range)}
      selected={stepId === tappedId}
      onSelect={select}
    />
  ));
});
