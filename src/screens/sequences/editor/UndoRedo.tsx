import { useAtomValue } from 'jotai';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { IconButton, Row } from '../../../ui';
import { useEngine } from '../../useEngine';

export function UndoRedo({ id }: { id: string }): ReactElement {
  const { sequences } = useEngine();
  const history = useAtomValue(sequences.historyAtom)[id];
  return (
    <Row gap="none">
      <IconButton
        icon={Undo}
        label="Undo edit"
        disabled={!history?.undo.length}
        onPress={() => sequences.undo(id)}
      />
      <IconButton
        icon={Redo}
        label="Redo edit"
        disabled={!history?.redo.length}
        onPress={() => sequences.redo(id)}
      />
    </Row>
  );
}
