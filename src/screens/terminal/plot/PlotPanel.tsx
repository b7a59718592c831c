import { memo, useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import type { Plot } from '../../../model/terminal/log';
import { Row, Text, useIsShort, useMaxFontScale, useSize, useTheme } from '../../../ui';
import { readableColor } from '../log/ansiPalette';
import { useShownLog } from '../viewAtoms';
import { axisLabels, formatValue } from './axisLabels';
import { tracePath } from './tracePath';
import { useShowsPlot } from './useShowsPlot';

// Dashes tell traces apart where colours do not.
const PENS = [
  { color: 'green', dashes: undefined },
  { color: 'blue', dashes: '8 3' },
  { color: 'red', dashes: '2 3' },
  { color: 'yellow', dashes: '10 3 2 3' },
  { color: 'magenta', dashes: '4 4' },
  { color: 'cyan', dashes: '14 4' },
  { color: 'bright-black', dashes: '2 2 2 6' },
  { color: 'bright-red', dashes: '6 2 6 6' },
];

export const PlotPanel = memo(function PlotPanel() {
  const plot = useShownLog()?.plot;
  const isShort = useIsShort();
  if (!useShowsPlot()) return null;
  return (
    <View style={[styles.panel, plot && styles.filled, isShort && styles.beside]}>
      {plot ? (
        <Chart plot={plot} />
      ) : (
        <Text variant="note">
          No numbers to plot yet. Have the device print lines such as a:1 b:2, or plain columns.
        </Text>
      )}
    </View>
  );
});

function Chart({ plot }: { plot: Plot }): ReactElement {
  const { colors } = useTheme();
  const [size, onLayout] = useSize();
  const maxScale = useMaxFontScale();
  const pens = useMemo(
    () =>
      PENS.map(({ color, dashes }) => ({
        stroke: readableColor(color, colors.ground),
        strokeDasharray: dashes,
        strokeWidth: 2,
      })),
    [colors],
  );
  const { series, min, max } = plot;

  return (
    <>
      <View style={styles.chart}>
        <View style={styles.axis}>
          {axisLabels(min, max).map((label, index) => (
            <Text key={index} mono variant="note" maxFontSizeMultiplier={maxScale}>
              {label}
            </Text>
          ))}
        </View>
        <View
          role="img"
          aria-label={`Plot of ${series.map(({ label }) => label).join(', ')}`}
          style={styles.paper}
          onLayout={onLayout}
        >
          <Svg width={size.width} height={size.height} style={FLOATING}>
            <Line x2={size.width} y1={size.height / 2} y2={size.height / 2} stroke={colors.rule} />
            {series.map(({ label, values }, index) => (
              <Path key={label} d={tracePath(values, plot, size)} fill="none" {...pens[index]} />
            ))}
          </Svg>
        </View>
      </View>
      <ScrollView tabIndex={0} style={styles.legend}>
        <Row wrap gap="none">
          {series.map(({ label, latest }, index) => (
            <Row key={label} gap="xs" style={styles.entry}>
              <Svg aria-hidden width={24} height={4}>
                <Line x2={24} y1={2} y2={2} {...pens[index]} />
              </Svg>
              <Text
                mono
                variant="note"
                color="ink"
                maxFontSizeMultiplier={maxScale}
                style={styles.label}
              >
                {`${label} ${formatValue(latest)}`}
              </Text>
            </Row>
          ))}
        </Row>
      </ScrollView>
    </>
  );
}

const FLOATING = { position: 'absolute' } as const;

const styles = StyleSheet.create((theme) => ({
  panel: {
    gap: theme.space.xs,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
  },
  filled: { flex: 1.5, overflow: 'hidden' },
  beside: { flex: 1, borderBottomWidth: 0, borderLeftWidth: 1 },
  legend: { flexGrow: 0, maxHeight: '33%' },
  chart: { flex: 1, flexDirection: 'row', gap: theme.space.xs },
  axis: { minWidth: 56, alignItems: 'flex-end', justifyContent: 'space-between' },
  paper: { flex: 1, borderWidth: 1, borderColor: theme.colors.rule },
  entry: { width: { phone: '50%', tablet: 180 } },
  label: { flexShrink: 1 },
}));
