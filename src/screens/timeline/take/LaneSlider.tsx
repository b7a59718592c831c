import type { ReactElement } from 'react';
import { mapRange } from '../../../model/joints/scale';
import { clamp } from '../../../support/range';
import { Column, report, Row, Slider, Text } from '../../../ui';
import { useApi, useTopic, useWiring } from '../../useApi';
import type { Lane } from '../desk';
import { laneScaleOf } from '../tools/laneScale';

/** `index` is its place among the armed lanes. */
export function LaneSlider({
  lane,
  name,
  range,
  rest,
  index,
}: Lane & { index: number }): ReactElement {
  const { perform } = useApi().timeline;
  const scale = laneScaleOf(lane, useWiring());
  const value = useTopic('timeline.armedValues', (values) => values[index] ?? rest);
  return (
    <Column gap="none" style={INSET}>
      <Row style={SPREAD}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text mono variant="note">
          {scale.label(value)}
        </Text>
      </Row>
      <Row>
        <Slider
          label={name}
          value={scale.show(value)}
          {...mapRange(range, scale.show)}
          step={scale.fineStep}
          origin={scale.show(rest)}
          spokenUnit={scale.name}
          onChange={(shown) => perform(lane, clamp(scale.read(shown), range)).then(report)}
        />
      </Row>
    </Column>
  );
}

const INSET = { paddingHorizontal: 8, paddingTop: 4 };
const SPREAD = { justifyContent: 'space-between', paddingHorizontal: 4 } as const;
