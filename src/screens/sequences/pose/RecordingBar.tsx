import { useState, type ReactElement } from 'react';
import { Button, Column, ConfirmDialog, Row, showError, showToast, Tag, Text } from '../../../ui';
import { useEngine } from '../../useEngine';
import { countOf } from '../../wording';
import type { EditorProps } from '../editor/useSelection';

const INSET = { padding: 4 };

export function RecordingBar(props: EditorProps & { moveCount: number }): ReactElement {
  const { sequence, selection, moveCount } = props;
  const { takes } = useEngine();
  const [asking, setAsking] = useState(false);

  function finish(): void {
    const added = takes.finish();
    if (!added.ok) return showError(added.reason);
    selection.select(sequence.steps.length + added.value - 1);
    showToast(`Added ${countOf(added.value, 'step')}`);
  }

  return (
    <Column gap="sm" style={INSET}>
      <Row>
        <Tag label="Recording" color="danger" />
        <Text mono>{countOf(moveCount, 'move')}</Text>
      </Row>
      <Text variant="note">Move the sliders or send over UDP. Time starts at the first move.</Text>
      <Row wrap>
        <Button
          label="Discard"
          onPress={() => (moveCount > 0 ? setAsking(true) : takes.discard())}
        />
        <Button grow variant="primary" label="Finish recording" onPress={finish} />
      </Row>
      <ConfirmDialog
        danger
        visible={asking}
        title="Discard the recording?"
        message="This cannot be undone."
        confirmLabel="Discard"
        cancelLabel="Keep recording"
        onClose={() => setAsking(false)}
        onConfirm={takes.discard}
      />
    </Column>
  );
}
