import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PlainView } from '../../basics/PlainView';
import { useTheme } from '../../theme/useTheme';
import { FingerArea } from '../../touch/FingerArea';
import type { ThumbDrag } from './useThumbDrag';

export const THUMB_DP = 24;

/** All that stays as it is while the value changes. */
export const Track = memo(function Track(props: { drag: ThumbDrag; tickAt: number | null }) {
  const { drag, tickAt } = props;
  return (
    <FingerArea sideways {...drag}>
      <View collapsable={false} style={styles.area}>
        <View style={styles.line} onLayout={drag.onTravelLayout}>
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
  held: boolean;
  hollow?: boolean;
}

const FILL: ViewStyle = { height: 6, justifyContent: 'center', pointerEvents: 'none' };

/** The one view that a new value changes, with the thumb at its end. It spans fractions of the travel. */
export function Fill(props: ThumbProps & { from: number; to: number }): ReactElement {
  const { from, to, held, hollow } = props;
  const span: ViewStyle = {
    marginLeft: `${100 * Math.min(from, to)}%`,
    width: `${100 * Math.abs(to - from)}%`,
    alignItems: to < from ? 'flex-start' : 'flex-end',
    backgroundColor: useTheme().colors.trace,
  };
  return (
    <PlainView style={[FILL, span]}>
      <Thumb held={held} hollow={hollow} />
    </PlainView>
  );
}

const Thumb = memo(function Thumb({ held, hollow }: ThumbProps) {
  return (
    <View style={[styles.thumb, hollow && styles.hollow, held && styles.held]}>
      <View style={styles.hole} />
    </View>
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
    marginHorizontal: -THUMB_DP / 2,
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
