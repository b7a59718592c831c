import Copy from 'lucide-react-native/icons/copy';
import Cpu from 'lucide-react-native/icons/cpu';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { Dialog, IconButton, ListRow, report, Row, showError, showToast } from '../../../ui';
import { StoreDialog } from '../../boardMemory/StoreDialog';
import { ExportSequenceDialog } from '../../files/ExportSequenceDialog';
import { NameDialog } from '../../forms/NameDialog';
import { useAppNavigation } from '../../navigation/routes';
import { PairingsRow } from '../../poses/mirroring';
import { PairingsDialog } from '../../poses/PairingsDialog';
import { TimelineButton } from '../../timeline/fromSteps';
import { useApi, useTopic, useUndoable, useWiring } from '../../useApi';
import { NAME_FIELD } from '../sequenceWords';
import { SelectDialog } from '../steps/rangeDialogs';
import type { EditorProps } from './editorProps';

type DialogName = 'menu' | 'rename' | 'export' | 'store' | 'select' | 'pairings';

export function TitleActions({
  onAddPoses,
  ...editor
}: EditorProps & { onAddPoses(): void }): ReactElement {
  const { sequence, selection } = editor;
  const { id, name, selected } = sequence;
  const { sequences } = useApi();
  const showUndoable = useUndoable();
  const canStore = useWiring().profile.memory !== null;
  const hasPoses = useTopic('poses.all', (poses) => poses.length > 0);
  const isPaired = useTopic('poses.pairings', (pairings) => pairings.length > 0);
  const navigation = useAppNavigation();
  const [open, setOpen] = useState<DialogName | null>(null);
  const close = (): void => setOpen(null);

  async function playFrom(): Promise<void> {
    close();
    report(await sequences.playFrom(selection()));
  }

  async function duplicate(): Promise<void> {
    close();
    const copy = await sequences.duplicate(id);
    if (!copy.ok) return showError(copy.reason);
    navigation.setParams({ id: copy.value.id });
    showToast(`Now editing the copy, "${copy.value.name}"`);
  }

  async function remove(): Promise<void> {
    navigation.goBack();
    showUndoable(await sequences.remove(id), `Deleted "${name}"`);
  }

  return (
    <Row gap="none">
      {hasPoses && <IconButton icon={ListPlus} label="Add poses" onPress={onAddPoses} />}
      <TimelineButton id={id} />
      <IconButton icon={EllipsisVertical} label="More" onPress={() => setOpen('menu')} />
      <Dialog flush visible={open === 'menu'} title={name} onClose={close}>
        {selected && (
          <ListRow icon={Play} title={`Play from step ${selected.index + 1}`} onPress={playFrom} />
        )}
        {sequence.stepCount > 0 && (
          <ListRow
            icon={ListChecks}
            title="Select steps"
            note="To copy, move, retime, reverse or mirror them."
            onPress={() => setOpen('select')}
          />
        )}
        {isPaired && <PairingsRow onPress={() => setOpen('pairings')} />}
        <ListRow icon={Pencil} title="Rename" onPress={() => setOpen('rename')} />
        <ListRow icon={Copy} title="Duplicate sequence" onPress={duplicate} />
        <ListRow icon={Share2} title="Export sequence" onPress={() => setOpen('export')} />
        {canStore && (
          <ListRow
            icon={Cpu}
            title="Store in the board"
            note="The robot can then play it with no phone."
            onPress={() => setOpen('store')}
          />
        )}
        <ListRow danger icon={Trash} title="Delete sequence" onPress={remove} />
      </Dialog>
      {open === 'export' && <ExportSequenceDialog sequenceId={id} onClose={close} />}
      {open === 'store' && <StoreDialog sequenceId={id} onClose={close} />}
      {open === 'select' && <SelectDialog {...editor} onClose={close} />}
      {open === 'pairings' && <PairingsDialog confirmLabel="Save" onClose={close} />}
      {open === 'rename' && (
        <NameDialog
          field={NAME_FIELD}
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
