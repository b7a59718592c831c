import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../ui';
import { useUnloadGuard } from '../navigation/useUnloadGuard';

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
      danger
      title="Discard changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
