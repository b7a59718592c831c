import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import type { Result } from '../../../support/result';
import { Button, Column, report, Row, showToast, Switch, Text } from '../../../ui';
import { useApi, useConnected, useTopic } from '../../useApi';
import { ControlKeys } from '../compose/ControlKeys';

/** `onDone` makes way for the log, where the device's answer will show. */
export function SignalControls({ onDone }: { onDone(): void }): ReactElement {
  const { terminal } = useApi();
  const levels = useTopic('terminal.signals');
  const disabled = !useConnected();

  async function pulse(played: Promise<Result>, notice: string): Promise<void> {
    onDone();
    if (report(await played)) showToast(notice);
  }

  return (
    <Column gap="xs">
      {disabled && <Text variant="note">Connect a device to use its keys and control lines.</Text>}
      <Row gap="none" wrap>
        <ControlKeys names={['Ctrl-C', 'Ctrl-D', 'Esc', 'Tab']} />
      </Row>
      <Row gap="xl">
        {(['dtr', 'rts'] as const).map((line) => (
          <Switch
            key={line}
            label={line.toUpperCase()}
            value={levels[line]}
            disabled={disabled}
            onChange={(on) => void terminal.setSignal(line, on).then(report)}
          />
        ))}
      </Row>
      <Row wrap>
        <Button
          grow
          icon={RotateCcw}
          label="Reset"
          disabled={disabled}
          onPress={() => void pulse(terminal.reset(), 'Reset pulse sent')}
        />
        <Button
          grow
          label="Break"
          disabled={disabled}
          onPress={() => void pulse(terminal.sendBreak(), 'Break sent')}
        />
      </Row>
    </Column>
  );
}
