import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, ConfirmDialog, Dialog, SubmitContext, type DialogProps } from '../../ui';
import { useUnloadGuard } from '../navigation/useUnloadGuard';

interface FormDialogProps extends Pick<DialogProps, 'title' | 'flush' | 'children' | 'onClose'> {
  form: { edited: boolean; validate?(): boolean };
  confirmLabel?: string;
  /** Says whether it worked. If not, the dialog stays, with what was typed. */
  onConfirm(): boolean | Promise<boolean>;
  /** On a phone too, where that key is otherwise the way to put the keyboard away. */
  confirmsOnEnter?: boolean;
  /** Goes before the main button. */
  aside?: ReactNode;
}

/** A dialog that is confirmed once, and asks before closing throws edits away. */
export function FormDialog({
  form,
  confirmLabel = 'Save',
  onConfirm,
  confirmsOnEnter = Platform.OS === 'web',
  aside,
  onClose,
  children,
  ...dialog
}: FormDialogProps): ReactElement {
  const { edited } = form;
  const [asking, setAsking] = useState(false);
  const [isBusy, setBusy] = useState(false);
  // A second press can come before the button is drawn disabled.
  const isConfirming = useRef(false);

  async function confirm(): Promise<void> {
    if (isConfirming.current || form.validate?.() === false) return;
    isConfirming.current = true;
    setBusy(true);
    if (await onConfirm()) return onClose();
    isConfirming.current = false;
    setBusy(false);
  }
  const actions = (
    <>
      {aside}
      <Button variant="primary" label={confirmLabel} disabled={isBusy} onPress={confirm} />
    </>
  );

  return (
    <>
      <Dialog {...dialog} actions={actions} onClose={edited ? () => setAsking(true) : onClose}>
        <SubmitContext value={confirmsOnEnter ? confirm : undefined}>{children}</SubmitContext>
      </Dialog>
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
