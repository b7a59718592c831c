import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { goToStep } from '../../../engine/player/goToStep';
import type { Result } from '../../../support/result';
import { report, Row } from '../../../ui';
import { useEngine } from '../../useEngine';
import type { EditorProps } from '../editor/useSelection';
import { Tool } from '../Tool';
import { StepDialog } from './StepDialog';

/** What can be done to the selected step. It stays put, so a step can be tapped along the list. */
export function StepTools(props: EditorProps & { index: number }): ReactElement {
  const { sequence, selection, index } = props;
  const { id, steps } = sequence;
  const engine = useEngine();
  const { sequences } = engine;
  const [editing, setEditing] = useState(false);

  const follow = (edit: Result, toIndex: number): void => {
    if (report(edit)) selection.select(toIndex);
  };
  const moveTo = (toIndex: number): void => follow(sequences.moveStep(id, index, toIndex), toIndex);

  return (
    <Row role="group" aria-label={`Step ${index + 1}`} gap="xs">
      <Tool
        icon={LocateFixed}
        label="Go to"
        onPress={() => report(goToStep(engine, steps, index))}
      />
      <Tool icon={Pencil} label="Edit" onPress={() => setEditing(true)} />
      <Tool
        icon={Copy}
        label="Copy"
        onPress={() => follow(sequences.duplicateStep(id, index), index + 1)}
      />
      <Tool icon={ArrowUp} label="Up" disabled={index === 0} onPress={() => moveTo(index - 1)} />
      <Tool
        icon={ArrowDown}
        label="Down"
        disabled={index === steps.length - 1}
        onPress={() => moveTo(index + 1)}
      />
      <Tool icon={Trash} label="Delete" onPress={() => report(sequences.removeStep(id, index))} />
      {editing && <StepDialog {...props} onClose={() => setEditing(false)} />}
    </Row>
  );
}
