import { useAtom } from 'jotai';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { Button, Choice, Column, Dialog, Divider, Fold, Row, Switch } from '../../../ui';
import { useApi, useTopic } from '../../useApi';
import { SendOptions } from '../compose/SendOptions';
import { useOptionsInTools } from '../useOptionsInTools';
import { requestAtom, sendsHexAtom } from '../viewAtoms';
import { PaceFields } from './PaceFields';
import { RecordingsDialog } from './RecordingsDialog';
import { SendFileDialog } from './SendFileDialog';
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
  const [{ isHex, stamps, hasRoutine }, change] = useAtom(requestAtom);
  const [sendsHex, setSendsHex] = useAtom(sendsHexAtom);
  const isRecording = useTopic('recorder.current', Boolean);
  const optionsInTools = useOptionsInTools();
  const isPolled = useTopic('log.totals', (totals) => totals.hasRoutine);
  const [tool, setTool] = useState<'recordings' | 'file' | 'delays' | null>(null);

  if (tool === 'recordings') return <RecordingsDialog onClose={onClose} />;
  if (tool === 'file') return <SendFileDialog onClose={onClose} />;
  if (tool === 'delays') {
    return (
      <Dialog key={tool} title="Delays" onClose={onClose}>
        <PaceFields />
      </Dialog>
    );
  }
  return (
    <Dialog flush title="Tools" onClose={onClose}>
      <Column padded>
        <Row gap="md" wrap align="flex-start">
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
        {isPolled && (
          <Switch
            label="Show feedback polling"
            value={hasRoutine}
            onChange={(hasRoutine) => change({ hasRoutine })}
          />
        )}
        {optionsInTools && !sendsHex && <SendOptions isLabelled />}
        <Switch
          label="Send as hex"
          note="Bytes such as 55 AA 01, with no line ending"
          value={sendsHex}
          onChange={setSendsHex}
        />
        <Row wrap>
          <Button grow icon={FileUp} label="Send a file" onPress={() => setTool('file')} />
          <Button grow icon={Timer} label="Delays" onPress={() => setTool('delays')} />
        </Row>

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
          <Button grow icon={FolderOpen} label="Recordings" onPress={() => setTool('recordings')} />
        </Row>
      </Column>
      <Divider />
      <Fold title="Keys and control lines" note="Ctrl-C, DTR, RTS, reset and break.">
        <SignalControls onDone={onClose} />
      </Fold>
    </Dialog>
  );
}

const HALF = { minWidth: 136 };
