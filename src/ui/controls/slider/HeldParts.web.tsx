// Chromium moves an element with neither a repaint nor new layers only if an animation moves it.
// So each part has one that spans the travel, paused at the value.
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLiveEffect, useLiveReader } from '../../basics/live';
import { thumbImage } from './gradients.web';
import { holdScrolling } from './holdScrolling.web';
import { FILL_DP, HELD_SCALE, THUMB, type TrackProps } from './sliderLook';
import { fractionOf } from './sliderScale';

const HELD_DP = THUMB.sizeDp * HELD_SCALE;

/** The fill and thumb of a slider under a finger. The fill begins at `start`, from 0 to 1. */
export function HeldParts(props: TrackProps & { start: number }): ReactElement {
  const { value, scale, start, hollow } = props;
  const fill = useRef<View & HTMLElement>(null);
  const thumb = useRef<View & HTMLElement>(null);
  const animations = useRef<Animation[]>([]);
  const frame = useRef<number | null>(null);
  const readValue = useLiveReader(value);

  useEffect(() => holdScrolling(fill.current!), []);

  useLayoutEffect(() => {
    const fillTo = (end: number): string => `translateX(${100 * start}%) scaleX(${end - start})`;
    const timing = { duration: 1, fill: 'both' } as const;
    const spans = [
      fill.current!.animate({ transform: [fillTo(0), fillTo(1)] }, timing),
      thumb.current!.animate({ transform: ['translateX(-100%)', 'translateX(0)'] }, timing),
    ];
    spans.forEach((span) => span.pause());
    animations.current = spans;
    return () => spans.forEach((span) => span.cancel());
  }, [start]);

  function draw(): void {
    frame.current = null;
    const at = fractionOf(readValue(), scale);
    for (const span of animations.current) span.currentTime = at;
  }
  useLayoutEffect(draw);
  // A finger can move twice in a frame, and each move would restyle what the last one drew.
  useLiveEffect(value, () => (frame.current ??= requestAnimationFrame(draw)));

  return (
    <View style={styles.travel}>
      <View ref={fill} style={styles.fill} />
      <View ref={thumb} style={styles.carrier}>
        <View style={styles.thumb(hollow)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  travel: { flex: 1, justifyContent: 'center' },
  fill: { height: FILL_DP, backgroundColor: colors.trace, transformOrigin: 'left' },
  // It hangs over to the left, where nothing scrolls.
  carrier: { position: 'absolute', left: 0, right: 0, alignItems: 'flex-end' },
  thumb: (hollow: boolean) => ({
    width: HELD_DP,
    height: HELD_DP,
    marginRight: -HELD_DP / 2,
    _web: { backgroundImage: thumbImage(colors, hollow, HELD_SCALE) },
  }),
}));
