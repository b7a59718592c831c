import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { nameOfJoint } from '../../model/joints/joint';
import { readTrim, showTrim } from '../../model/joints/refit';
import { listedChannels, type WiredJoint } from '../../model/joints/wiring';
import {
  Button,
  Column,
  Divided,
  FieldError,
  NumberInput,
  report,
  Row,
  Section,
  Text,
} from '../../ui';
import { useRow } from '../control/useRow';
import { useDrawing } from '../drawing/useDrawing';
import { StackScreen } from '../navigation/StackScreen';
import { useApi, useConnected, useWiring } from '../useApi';
import { useFault } from '../useFault';
import { StepKey } from './StepKey';

export function TrimScreen(): ReactElement {
  const { joints } = useApi();
  const connected = useConnected();
  const wiring = useWiring();
  const [atFirst] = useState(wiring);
  // A hidden mirror still has a horn.
  const rows = listedChannels(wiring).filter(({ joint, leader }) => !joint.hidden || leader);
  const firstTrimUs = ({ joint }: WiredJoint): number => atFirst.jointOf(joint.id).trimUs;
  const changed = rows.filter((wired) => wired.joint.trimUs !== firstTrimUs(wired));
  const revert = (): void =>
    changed.forEach((wired) =>
      joints.setTrim(wired.joint.channel, firstTrimUs(wired), true).then(report),
    );

  return (
    <StackScreen
      title="Trim"
      {...useDrawing()}
      actions={
        <Button
          variant="quiet"
          icon={Undo2}
          label="Revert"
          disabled={changed.length === 0}
          onPress={revert}
        />
      }
      footer={
        <Button
          variant="primary"
          label="Hold at reference"
          disabled={!connected}
          onPress={() => joints.holdForTrim().then(report)}
        />
      }
    >
      <Column padded>
        <Text variant="note">
          {connected ? 'Hold' : 'Connect a device and hold'} the joints at the centre of their
          travel, then step each until it sits true. Every pose, sequence and limit follows, and it
          is saved as you go.
        </Text>
      </Column>
      <Section flush>
        <Divided rowDp={86}>
          {rows.map((wired) => (
            <TrimRow key={wired.joint.id} wired={wired} />
          ))}
        </Divided>
      </Section>
    </StackScreen>
  );
}

function TrimRow({ wired }: { wired: WiredJoint }): ReactElement {
  const { joint, scale } = wired;
  const { joints } = useApi();
  const [fault, setFault] = useFault<string>();
  const isKnown = useRow(joint.channel, 'positionKnown');
  const subject = `${nameOfJoint(joint)} trim`;

  async function step(by: number, isRepeat: boolean): Promise<boolean> {
    const stepped = await joints.nudgeTrim(joint.channel, by, isRepeat);
    setFault(stepped.ok ? null : stepped.reason);
    return stepped.ok;
  }
  const key = (by: number): ReactElement => <StepKey {...{ subject, by, scale }} onStep={step} />;
  const remarks = [
    !isKnown && 'Not held',
    wired.isWheel && 'Until it stands still',
    scale.name === 'microseconds' ? scale.symbol : scale.name,
  ];

  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        <Text variant="strong" numberOfLines={1} style={styles.name} maxFontSizeMultiplier={1.3}>
          {nameOfJoint(joint)}
        </Text>
        <Text variant="note" numberOfLines={1} style={styles.remarks} maxFontSizeMultiplier={1.3}>
          {remarks.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <Row gap="xs" align="stretch">
        {key(-scale.step)}
        {key(-scale.fineStep)}
        <NumberInput
          decimal
          label={subject}
          value={showTrim(joint.trimUs, scale)}
          invalid={fault !== null}
          onFault={setFault}
          onCommit={(typed, cause) =>
            joints.setTrim(joint.channel, readTrim(typed, scale), cause === 'enter')
          }
          style={styles.input}
        />
        {key(scale.fineStep)}
        {key(scale.step)}
      </Row>
      {fault !== null && <FieldError message={fault} />}
    </Column>
  );
}

const styles = StyleSheet.create((theme, { fontScale }) => ({
  row: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  remarks: { flexShrink: 1 },
  input: { width: 24 + 48 * fontScale, _web: { paddingHorizontal: 0, textAlign: 'center' } },
}));
