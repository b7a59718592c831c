import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Plot } from '../../../api/sequences';
import { clamp } from '../../../support/range';
import { IconButton, PlainView, useTheme } from '../../../ui';
import { useApi, useTopicFor } from '../../useApi';
import type { EditorProps } from '../editor/editorProps';
import { useRun, useTransport } from '../playback/useTransport';
import { LaneLabels, Lanes } from './Lanes';
import { PlotCaption } from './PlotCaption';

const SHARE_OF_WINDOW = 0.22;
const LANE_HEIGHT_DP = { min: 12, max: 40 };
/** About as many as can be told apart across a phone. */
const ZOOMED_STEPS = 60;
const PLAYHEAD_EVERY_MS = { min: 33, max: 1000 };

/** A lane for each channel, as on a logic analyser: a gait's phases line up, and need no legend. */
export function SequencePlot({ sequence, select }: EditorProps): ReactElement {
  const { id, revision, stepCount, jointIds, selected } = sequence;
  const { sequences } = useApi();
  const { status, loops } = useTransport(id);
  const { traceWash } = useTheme().colors;
  const [width, setWidth] = useState(0);
  const area = useRef<View>(null);
  function measure(): void {
    const { width = 0 } = area.current?.getBoundingClientRect() ?? {};
    if (width >= 1) setWidth(Math.floor(width));
  }
  // Its layout event comes a frame later, and the engine can be drawing meanwhile.
  useLayoutEffect(measure, []);
  const roomDp = useWindowDimensions().height * SHARE_OF_WINDOW;
  const laneDp = Math.floor(clamp(roomDp / (jointIds.length || 1), LANE_HEIGHT_DP));

  // Zoomed in, it shows the steps around the one that is playing, or else the selected one.
  const [wantsZoom, setWantsZoom] = useState(false);
  const zoomed = wantsZoom && stepCount > ZOOMED_STEPS;
  const windowAt = (index = 0): number | null => (zoomed ? index - (index % ZOOMED_STEPS) : null);
  const from = useRun(id, ({ stepIndex }) => windowAt(stepIndex)) ?? windowAt(selected?.index);

  const [plot, setPlot] = useState<Plot>();
  useEffect(() => {
    if (width === 0) return;
    const window = from === null ? null : { from, count: ZOOMED_STEPS };
    void sequences
      .plot(id, { width, laneDp, loops, window })
      .then((drawn) => drawn.ok && setPlot(drawn.value));
  }, [sequences, id, revision, width, laneDp, loops, from]);
  const fromMs = plot?.fromMs ?? 0;
  const msPerDp = (plot?.spanMs ?? sequence.durationMs) / width;

  // A shortcut for fingers. The list below reaches every step by other means.
  async function selectAt({ nativeEvent }: GestureResponderEvent): Promise<void> {
    const found = await sequences.stepAt(id, fromMs + nativeEvent.locationX * msPerDp);
    if (found.ok) select(found.value);
  }

  const band = selected && {
    left: (selected.startMs - fromMs) / msPerDp,
    width: Math.max(2, selected.durationMs / msPerDp),
  };

  return (
    <View style={styles.plot}>
      <ScrollView tabIndex={0} style={{ flexGrow: 0, maxHeight: roomDp * 1.25 }}>
        <View role="img" aria-label="Plot of each channel over time" style={styles.lanes}>
          <LaneLabels {...{ jointIds, laneDp }} />
          <View
            testID="plot"
            ref={area}
            onLayout={measure}
            onStartShouldSetResponder={() => true}
            onResponderRelease={selectAt}
            style={styles.area}
          >
            {plot && (
              <PlainView style={LAYERS}>
                {band && (
                  <PlainView style={{ ...FULL_HEIGHT, ...band, backgroundColor: traceWash }} />
                )}
                <PlainView>
                  <Lanes {...plot} {...{ width, laneDp }} />
                </PlainView>
                {status && <Playhead {...{ id, fromMs, msPerDp }} />}
              </PlainView>
            )}
          </View>
        </View>
      </ScrollView>
      <PlotCaption sequence={sequence}>
        {stepCount > ZOOMED_STEPS && (
          <IconButton
            icon={zoomed ? ZoomOut : ZoomIn}
            label={zoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setWantsZoom(!zoomed)}
          />
        )}
      </PlotCaption>
    </View>
  );
}

function Playhead({ id, fromMs, msPerDp }: { id: string; fromMs: number; msPerDp: number }) {
  const backgroundColor = useTheme().colors.padEdge;
  const everyMs = clamp(Math.round(msPerDp / 2), PLAYHEAD_EVERY_MS);
  const atMs = useTopicFor('sequences.playheadMs', { id, everyMs }) ?? 0;
  const transform = [{ translateX: (atMs - fromMs) / msPerDp - 1 }];
  return (
    <PlainView testID="playhead" style={{ ...FULL_HEIGHT, width: 2, backgroundColor, transform }} />
  );
}

const FULL_HEIGHT = { position: 'absolute', top: 0, bottom: 0, left: 0 } as const;
const LAYERS = { ...FULL_HEIGHT, right: 0, overflow: 'hidden', pointerEvents: 'none' } as const;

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
