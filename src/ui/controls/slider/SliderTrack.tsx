import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PlainView } from '../../basics/PlainView';
import { useTheme } from '../../theme/useTheme';
import { FILL_DP, HELD_SCALE, HOLE, LINE_DP, THUMB, TICK, type TrackProps } from './sliderLook';
import { fractionOf } from './sliderScale';

export function SliderTrack({ value, scale, origin, held, hollow }: TrackProps): ReactElement {
  const { colors } = useTheme();
  const at = fractionOf(value, scale) * 100;
  const start = origin === undefined ? 0 : fractionOf(origin, scale) * 100;
  return (
    <View style={styles.track}>
      {origin !== undefined && <Tick percent={start} color={colors.outline} />}
      <PlainView style={span(start, at, colors.trace)} />
      <PlainView style={mark(at)}>
        <Thumb held={held} hollow={hollow} />
      </PlainView>
    </View>
  );
}

// Transforms, so that a move needs no layout. Each layer is as wide as the travel.
const LAYER: ViewStyle = { position: 'absolute', left: 0, right: 0 };

const span = (fromPercent: number, toPercent: number, backgroundColor: string): ViewStyle => ({
  ...LAYER,
  height: FILL_DP,
  backgroundColor,
  transform: [
    { translateX: `${(fromPercent + toPercent) / 2 - 50}%` },
    { scaleX: Math.abs(toPercent - fromPercent) / 100 },
  ],
});

const mark = (percent: number): ViewStyle => ({
  ...LAYER,
  alignItems: 'flex-end',
  transform: [{ translateX: `${percent - 100}%` }],
});

const TICK_BOX: ViewStyle = {
  position: 'absolute',
  width: TICK.widthDp,
  height: TICK.heightDp,
  marginLeft: -TICK.widthDp / 2,
};

const Tick = memo(function Tick({ percent, color }: { percent: number; color: string }) {
  return <PlainView style={{ ...TICK_BOX, left: `${percent}%`, backgroundColor: color }} />;
});

const Thumb = memo(function Thumb({ held, hollow }: { held: boolean; hollow: boolean }) {
  return (
    <View style={[styles.thumb, hollow && styles.hollow, held && styles.held]}>
      <View style={styles.hole} />
    </View>
  );
});

const ring = ({ sizeDp, edgeDp }: typeof THUMB) => ({
  width: sizeDp,
  height: sizeDp,
  borderRadius: sizeDp / 2,
  borderWidth: edgeDp,
});

const styles = StyleSheet.create((theme) => ({
  track: {
    height: LINE_DP,
    marginHorizontal: THUMB.sizeDp / 2,
    justifyContent: 'center',
    backgroundColor: theme.colors.outline,
    pointerEvents: 'none',
  },
  thumb: {
    ...ring(THUMB),
    marginRight: -THUMB.sizeDp / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: theme.colors.padEdge,
    backgroundColor: theme.colors.pad,
  },
  hollow: { backgroundColor: theme.colors.surface },
  held: { transform: [{ scale: HELD_SCALE }] },
  hole: { ...ring(HOLE), borderColor: theme.colors.padEdge, backgroundColor: theme.colors.surface },
}));
