import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Column, report, Row, showError, Tool, useCover } from '../../../ui';
import { useApi } from '../../useApi';
import type { EditorProps, Selected } from '../editor/editorProps';
import { describeRange } from '../sequenceWords';
import { RangeTools } from './RangeTools';
import type { FormName } from './SelectionForm';

interface StepToolsProps extends EditorProps {
  selected: Selected;
  onOpenForm(name: FormName): void;
}

/** What can be done to the selected steps. It stays put, so a step can be tapped along the list. */
export function StepTools({ selected, onOpenForm, ...editor }: StepToolsProps): ReactElement {
  const { sequence, selection, select } = editor;
  const { index, count, throughId } = selected;
  const { goTo, copySteps, moveSteps, removeSteps } = useApi().sequences;
  const move = (by: -1 | 1) => moveSteps(selection(), by).then(report);
  const isLast = index + count === sequence.stepCount;

  async function copy(): Promise<void> {
    const copied = await copySteps(selection());
    if (copied.ok) select(copied.value.stepId, copied.value.throughId);
    else showError(copied.reason);
  }

  return (
    <Column ref={useCover()} role="group" aria-label={describeRange(selected)} gap="xs">
      {throughId ? <RangeTools {...editor} selected={selected} /> : null}
      <Row gap="none">
        {throughId ? (
          <>
            <Tool icon={ListOrdered} label="Place" onPress={() => onOpenForm('place')} />
            <Tool icon={Timer} label="Retime" onPress={() => onOpenForm('retime')} />
          </>
        ) : (
          <>
            <Tool icon={LocateFixed} label="Go to" onPress={() => goTo(selection()).then(report)} />
            <Tool icon={Pencil} label="Edit" onPress={() => onOpenForm('step')} />
          </>
        )}
        <Tool icon={Copy} label="Copy" onPress={copy} />
        <Tool icon={ArrowUp} label="Up" disabled={index === 0} onPress={() => move(-1)} />
        <Tool icon={ArrowDown} label="Down" disabled={isLast} onPress={() => move(1)} />
        <Tool icon={Trash} label="Delete" onPress={() => removeSteps(selection()).then(report)} />
      </Row>
    </Column>
  );
}
