import type { ReactElement } from 'react';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Choice, type ChoiceProps } from '../controls/Choice';
import { Dialog, type DialogProps } from './Dialog';

type Asking = Pick<DialogProps, 'visible' | 'onClose'>;

interface ConfirmDialogProps extends Asking {
  title: string;
  message: string;
  /** A verb, such as "Discard". */
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
}

/** Asks before something is lost. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { message, confirmLabel, cancelLabel = 'Cancel', onConfirm, ...dialog } = props;
  const actions = (
    <>
      <Button label={cancelLabel} variant="quiet" onPress={dialog.onClose} />
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
    </>
  );
  return (
    <Dialog {...dialog} actions={actions}>
      <Text>{message}</Text>
    </Dialog>
  );
}

/** A list that closes as soon as one of it is picked. */
export function ChoiceDialog<Value>(props: ChoiceProps<Value> & Asking): ReactElement {
  const { visible, onClose, ...choice } = props;
  function pick(value: Value): void {
    choice.onChange(value);
    onClose();
  }
  return (
    <Dialog title={choice.label} {...{ visible, onClose }}>
      <Choice hideLabel layout="list" {...choice} onChange={pick} />
    </Dialog>
  );
}
