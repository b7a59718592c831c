import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PlainView } from '../../basics/PlainView';
import { useTheme } from '../../theme/useTheme';
import { FingerArea } from '../../touch/FingerArea';
import type { ThumbDrag } from './useThumbDrag';

const THUMB_DP = 24;

/** All that stays as it is while the value changes. */
export const Track = memo(function Track(props: { drag: ThumbDrag; tickAt: number | null }) {
  const { drag, tickAt } = props;
  return (
    <FingerArea sideways {...drag}>
      <View collapsable={false} style={styles.area}>
        <View style={styles.line} onLayout={drag.onTravelLayout} />
        {tickAt !== null && (
          <PlainView style={carrierTo(tickAt)}>
            <View style={styles.tick} />
          </PlainView>
        )}
      </View>
    </FingerArea>
  );
});

interface ThumbProps {
  held: boolean;
  hollow?: boolean;
}

/** The fill and the thumb. `from` and `at` are fractions of the travel. */
export function Knob(props: ThumbProps & { from: number; at: number }): ReactElement {
  const { from, at, held, hollow } = props;
  const backgroundColor = useTheme().colors.trace;
  const transform = [
    { translateX: `${50 * (from + at - 1)}%` as const },
    { scaleX: Math.abs(at - from) },
  ];
  return (
    <>
      <PlainView style={[FILL, { backgroundColor, transform }]} />
      <PlainView style={carrierTo(at)}>
        <Thumb held={held} hollow={hollow} />
      </PlainView>
    </>
  );
}

// Each layer is as wide as the travel and is moved by a transform, so a move needs no layout.
const LAYER: ViewStyle = {
  position: 'absolute',
  left: THUMB_DP / 2,
  right: THUMB_DP / 2,
  alignItems: 'flex-end',
  pointerEvents: 'none',
};
const FILL: ViewStyle = { ...LAYER, height: 6 };

const carrierTo = (fraction: number): ViewStyle[] => [
  LAYER,
  { transform: [{ translateX: `${100 * (fraction - 1)}%` }] },
];

const Thumb = memo(function Thumb({ held, hollow }: ThumbProps) {
  return (
    <View style={[styles.thumb, hollow && styles.hollow, held && styles.held]}>
      <View style={styles.hole} />
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  area: { height: theme.target, justifyContent: 'center', _web: { cursor: 'ew-resize' } },
  line: { height: 2, marginHorizontal: THUMB_DP / 2, backgroundColor: theme.colors.outline },
  tick: { width: 2, height: 12, marginRight: -1, backgroundColor: theme.colors.outline },
  thumb: {
    width: THUMB_DP,
    height: THUMB_DP,
    marginRight: -THUMB_DP / 2,
    padding: 6,
    borderRadius: THUMB_DP,
    borderWidth: 1.5,
    borderColor: theme.colors.padEdge,
    backgroundColor: theme.colors.pad,
  },
  hole: {
    flex: 1,
    borderRadius: THUMB_DP,
    borderWidth: 1,
    borderColor: theme.colors.padEdge,
    backgroundColor: theme.colors.surface,
  },
  hollow: { backgroundColor: theme.colors.surface },
  held: { transform: [{ scale: 1.25 }] },
}));
