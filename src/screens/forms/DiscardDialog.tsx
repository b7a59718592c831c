import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../ui';

interface DiscardDialogProps {
  visible: boolean;
  onClose(): void;
  onConfirm(): void;
}

export const DiscardDialog = (props: DiscardDialogProps): ReactElement => (
  <ConfirmDialog
    danger
    title="Discard changes?"
    message="What you changed here has not been saved."
    confirmLabel="Discard"
    cancelLabel="Keep editing"
    {...props}
  />
);
