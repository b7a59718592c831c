import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { PlainText, PlainView, useTheme } from '../../../ui';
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
  const { colors, fonts } = useTheme();
  const style = {
    height: props.laneDp,
    lineHeight: props.laneDp,
    color: colors.muted,
    fontFamily: fonts.sans,
    fontSize: props.laneDp < 16 ? 10 : 12,
    textAlign: 'right',
  } as const;
  return (
    <PlainView style={{ maxWidth: 76 }}>
      {props.jointIds.map(wiring.jointOf).map(({ name, channel }) => (
        <PlainText key={channel} numberOfLines={1} allowFontScaling={false} style={style}>
          {name || channel}
        </PlainText>
      ))}
    </PlainView>
  );
}, isEqual);
