import { memo } from 'react';
import { View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PlainAnimated, PlainView } from '../../basics/PlainView';
import { useTheme } from '../../theme/useTheme';
import { FingerArea } from '../../touch/FingerArea';
import type { FingerListener } from '../../touch/followFinger';
import type { ThumbPlace } from './useThumbPlace';

export const THUMB_DP = 24;

interface TrackProps {
  drag: FingerListener;
  place: ThumbPlace;
  tickAt: number | null;
}

export const Track = memo(function Track({ drag, place, tickAt }: TrackProps) {
  return (
    <FingerArea sideways {...drag}>
      <View collapsable={false} style={styles.area}>
        <View style={styles.line} onLayout={place.onTravelLayout}>
          {tickAt !== null && (
            <PlainView style={{ marginLeft: `${100 * tickAt}%` }}>
              <View style={styles.tick} />
            </PlainView>
          )}
        </View>
      </View>
    </FingerArea>
  );
});

interface ThumbProps {
  place: ThumbPlace;
  /** A fraction of the travel. */
  fillFrom: number;
  held: boolean;
  hollow?: boolean;
}

const FILL_DP = 6;
const TRAVEL: ViewStyle = { height: FILL_DP, justifyContent: 'center', pointerEvents: 'none' };

/** With the fill that leads to it, whose middle moves half as far as it does. */
export const Thumb = memo(function Thumb({ place, fillFrom, held, hollow }: ThumbProps) {
  const { beganAt, shiftDp, fillLength } = place;
  return (
    <PlainView style={TRAVEL}>
      <PlainAnimated.View
        style={{
          position: 'absolute',
          left: `${50 * (fillFrom + beganAt - 1)}%`,
          width: '100%',
          height: FILL_DP,
          backgroundColor: useTheme().colors.trace,
          transform: [{ translateX: place.fillShiftDp }, { scaleX: fillLength }],
        }}
      />
      <PlainAnimated.View
        style={{
          left: `${100 * beganAt}%`,
          width: THUMB_DP,
          marginLeft: -THUMB_DP / 2,
          transform: [{ translateX: shiftDp }],
        }}
      >
        <View style={[styles.thumb, hollow && styles.hollow, held && styles.held]}>
          <View style={styles.hole} />
        </View>
      </PlainAnimated.View>
    </PlainView>
  );
});

const styles = StyleSheet.create((theme) => ({
  area: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: THUMB_DP / 2,
    _web: { cursor: 'ew-resize' },
  },
  line: { height: 2, justifyContent: 'center', backgroundColor: theme.colors.outline },
  tick: { width: 2, height: 12, marginLeft: -1, backgroundColor: theme.colors.outline },
  thumb: {
    width: THUMB_DP,
    height: THUMB_DP,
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
