import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { Dialog, IconButton, ListRow, Row, showError, showToast } from '../../../ui';
import { ExportSequenceButton } from '../../files/ExportSequenceButton';
import { useAppNavigation } from '../../navigation/routes';
import { useEngine } from '../../useEngine';
import { NameDialog } from '../NameDialog';
import { useTransport } from '../playback/useTransport';
import type { EditorProps } from './useSelection';

export function TitleActions({ sequence, selection: { index } }: EditorProps): ReactElement {
  const { id, name, steps } = sequence;
  const { sequences } = useEngine();
  const navigation = useAppNavigation();
  const transport = useTransport(id);
  const [open, setOpen] = useState<'menu' | 'rename' | null>(null);
  const close = (): void => setOpen(null);

  function duplicate(): void {
    const copy = sequences.create(name, steps);
    if (!copy.ok) return showError(copy.reason);
    navigation.setParams({ id: copy.value.id });
    showToast(`Now editing the copy, "${copy.value.name}"`);
  }

  function remove(): void {
    navigation.goBack();
    showToast(`Deleted "${name}"`, { label: 'Undo', onPress: sequences.remove(id) });
  }

  return (
    <Row gap="none">
      <ExportSequenceButton sequenceId={id} />
      <IconButton icon={EllipsisVertical} label="More" onPress={() => setOpen('menu')} />
      <Dialog flush visible={open === 'menu'} title={name} onClose={close}>
        {index !== null && (
          <ListRow
            icon={Play}
            title={`Play from step ${index + 1}`}
            onPress={() => {
              close();
              transport.playFrom(index);
            }}
          />
        )}
        <ListRow icon={Pencil} title="Rename" onPress={() => setOpen('rename')} />
        <ListRow icon={Copy} title="Duplicate sequence" onPress={duplicate} />
        <ListRow danger icon={Trash} title="Delete sequence" onPress={remove} />
      </Dialog>
      {open === 'rename' && (
        <NameDialog
          title="Rename"
          name={name}
          confirmLabel="Save"
          onConfirm={(typed) => sequences.rename(id, typed)}
          onClose={close}
        />
      )}
    </Row>
  );
}
