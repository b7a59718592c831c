import { useState, type ReactElement } from 'react';
import type { Result } from '../../support/result';
import { TextField, type TextFieldProps } from '../../ui';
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

  async function confirm(): Promise<boolean> {
    const result = await onConfirm(typed);
    if (!result.ok) setFault(result.reason);
    return result.ok;
  }

  return (
    <FormDialog
      confirmsOnEnter
      {...{ title, confirmLabel, onClose }}
      form={{ edited: typed !== name }}
      onConfirm={confirm}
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
      />
    </FormDialog>
  );
}
