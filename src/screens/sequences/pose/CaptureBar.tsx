import CircleDot from 'lucide-react-native/icons/circle-dot';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { report, Row, showError, showToast, Text } from '../../../ui';
import { useApi, useConnected, useTopic } from '../../useApi';
import { LiveSwitch } from '../../control/MoveControls';
import { listChannels } from '../../wording';
import type { EditorProps } from '../editor/editorProps';
import { Tool } from '../Tool';

const FILL = { flex: 1 };
const INSET = { paddingHorizontal: 8 };

export function CaptureBar({ sequence, selection, select }: EditorProps): ReactElement {
  const { id, stepCount, selected } = sequence;
  const { sequences } = useApi();
  const connected = useConnected();
  const captured = useTopic('control.captured');
  const number = selected && selected.index + 1;
  const record = () => sequences.record(id).then(report);

  async function capture(): Promise<void> {
    const added = await sequences.capture(selection);
    if (added.ok) select(added.value);
    else showError(added.reason);
  }

  async function update(): Promise<void> {
    if (report(await sequences.teach(selection))) showToast(`Step ${number} now has this pose`);
  }

  return (
    <>
      <Row gap="lg" style={INSET}>
        <Text variant="note" style={FILL}>
          {captured.length > 0
            ? `Captures ${listChannels(captured)}`
            : 'Move a slider or switch on a channel'}
        </Text>
        <LiveSwitch />
      </Row>
      <Row gap="xs">
        <Tool icon={CircleDot} label="Record" disabled={!connected} onPress={record} />
        <Tool
          icon={RefreshCw}
          label={number ? `Update ${number}` : 'Update'}
          disabled={!number}
          onPress={update}
        />
        <Tool
          primary
          icon={Plus}
          label={`Capture step ${(number ?? stepCount) + 1}`}
          onPress={capture}
        />
      </Row>
    </>
  );
}
