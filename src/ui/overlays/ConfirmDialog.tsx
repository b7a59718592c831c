import type { ReactElement } from 'react';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Pick<DialogProps, 'visible' | 'title' | 'onClose'> {
  message: string;
  /** A verb, such as "Discard". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  onConfirm(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { message, confirmLabel, cancelLabel = 'Cancel', danger, onConfirm, ...dialog } = props;
  const actions = (
    <>
      <Button label={cancelLabel} variant="quiet" onPress={dialog.onClose} />
      <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} onPress={onConfirm} />
    </>
  );
  return (
    <Dialog {...dialog} actions={actions}>
      <Text>{message}</Text>
    </Dialog>
  );
}
