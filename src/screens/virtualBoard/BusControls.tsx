import { useState, type ReactElement } from 'react';
import { CENTRE_US, PULSE_RANGE_US } from '../../model/poses/pose';
import type { ServoTrouble } from '../../ports/virtualBoard';
import { Choice, Field, Row, Slider, type ChoiceOption } from '../../ui';
import { useApi, useTopic, useWiring } from '../useApi';

const TROUBLES: ChoiceOption<ServoTrouble>[] = [
  { value: 'none', label: 'Fine' },
  { value: 'heat', label: 'Hot' },
  { value: 'overload', label: 'Overloaded' },
  { value: 'unplugged', label: 'Unplugged' },
  { value: 'alone', label: 'Alone' },
];

/** What a person at the bench could do to bus servos. */
export function BusControls(): ReactElement | null {
  const { virtualBoard } = useApi();
  const { profile, scale } = useWiring();
  const { servoTrouble } = useTopic('virtualBoard.status');
  const first = useTopic('virtualBoard.horns', (horns) => horns[0]?.channel ?? 0);
  const [handUs, setHandUs] = useState(CENTRE_US);
  if (!profile.hasFeedback) return null;
  const label = `Turn servo ${first} by hand`;
  return (
    <>
      <Choice
        label={`Servo ${first} is`}
        options={TROUBLES}
        value={servoTrouble}
        onChange={virtualBoard.setServoTrouble}
      />
      <Field label={label} note="It gives way only while it is relaxed.">
        <Row>
          <Slider
            label={label}
            value={scale.show(handUs)}
            {...scale.range(PULSE_RANGE_US)}
            step={1}
            spokenUnit={scale.name}
            onChange={(value) => {
              setHandUs(scale.read(value));
              void virtualBoard.turnByHand(first, scale.read(value));
            }}
          />
        </Row>
      </Field>
    </>
  );
}
