import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Dialog, ListRow, report, showToast } from '../../ui';
import { useExport } from '../files/useExport';
import { NameDialog } from '../forms/NameDialog';
import { useApi, useUndoable } from '../useApi';

export const ROBOT_NAME_FIELD = { label: 'Robot name', placeholder: 'Arm, Hexapod…' };

interface RobotMenuProps {
  id: string;
  name: string;
  onClose(): void;
}

export function RobotMenu({ id, name, onClose }: RobotMenuProps): ReactElement {
  const { robots } = useApi();
  const exportFile = useExport();
  const offerUndo = useUndoable();
  const [isRenaming, setRenaming] = useState(false);
  const closing = (act: () => unknown) => (): void => {
    onClose();
    act();
  };

  async function duplicate(): Promise<void> {
    const copy = await robots.duplicate(id);
    if (copy.ok) showToast(`Made ${copy.value}`);
    report(copy);
  }
  const remove = async (): Promise<boolean> =>
    offerUndo(await robots.remove(id), `Deleted ${name}`);

  if (isRenaming) {
    return (
      <NameDialog
        {...{ name, onClose }}
        title="Rename robot"
        field={ROBOT_NAME_FIELD}
        confirmLabel="Rename"
        onConfirm={(typed) => robots.rename(id, typed)}
      />
    );
  }
  return (
    <Dialog flush title={name} onClose={onClose}>
      <ListRow icon={Pencil} title="Rename" onPress={() => setRenaming(true)} />
      <ListRow icon={Copy} title="Duplicate" onPress={closing(duplicate)} />
      <ListRow
        icon={Share2}
        title="Export"
        note="As a rig file, without this device's settings."
        onPress={closing(() => exportFile({ format: 'rig', robotId: id }))}
      />
      <ListRow danger icon={Trash} title="Delete" onPress={closing(remove)} />
    </Dialog>
  );
}
