import { useState, type ReactElement } from 'react';
import { nameOfJoint } from '../../model/joints/joint';
import type { NamedPose } from '../../model/poses/namedPose';
import { steerableChannels } from '../../model/joints/wiring';
import { Checklist, Text } from '../../ui';
import { FormDialog } from '../forms/FormDialog';
import { useApi, useUndoable, useWiring } from '../useApi';

/** Which joints a pose moves. */
export function JointsDialog({
  pose,
  onClose,
}: {
  pose: NamedPose;
  onClose(): void;
}): ReactElement {
  const { poses } = useApi();
  const showUndoable = useUndoable();
  const wiring = useWiring();
  const saved = Object.keys(pose.values).map(Number);
  const [edited, setEdited] = useState<number[] | null>(null);
  const chosen = edited ?? saved;
  const offered = [
    ...new Set([...steerableChannels(wiring).map(({ joint }) => joint.id), ...saved]),
  ]
    .map(wiring.jointOf)
    .sort((a, b) => a.channel - b.channel);

  const save = async (): Promise<boolean> =>
    showUndoable(await poses.chooseJoints(pose.id, chosen), `Updated "${pose.name}"`);

  return (
    <FormDialog
      title="Choose its channels"
      form={{ edited: edited !== null }}
      onConfirm={save}
      onClose={onClose}
    >
      <Text variant="note">
        The others stay where they are. One that you add is taken from its slider.
      </Text>
      <Checklist
        options={offered.map((joint) => ({ value: joint.id, label: nameOfJoint(joint) }))}
        values={chosen}
        onChange={(ids) => setEdited(ids)}
      />
    </FormDialog>
  );
}
