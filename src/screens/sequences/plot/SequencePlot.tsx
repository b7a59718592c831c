import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { stepIndexAt, summarise } from '../../../core/sequences/analyse';
import { clamp } from '../../../core/support/check';
import { PlainView, useTheme } from '../../../ui';
import { useCore } from '../../useCore';
import type { EditorProps } from '../editor/useSelection';
import { usePlayback, useTransport } from '../playback/useTransport';
import { LaneLabels } from './LaneLabels';
import { Lanes } from './Lanes';
import { Playhead } from './Playhead';
import { PlotCaption } from './PlotCaption';

const SHARE_OF_WINDOW = 0.22;
const LANE_HEIGHT_DP = { min: 12, max: 40 };

/** A lane for each channel, as on a logic analyser: a gait's phases line up, and need no legend. */
export function SequencePlot({ sequence, selection }: EditorProps): ReactElement {
  const { id, steps } = sequence;
  const { channels, startsMs, durationMs } = summarise(steps);
  const rig = useAtomValue(useCore().channels.rigAtom);
  const { colors } = useTheme();
  const loops = useTransport(id).passes === Infinity;
  const running = usePlayback(id, 'status') !== undefined;
  const [width, setWidth] = useState(0);
  const roomDp = useWindowDimensions().height * SHARE_OF_WINDOW;
  const laneDp = Math.floor(clamp(roomDp / (channels.length || 1), LANE_HEIGHT_DP));
  const startX = (index: number): number => ((startsMs[index] ?? 0) / (durationMs || 1)) * width;

  // A shortcut for fingers. The list below reaches every step by other means.
  const selectAt = ({ nativeEvent }: GestureResponderEvent): void =>
    selection.select(stepIndexAt(steps, (nativeEvent.locationX / width) * durationMs));

  const { index } = selection;
  const band = index !== null && {
    left: startX(index),
    width: Math.max(2, startX(index + 1) - startX(index)),
    backgroundColor: colors.traceWash,
  };

  return (
    <View style={styles.plot}>
      <ScrollView tabIndex={0} style={{ flexGrow: 0, maxHeight: roomDp * 1.25 }}>
        <View role="img" aria-label="Plot of each channel over time" style={styles.lanes}>
          <LaneLabels {...{ rig, channels, laneDp }} />
          <View
            testID="plot"
            onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width) || width)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={selectAt}
            style={styles.area}
          >
            <PlainView style={LAYERS}>
              {band && <PlainView style={{ ...FULL_HEIGHT, ...band }} />}
              <PlainView>{width > 0 && <Lanes {...{ steps, width, laneDp, loops }} />}</PlainView>
              {running && <Playhead {...{ id, width, durationMs }} />}
            </PlainView>
          </View>
        </View>
      </ScrollView>
      <PlotCaption sequence={sequence} />
    </View>
  );
}

const FULL_HEIGHT = { position: 'absolute', top: 0, bottom: 0 } as const;
const LAYERS = { ...FULL_HEIGHT, left: 0, right: 0, pointerEvents: 'none' } as const;

const styles = StyleSheet.create((theme) => ({
  plot: {
    paddingTop: theme.space.sm,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
  },
  lanes: { flexDirection: 'row', gap: theme.space.xs, paddingHorizontal: theme.space.md },
  area: { flex: 1, backgroundColor: theme.colors.surface },
}));
