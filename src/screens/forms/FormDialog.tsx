import { useState, type ReactElement } from 'react';
import { ConfirmDialog, Dialog, type DialogProps } from '../../ui';

/** A dialog that asks before closing throws edits away. */
export function FormDialog(props: DialogProps & { edited: boolean }): ReactElement {
  const { edited, onClose, ...dialog } = props;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Dialog {...dialog} onClose={edited ? () => setAsking(true) : onClose} />
      <DiscardDialog visible={asking} onClose={() => setAsking(false)} onConfirm={onClose} />
    </>
  );
}

export const DiscardDialog = (
  props: Pick<DialogProps, 'visible' | 'onClose'> & { onConfirm(): void },
): ReactElement => (
  <ConfirmDialog
    title="Discard changes?"
    message="What you changed here has not been saved."
    confirmLabel="Discard"
    cancelLabel="Keep editing"
    {...props}
  />
);
