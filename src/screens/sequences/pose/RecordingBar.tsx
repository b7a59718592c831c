import { useState, type ReactElement } from 'react';
import { Button, Column, ConfirmDialog, Row, showError, showToast, Tag, Text } from '../../../ui';
import { useApi, useTopic } from '../../useApi';
import { countOf } from '../../wording';
import type { EditorProps } from '../editor/editorProps';

const INSET = { padding: 4 };

export function RecordingBar({ sequence, select }: EditorProps): ReactElement {
  const moveCount = useTopic('sequences.take')?.moveCount ?? 0;
  const { sequences } = useApi();
  const [asking, setAsking] = useState(false);
  const discard = () => sequences.discardTake();

  async function finish(): Promise<void> {
    const added = await sequences.finishTake(sequence.id);
    if (!added.ok) return showError(added.reason);
    select(added.value.lastStepId);
    showToast(`Added ${countOf(added.value.stepCount, 'step')}`);
  }

  return (
    <Column gap="sm" style={INSET}>
      <Row>
        <Tag label="Recording" color="danger" />
        <Text mono>{countOf(moveCount, 'move')}</Text>
      </Row>
      <Text variant="note" maxFontSizeMultiplier={1.3}>
        Move the sliders or send over UDP. Time starts at the first move.
      </Text>
      <Row wrap>
        <Button label="Discard" onPress={moveCount > 0 ? () => setAsking(true) : discard} />
        <Button
          grow
          variant="primary"
          label="Finish"
          aria-label="Finish recording"
          onPress={finish}
        />
      </Row>
      <ConfirmDialog
        visible={asking}
        title="Discard the recording?"
        message="This cannot be undone."
        confirmLabel="Discard"
        cancelLabel="Keep recording"
        onClose={() => setAsking(false)}
        onConfirm={discard}
      />
    </Column>
  );
}
