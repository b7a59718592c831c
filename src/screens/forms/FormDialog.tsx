import { useState, type ReactElement } from 'react';
import { ConfirmDialog, Dialog, type DialogProps } from '../../ui';
import { useUnloadGuard } from '../navigation/useUnloadGuard';

/** A dialog that asks before closing throws edits away. */
export function FormDialog(props: DialogProps & { edited: boolean }): ReactElement {
  const { edited, onClose, ...dialog } = props;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Dialog {...dialog} onClose={edited ? () => setAsking(true) : onClose} />
      <DiscardDialog
        edited={edited}
        visible={asking}
        onClose={() => setAsking(false)}
        onConfirm={onClose}
      />
    </>
  );
}

interface DiscardDialogProps {
  /** While it is, closing or reloading the page asks first too. */
  edited: boolean;
  visible: boolean;
  onClose(): void;
  onConfirm(): void;
}

export function DiscardDialog({ edited, ...props }: DiscardDialogProps): ReactElement {
  useUnloadGuard(edited);
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
