import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { report, Row, showError } from '../../../ui';
import { useApi } from '../../useApi';
import type { EditorProps } from '../editor/editorProps';
import { Tool } from '../Tool';
import { StepDialog } from './StepDialog';

/** What can be done to the selected step. It stays put, so a step can be tapped along the list. */
export function StepTools({ sequence, selection, select }: EditorProps): ReactElement {
  const { stepCount, selected } = sequence;
  const number = (selected?.index ?? 0) + 1;
  const { goTo, copyStep, moveStep, removeStep } = useApi().sequences;
  const [editing, setEditing] = useState(false);
  const move = (by: -1 | 1) => moveStep(selection, by).then(report);

  async function copy(): Promise<void> {
    const copied = await copyStep(selection);
    if (copied.ok) select(copied.value);
    else showError(copied.reason);
  }

  return (
    <Row role="group" aria-label={`Step ${number}`} gap="xs">
      <Tool icon={LocateFixed} label="Go to" onPress={() => goTo(selection).then(report)} />
      <Tool icon={Pencil} label="Edit" onPress={() => setEditing(true)} />
      <Tool icon={Copy} label="Copy" onPress={copy} />
      <Tool icon={ArrowUp} label="Up" disabled={number === 1} onPress={() => move(-1)} />
      <Tool icon={ArrowDown} label="Down" disabled={number === stepCount} onPress={() => move(1)} />
      <Tool icon={Trash} label="Delete" onPress={() => removeStep(selection).then(report)} />
      {editing && selected?.stepId === selection.stepId && (
        <StepDialog {...{ selected, stepCount }} onClose={() => setEditing(false)} />
      )}
    </Row>
  );
}
