import { useState, type ReactElement } from 'react';
import { nameOfJoint } from '../../model/joints/joint';
import type { NamedPose } from '../../model/poses/namedPose';
import { steerableChannels } from '../../model/joints/wiring';
import { Button, Checkbox, Row, Text } from '../../ui';
import { FormDialog } from '../forms/FormDialog';
import { useApi, useUndoable, useWiring } from '../useApi';

const HALF = { width: '50%', paddingRight: 8 } as const;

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

  async function save(): Promise<void> {
    if (showUndoable(await poses.chooseJoints(pose.id, chosen), `Updated "${pose.name}"`))
      onClose();
  }

  return (
    <FormDialog
      title="Choose its channels"
      edited={edited !== null}
      onClose={onClose}
      actions={<Button variant="primary" label="Save" onPress={save} />}
    >
      <Text variant="note">
        The others stay where they are. One that you add is taken from its slider.
      </Text>
      <Row wrap gap="none" align="stretch">
        {offered.map((joint) => (
          <Checkbox
            key={joint.id}
            label={nameOfJoint(joint)}
            value={chosen.includes(joint.id)}
            onChange={(on) =>
              setEdited(on ? [...chosen, joint.id] : chosen.filter((id) => id !== joint.id))
            }
            style={HALF}
          />
        ))}
      </Row>
    </FormDialog>
  );
}
