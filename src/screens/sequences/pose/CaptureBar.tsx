import CircleDot from 'lucide-react-native/icons/circle-dot';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { report, Row, showError, showToast, Tool } from '../../../ui';
import { useApi, useConnected, useTopic, useUndoable } from '../../useApi';
import { CapturedChannels } from '../../control/posing';
import type { EditorProps } from '../editor/editorProps';
import { nextStepNumber } from '../sequenceWords';

export function CaptureBar({ sequence, selection, select }: EditorProps): ReactElement {
  const { id, selected } = sequence;
  const { poses, sequences } = useApi();
  const connected = useConnected();
  const captured = useTopic('control.captured');
  const showUndoable = useUndoable();
  const number = selected?.count === 1 ? selected.index + 1 : undefined;
  const poseName = number && selected?.poseName;
  const record = () => sequences.record(id).then(report);

  async function capture(): Promise<void> {
    const added = await sequences.capture(selection());
    if (added.ok) select(added.value.stepId);
    else showError(added.reason);
  }

  async function update(): Promise<void> {
    if (poseName) {
      const message = `Updated "${poseName}", and every step that uses it`;
      showUndoable(await poses.update(selected.step.poseId!), message);
    } else if (report(await sequences.teach(selection()))) {
      showToast(`Step ${number} now has this pose`);
    }
  }

  return (
    <>
      <CapturedChannels channels={captured} />
      <Row gap="xs">
        <Tool icon={CircleDot} label="Record" disabled={!connected} onPress={record} />
        <Tool
          icon={RefreshCw}
          label={number ? `Update ${poseName || number}` : 'Update'}
          disabled={!number}
          onPress={update}
        />
        <Tool
          primary
          icon={Plus}
          label={`Capture step ${nextStepNumber(sequence)}`}
          onPress={capture}
        />
      </Row>
    </>
  );
}
