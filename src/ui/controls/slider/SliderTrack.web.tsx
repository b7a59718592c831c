// The track is one element's backgrounds. Moving them is only a repaint, whereas moving an element
// has Chromium sort the whole page into layers again.
import { useRef, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLiveEffect } from '../../basics/live';
import { solid, thumbImage } from './gradients.web';
import { HeldParts } from './HeldParts.web';
import { FILL_DP, LINE_DP, THUMB, TICK, type TrackProps } from './sliderLook';
import { fractionOf } from './sliderScale';

/** The layers, from the top: thumb, fill, tick, line. `at` is null where the first two are not drawn. */
function placeLayers(at: number | null, start: number, hasTick: boolean): CSSProperties {
  const end = at ?? start;
  const length = Math.abs(end - start);
  // A position is a share of the room that the layer leaves.
  const fillAt = length < 1 ? Math.min(end, start) / (1 - length) : 0;
  const sizes = [
    at === null ? 0 : `${THUMB.sizeDp}px`,
    `${100 * length}% ${FILL_DP}px`,
    hasTick ? `${TICK.widthDp}px ${TICK.heightDp}px` : 0,
    `100% ${LINE_DP}px`,
  ];
  return {
    backgroundPositionX: `${100 * end}%, ${100 * fillAt}%, ${100 * start}%, 0`,
    backgroundSize: sizes.join(', '),
  };
}

export function SliderTrack(props: TrackProps): ReactElement {
  const { value, scale, origin, held, hollow } = props;
  const track = useRef<View & HTMLElement>(null);
  const start = origin === undefined ? 0 : fractionOf(origin, scale);
  useLiveEffect(held ? null : value, (now) => {
    const at = now === null ? null : fractionOf(now, scale);
    Object.assign(track.current!.style, placeLayers(at, start, origin !== undefined));
  });
  return (
    <View ref={track} style={styles.track(hollow)}>
      {held && <HeldParts {...props} start={start} />}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  track: (hollow: boolean) => ({
    height: THUMB.sizeDp,
    paddingHorizontal: THUMB.sizeDp / 2,
    pointerEvents: 'none',
    _web: {
      backgroundImage: [
        thumbImage(colors, hollow, 1),
        ...[colors.trace, colors.outline, colors.outline].map(solid),
      ].join(', '),
      backgroundOrigin: 'padding-box, content-box, content-box, content-box',
      backgroundPositionY: 'center',
      backgroundRepeat: 'no-repeat',
      forcedColorAdjust: 'none',
    },
  }),
}));
