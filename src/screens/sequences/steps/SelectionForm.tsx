import { useState, type ReactNode } from 'react';
import type { StepRef } from '../../../api/sequences';
import type { EditorProps, Selected } from '../editor/editorProps';
import { PlaceDialog, RetimeDialog } from './rangeDialogs';
import { StepDialog } from './StepDialog';

const FORMS = { step: StepDialog, retime: RetimeDialog, place: PlaceDialog };
export type FormName = keyof typeof FORMS;

interface SelectionFormProps {
  selection: StepRef;
  name: FormName;
  sequence: EditorProps['sequence'] | null | undefined;
  onClose(): void;
}

/** Once open it stays, with what was typed, even if another page deletes its steps or their sequence. */
export function SelectionForm({
  name,
  sequence,
  selection,
  onClose,
}: SelectionFormProps): ReactNode {
  const [opened, setOpened] = useState<Selected>();
  const { selected, stepCount = 0 } = sequence ?? {};
  const isUpToDate =
    selected?.stepId === selection.stepId && selected.throughId === selection.throughId;
  if (!opened && isUpToDate) setOpened(selected);
  const Form = FORMS[name];
  return opened && <Form selected={opened} isGone={!selected} {...{ stepCount, onClose }} />;
}
