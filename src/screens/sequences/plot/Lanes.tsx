import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Step } from '../../../core/model/sequence';
import { extentsOf, poseAfter, summarise } from '../../../core/sequences/analyse';
import { traceChannel } from '../../../core/sequences/traces';
import { useTheme } from '../../../ui';

/** Each lane is scaled to its own travel, but a twitch must not look like a full swing. */
const LEAST_SPAN_US = 200;
const LEAST_RULED_STEP_DP = 8;

interface LanesProps {
  steps: readonly Step[];
  width: number;
  laneDp: number;
  /** The first step then starts from where the last one ends. */
  loops: boolean;
}

export const Lanes = memo(function Lanes({ steps, width, laneDp, loops }: LanesProps) {
  const { colors } = useTheme();
  const { startsMs, durationMs } = summarise(steps);
  const extents = [...extentsOf(steps)];
  const height = extents.length * laneDp;
  const startPose = loops ? poseAfter(steps, steps.length - 1) : {};

  const traces = extents.map(([channel, { minUs, maxUs }], lane) => {
    const perUs = (laneDp * 0.7) / Math.max(LEAST_SPAN_US, maxUs - minUs);
    const y = (pulseUs: number): number =>
      (lane + 0.5) * laneDp - (pulseUs - (minUs + maxUs) / 2) * perUs;
    const points = traceChannel(steps, channel, { width, startPose });
    return `M${points.map(({ x, pulseUs }) => `${x.toFixed(1)} ${y(pulseUs).toFixed(1)}`).join('L')}`;
  });

  const sparse = steps.length * LEAST_RULED_STEP_DP <= width;
  const stepRules = (sparse ? startsMs.slice(1, -1) : []).map(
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
          strokeWidth={sparse ? 1.75 : 1}
          strokeLinejoin="bevel"
        />
      ))}
    </Svg>
  );
});
