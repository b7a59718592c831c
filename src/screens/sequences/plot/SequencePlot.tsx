import { useAtomValue } from 'jotai';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { clamp } from '../../../support/check';
import { IconButton, PlainView, useTheme } from '../../../ui';
import { useEngine } from '../../useEngine';
import type { EditorProps } from '../editor/useSelection';
import { usePlayback, useTransport } from '../playback/useTransport';
import { LaneLabels } from './LaneLabels';
import { Lanes } from './Lanes';
import { Playhead } from './Playhead';
import { PlotCaption } from './PlotCaption';
import { useZoom } from './useZoom';

const SHARE_OF_WINDOW = 0.22;
const LANE_HEIGHT_DP = { min: 12, max: 40 };

/** A lane for each channel, as on a logic analyser: a gait's phases line up, and need no legend. */
export function SequencePlot({ sequence, selection }: EditorProps): ReactElement {
  const { id, steps } = sequence;
  const { channels } = steps;
  const { fromIndex, toIndex, zoom } = useZoom({ sequence, selection });
  const fromMs = steps.startMsOf(fromIndex);
  const spanMs = steps.startMsOf(toIndex) - fromMs || 1;
  const wiring = useAtomValue(useEngine().joints.wiringAtom);
  const { colors } = useTheme();
  const loops = useTransport(id).passes === Infinity;
  const running = usePlayback(id, 'status') !== undefined;
  const [width, setWidth] = useState(0);
  const roomDp = useWindowDimensions().height * SHARE_OF_WINDOW;
  const laneDp = Math.floor(clamp(roomDp / (channels.length || 1), LANE_HEIGHT_DP));
  const startX = (index: number): number => ((steps.startMsOf(index) - fromMs) / spanMs) * width;

  // A shortcut for fingers. The list below reaches every step by other means.
  const selectAt = ({ nativeEvent }: GestureResponderEvent): void =>
    selection.select(steps.indexAt(fromMs + (nativeEvent.locationX / width) * spanMs));

  const { index } = selection;
  const band = index !== null &&
    index >= fromIndex &&
    index < toIndex && {
      left: startX(index),
      width: Math.max(2, startX(index + 1) - startX(index)),
      backgroundColor: colors.traceWash,
    };

  return (
    <View style={styles.plot}>
      <ScrollView tabIndex={0} style={{ flexGrow: 0, maxHeight: roomDp * 1.25 }}>
        <View role="img" aria-label="Plot of each channel over time" style={styles.lanes}>
          <LaneLabels {...{ wiring, channels, laneDp }} />
          <View
            testID="plot"
            onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width) || width)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={selectAt}
            style={styles.area}
          >
            <PlainView style={LAYERS}>
              {band && <PlainView style={{ ...FULL_HEIGHT, ...band }} />}
              <PlainView>
                {width > 0 && <Lanes {...{ steps, fromIndex, toIndex, width, laneDp, loops }} />}
              </PlainView>
              {running && <Playhead {...{ id, width, fromMs, spanMs }} />}
            </PlainView>
          </View>
        </View>
      </ScrollView>
      <PlotCaption {...{ sequence, selection }}>
        {zoom && (
          <IconButton
            icon={zoom.on ? ZoomOut : ZoomIn}
            label={zoom.on ? 'Zoom out' : 'Zoom in'}
            onPress={zoom.toggle}
          />
        )}
      </PlotCaption>
    </View>
  );
}

const FULL_HEIGHT = { position: 'absolute', top: 0, bottom: 0 } as const;
const LAYERS = { ...FULL_HEIGHT, left: 0, right: 0, pointerEvents: 'none' } as const;

const styles = StyleSheet.create((theme) => ({
  plot: {
    // On a short screen the lanes scroll, long before the list is squeezed out.
    flexShrink: 100,
    overflow: 'hidden',
    paddingTop: theme.space.sm,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
  },
  lanes: { flexDirection: 'row', gap: theme.space.xs, paddingHorizontal: theme.space.md },
  area: { flex: 1, backgroundColor: theme.colors.surface },
}));
