import { useState, type ReactElement } from 'react';
import { Dialog, type DialogProps } from '../../ui';
import { DiscardDialog } from './DiscardDialog';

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
