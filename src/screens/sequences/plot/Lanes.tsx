import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { Text, useTheme } from '../../../ui';
import { useWiring } from '../../useApi';

interface LanesProps {
  traces: string[];
  rulesX: number[];
  width: number;
  laneDp: number;
}

export const Lanes = memo(function Lanes({ traces, rulesX, width, laneDp }: LanesProps) {
  const { colors } = useTheme();
  const height = traces.length * laneDp;
  const stepRules = rulesX.map((x) => `M${x + 0.5} 0v${height}`);
  const laneRules = traces.slice(1).map((_, lane) => `M0 ${(lane + 1) * laneDp + 0.5}h${width}`);
  const pen = { fill: 'none', stroke: colors.trace, strokeWidth: rulesX.length > 0 ? 1.5 : 1 };
  return (
    <Svg width={width} height={height}>
      <Path d={[...stepRules, ...laneRules].join('')} stroke={colors.rule} strokeOpacity={0.6} />
      {traces.map((trace, lane) => (
        <Path key={lane} d={trace} strokeLinejoin="bevel" {...pen} />
      ))}
    </Svg>
  );
});

export const LaneLabels = memo(function LaneLabels(props: { jointIds: number[]; laneDp: number }) {
  const wiring = useWiring();
  return (
    <View style={styles.labels}>
      {props.jointIds.map(wiring.jointOf).map(({ name, channel }) => (
        <Text
          key={channel}
          color="muted"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.label(props.laneDp)}
        >
          {name || channel}
        </Text>
      ))}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  labels: { maxWidth: 76 },
  label: (height: number) => ({
    height,
    lineHeight: height,
    fontSize: height < 16 ? 10 : 12,
    textAlign: 'right',
  }),
});
