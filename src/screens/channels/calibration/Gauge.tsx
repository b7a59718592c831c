import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { degreesOf } from '../../../model/joints/angle';
import type { Joint } from '../../../model/joints/joint';
import { PULSE_RANGE_US } from '../../../model/poses/pose';
import type { Scale } from '../../../model/joints/scale';
import type { Range } from '../../../support/range';
import { Column, Row, Text, useTheme } from '../../../ui';

const MARGIN_PERCENT = 3;
const MIDDLE = { y1: 10, y2: 10 };
const SPREAD = { justifyContent: 'space-between' } as const;

function across(pulseUs: number): string {
  const fraction = (pulseUs - PULSE_RANGE_US.min) / (PULSE_RANGE_US.max - PULSE_RANGE_US.min);
  return `${MARGIN_PERCENT + fraction * (100 - 2 * MARGIN_PERCENT)}%`;
}

interface GaugeProps {
  joint: Joint;
  scale: Scale;
  positionUs: number;
  foundUs: Range;
}

/** Where the servo is, against the limits found so far. */
export function Gauge({ joint, scale, positionUs, foundUs }: GaugeProps): ReactElement {
  const { colors } = useTheme();
  const degrees =
    joint.angleScale && scale.name !== 'degrees' ? degreesOf(joint.angleScale, positionUs) : null;
  const band = ({ min, max }: Range) => ({ x1: across(min), x2: across(max), ...MIDDLE });
  return (
    <Column gap="xs">
      <Row align="baseline" style={SPREAD}>
        <Text variant="note" mono>
          {scale.show(foundUs.min)}
        </Text>
        <Text variant="title" mono role="status">
          {scale.label(positionUs)}
          {degrees !== null && ` ${Math.round(degrees)}°`}
        </Text>
        <Text variant="note" mono>
          {scale.show(foundUs.max)}
        </Text>
      </Row>
      <Svg aria-hidden width="100%" height={20}>
        <Line {...band(PULSE_RANGE_US)} stroke={colors.outline} strokeWidth={2} />
        <Line {...band(foundUs)} stroke={colors.trace} strokeWidth={6} />
        <Circle cx={across(positionUs)} cy={10} r={8} fill={colors.pad} stroke={colors.padEdge} />
      </Svg>
    </Column>
  );
}
