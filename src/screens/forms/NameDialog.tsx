import { useRef, useState, type ReactElement } from 'react';
import type { Result } from '../../support/result';
import { Button, TextField, type TextFieldProps } from '../../ui';
import { FormDialog } from './FormDialog';

export interface NameDialogProps {
  field: Pick<TextFieldProps, 'label' | 'placeholder' | 'note'>;
  title: string;
  name: string;
  confirmLabel: string;
  /** A refusal is shown beside the field, and the dialog stays. */
  onConfirm(name: string): Promise<Result<unknown>>;
  onClose(): void;
}

export function NameDialog(props: NameDialogProps): ReactElement {
  const { title, name, confirmLabel, onConfirm, onClose } = props;
  const [typed, setTyped] = useState(name);
  const [fault, setFault] = useState<string | null>(null);
  const isConfirming = useRef(false);

  async function confirm(): Promise<void> {
    if (isConfirming.current) return;
    isConfirming.current = true;
    const result = await onConfirm(typed);
    isConfirming.current = result.ok;
    if (result.ok) onClose();
    else setFault(result.reason);
  }

  return (
    <FormDialog
      {...{ title, onClose }}
      edited={typed !== name}
      actions={<Button variant="primary" label={confirmLabel} onPress={confirm} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        {...props.field}
        value={typed}
        error={fault}
        onChangeText={(text) => {
          setTyped(text);
          setFault(null);
        }}
        onSubmitEditing={confirm}
      />
    </FormDialog>
  );
}
