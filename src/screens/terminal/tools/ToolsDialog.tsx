import { useAtom } from 'jotai';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { Button, Choice, Column, Dialog, Divider, Row, Switch } from '../../../ui';
import { useApi, useTopic } from '../../useApi';
import { SendOptions } from '../compose/SendOptions';
import { useOptionsInTools } from '../useOptionsInTools';
import { modeAtom, requestAtom } from '../viewAtoms';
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
  const { recorder } = useApi();
  const [{ isHex, stamps }, change] = useAtom(requestAtom);
  const [mode, setMode] = useAtom(modeAtom);
  const isRecording = useTopic('recorder.current', Boolean);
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
            value={isHex}
            onChange={(isHex) => change({ isHex })}
          />
        </Column>
        <Column fill style={HALF}>
          <Choice
            label="Time stamps"
            options={STAMPS}
            value={stamps}
            onChange={(stamps) => change({ stamps })}
          />
        </Column>
      </Row>
      {optionsInTools && mode !== 'hex' && <SendOptions />}
      <Switch
        label="Send as hex"
        note="Bytes such as 55 AA 01, with no line ending"
        value={mode === 'hex'}
        onChange={(isOn) => setMode(isOn ? 'hex' : 'servo')}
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
