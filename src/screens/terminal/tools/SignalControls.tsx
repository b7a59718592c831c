import { useAtomValue } from 'jotai';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import type { Result } from '../../../support/result';
import { Button, Column, report, Row, showToast, Switch, Text } from '../../../ui';
import { useEngine } from '../../useEngine';
import { ControlKeys } from '../compose/ControlKeys';
import { useConnected } from '../../connection/useConnected';

/** `onDone` makes way for the log, where the device's answer will show. */
export function SignalControls({ onDone }: { onDone(): void }): ReactElement {
  const { connection, terminal } = useEngine();
  const { signals } = terminal;
  const levels = useAtomValue(connection.signalsAtom);
  const disabled = !useConnected();

  async function pulse(played: Promise<Result>, notice: string): Promise<void> {
    onDone();
    if (report(await played)) showToast(notice);
  }

  return (
    <Column gap="xs">
      {disabled && <Text variant="note">Connect a device to use its keys and control lines.</Text>}
      <Row gap="none" wrap>
        <ControlKeys />
      </Row>
      <Row gap="xl">
        {(['dtr', 'rts'] as const).map((line) => (
          <Switch
            key={line}
            label={line.toUpperCase()}
            value={levels[line]}
            disabled={disabled}
            onChange={(on) => void signals.set({ [line]: on }).then(report)}
          />
        ))}
      </Row>
      <Row wrap>
        <Button
          grow
          icon={RotateCcw}
          label="Reset"
          disabled={disabled}
          onPress={() => void pulse(signals.reset(), 'Reset pulse sent')}
        />
        <Button
          grow
          label="Break"
          disabled={disabled}
          onPress={() => void pulse(signals.sendBreak(), 'Break sent')}
        />
      </Row>
    </Column>
  );
}
