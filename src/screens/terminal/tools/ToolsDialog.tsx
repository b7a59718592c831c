import { useAtom, useAtomValue } from 'jotai';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { Button, Choice, Column, Dialog, Divider, Row, Switch } from '../../../ui';
import { useEngine } from '../../useEngine';
import { SendOptions } from '../compose/SendOptions';
import { useOptionsInTools } from '../useOptionsInTools';
import { formatAtom } from '../viewAtoms';
import { RecordingsDialog } from './RecordingsDialog';
import { SignalControls } from './SignalControls';

const VIEWS = [
  { value: false, label: 'Text' },
  { value: true, label: 'Hex' },
];
const STAMPS = [
  { value: 'clock', label: 'Clock' },
  { value: 'delta', label: 'Delta' },
] as const;

export function ToolsDialog({ onClose }: { onClose(): void }): ReactElement {
  const { terminal } = useEngine();
  const { recorder } = terminal;
  const [format, setFormat] = useAtom(formatAtom);
  const mode = useAtomValue(terminal.modeAtom);
  const isRecording = useAtomValue(recorder.isRecordingAtom);
  const optionsInTools = useOptionsInTools();
  const [isListOpen, setListOpen] = useState(false);

  if (isListOpen) return <RecordingsDialog onClose={onClose} />;
  return (
    <Dialog title="Tools" onClose={onClose}>
      <Row gap="md" wrap>
        <Column fill style={HALF}>
          <Choice
            label="Show as"
            options={VIEWS}
            value={format.isHex}
            onChange={(isHex) => setFormat({ ...format, isHex })}
          />
        </Column>
        <Column fill style={HALF}>
          <Choice
            label="Time stamps"
            options={STAMPS}
            value={format.stamps}
            onChange={(stamps) => setFormat({ ...format, stamps })}
          />
        </Column>
      </Row>
      {optionsInTools && mode !== 'hex' && <SendOptions />}
      <Switch
        label="Send as hex"
        note="Bytes such as 55 AA 01, with no line ending"
        value={mode === 'hex'}
        onChange={terminal.setHex}
      />
      <Divider />
      <SignalControls onDone={onClose} />
      <Divider />
      <Row wrap>
        <Button
          grow
          icon={CircleDot}
          label="Record"
          disabled={isRecording}
          onPress={() => {
            void recorder.start();
            onClose();
          }}
        />
        <Button grow icon={FolderOpen} label="Recordings" onPress={() => setListOpen(true)} />
      </Row>
    </Dialog>
  );
}

const HALF = { minWidth: 140 };
