import type { ReactElement } from 'react';
import { POSITION_UNITS, toPulseUs, unitLabel, type PositionUnit } from '../../model/positionUnits';
import { PULSE_RANGE_US } from '../../model/pose';
import { isWithin, type Range } from '../../support/check';
import { Choice, Section, Text } from '../../ui';
import type { ImportFlow } from './useImport';

function describePulses({ min, max }: Range, unit: PositionUnit): string {
  const ends = [toPulseUs(min, unit), toPulseUs(max, unit)];
  const fits = ends.every((pulseUs) => isWithin(pulseUs, PULSE_RANGE_US));
  return `${ends.join(' to ')} µs${fits ? '' : ': out of range'}`;
}

export function UnitQuestion({ positions, choice, busy, choose }: ImportFlow): ReactElement | null {
  if (!positions) return null;
  const options = POSITION_UNITS.map((value) => ({
    value,
    label: unitLabel(value),
    note: describePulses(positions, value),
  }));
  return (
    <Section title="Unit">
      <Text>
        The positions run from {positions.min} to {positions.max}, but Blender names no unit. Which
        did you use?
      </Text>
      <Choice
        hideLabel
        label="Unit"
        layout="list"
        options={options}
        value={choice.unit}
        disabled={busy}
        onChange={(unit) => void choose({ unit })}
      />
    </Section>
  );
}
