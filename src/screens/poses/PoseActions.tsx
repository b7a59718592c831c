import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import type { NamedPose } from '../../model/poses/namedPose';
import { ok } from '../../support/result';
import { Dialog, IconButton, ListRow, Row, showError } from '../../ui';
import { DrawingToggle } from '../drawing/useDrawing';
import { useAppNavigation } from '../navigation/routes';
import { useApi, useUndoable } from '../useApi';
import { JointsDialog } from './JointsDialog';
import { MIRROR_ICON, PairingsRow, useMirroring } from './mirroring';
import { PoseNameDialog } from './PoseNameDialog';

export function PoseActions({ pose }: { pose: NamedPose }): ReactElement {
  const { id, name } = pose;
  const { poses } = useApi();
  const showUndoable = useUndoable();
  const navigation = useAppNavigation();
  const [open, setOpen] = useState<'menu' | 'rename' | 'joints' | null>(null);
  const close = (): void => setOpen(null);
  const closeAnd = (act: () => void) => (): void => {
    close();
    act();
  };

  const mirroring = useMirroring(async () => {
    const image = await poses.mirror(id);
    if (!image.ok) return showError(image.reason);
    navigation.goBack();
    showUndoable(ok(image.value.undo), `Saved "${image.value.name}"`);
  });

  async function rename(typed: string): ReturnType<typeof poses.rename> {
    const renamed = await poses.rename(id, typed);
    if (renamed.ok) showUndoable(renamed, `Renamed "${name}"`);
    return renamed;
  }

  async function remove(): Promise<void> {
    navigation.goBack();
    showUndoable(
      await poses.remove(id),
      `Deleted "${name}". Steps that used it keep their values.`,
    );
  }

  return (
    <Row gap="none">
      <DrawingToggle />
      <IconButton icon={EllipsisVertical} label="More" onPress={() => setOpen('menu')} />
      <Dialog flush visible={open === 'menu'} title={name} onClose={close}>
        <ListRow icon={Pencil} title="Rename" onPress={() => setOpen('rename')} />
        <ListRow icon={ListChecks} title="Choose its channels" onPress={() => setOpen('joints')} />
        <ListRow
          icon={MIRROR_ICON}
          title="Make a mirrored copy"
          onPress={closeAnd(mirroring.start)}
        />
        <PairingsRow onPress={closeAnd(mirroring.review)} />
        <ListRow danger icon={Trash} title="Delete pose" onPress={remove} />
      </Dialog>
      {open === 'rename' && (
        <PoseNameDialog title="Rename" name={name} onConfirm={rename} onClose={close} />
      )}
      {open === 'joints' && <JointsDialog pose={pose} onClose={close} />}
      {mirroring.dialog}
    </Row>
  );
}
