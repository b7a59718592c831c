import type { ReactElement } from 'react';
import type { InputMode } from '../../model/terminal/savedCommand';
import { Choice } from '../../ui';

const MODES = [
  { value: 'servo', label: 'Servo' },
  { value: 'raw', label: 'Raw' },
  { value: 'hex', label: 'Hex' },
] as const;

const NOTES: Record<InputMode, string> = {
  servo: 'Every line is checked before the first is sent.',
  raw: 'Sent as it is. It escapes channel limits.',
  hex: 'Bytes written as 55 AA 01. They escape channel limits.',
};

interface ModeChoiceProps {
  value: InputMode;
  onChange(mode: InputMode): void;
}

export const ModeChoice = (props: ModeChoiceProps): ReactElement => (
  <Choice label="Send as" note={NOTES[props.value]} options={MODES} {...props} />
);
