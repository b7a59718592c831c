import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { StepList } from '../../../model/stepList';
import { traceChannel } from '../../../engine/library/sequences/traces';
import { useTheme } from '../../../ui';

/** Each lane is scaled to its own travel, but a twitch must not look like a full swing. */
const LEAST_SPAN_US = 200;
const LEAST_RULED_STEP_DP = 8;

const tenths = (dp: number): number => Math.round(dp * 10) / 10;

interface LanesProps {
  steps: StepList;
  /** The steps that are drawn: from the first index up to, but not including, the second. */
  fromIndex: number;
  toIndex: number;
  width: number;
  laneDp: number;
  /** The first step then starts from where the last one ends. */
  loops: boolean;
}

export const Lanes = memo(function Lanes(props: LanesProps) {
  const { steps, fromIndex, toIndex, width, laneDp, loops } = props;
  const drawn =
    toIndex - fromIndex === steps.length ? steps : StepList.of(steps.slice(fromIndex, toIndex));
  const { colors } = useTheme();
  const { durationMs } = drawn;
  const extents = [...steps.extents];
  const height = extents.length * laneDp;
  const startPose = {
    ...(loops && steps.poseAfter(steps.length - 1)),
    ...steps.poseAfter(fromIndex - 1),
  };

  const traces = extents.map(([channel, { minUs, maxUs }], lane) => {
    const perUs = (laneDp * 0.7) / Math.max(LEAST_SPAN_US, maxUs - minUs);
    const y = (pulseUs: number): number =>
      (lane + 0.5) * laneDp - (pulseUs - (minUs + maxUs) / 2) * perUs;
    const points = traceChannel(drawn, channel, { width, startPose });
    return points
      .map(({ x, pulseUs }, at) => `${at ? 'L' : 'M'}${tenths(x)} ${tenths(y(pulseUs))}`)
      .join('');
  });

  const sparse = drawn.length * LEAST_RULED_STEP_DP <= width;
  const stepRules = (sparse ? [...drawn].slice(1).map((_, at) => drawn.startMsOf(at + 1)) : []).map(
    (startMs) => `M${Math.round((startMs / (durationMs || 1)) * width) + 0.5} 0v${height}`,
  );
  const laneRules = extents.slice(1).map((_, lane) => `M0 ${(lane + 1) * laneDp + 0.5}h${width}`);

  return (
    <Svg width={width} height={height}>
      <Path d={[...stepRules, ...laneRules].join('')} stroke={colors.rule} strokeOpacity={0.6} />
      {traces.map((trace, lane) => (
        <Path
          key={lane}
          d={trace}
          fill="none"
          stroke={colors.trace}
          strokeWidth={drawn.length * 2 <= width ? 1.5 : 1}
          strokeLinejoin="bevel"
        />
      ))}
    </Svg>
  );
});
