import { useState, type ReactElement } from 'react';
import { nameOfJoint, type Joint } from '../../model/joints/joint';
import { withSetupOf } from '../../model/joints/refit';
import { listedChannels } from '../../model/joints/wiring';
import { Button, Checklist, Dialog, Text } from '../../ui';
import { useApi, useUndoable, useWiring } from '../useApi';
import { countOf } from '../wording';

export function CopySetupDialog({ from, onClose }: { from: Joint; onClose(): void }): ReactElement {
  const api = useApi();
  const offerUndo = useUndoable();
  const others = listedChannels(useWiring()).filter(
    ({ joint }) => joint.id !== from.id && !joint.hidden,
  );
  const [ids, setIds] = useState<number[]>([]);
  const chosen = others.filter(({ joint }) => ids.includes(joint.id));

  async function copy(): Promise<void> {
    const copied = await api.joints.change(chosen.map((wired) => withSetupOf(from, wired)));
    if (offerUndo(copied, `Copied to ${countOf(chosen.length, 'joint')}`)) onClose();
  }

  const actions = (
    <>
      <Button
        variant="quiet"
        label="Select all"
        onPress={() => setIds(others.map(({ joint }) => joint.id))}
      />
      <Button variant="primary" label="Copy" disabled={chosen.length === 0} onPress={copy} />
    </>
  );
  return (
    <Dialog title={`Copy from ${nameOfJoint(from)}`} {...{ actions, onClose }}>
      <Text variant="note">
        They take its limits, home, speed cap and angles{from.continuous && ', and become wheels'}.
        Each keeps its name, trim and direction, and a wheel or a mirrored joint keeps its home.
      </Text>
      <Checklist
        options={others.map(({ joint }) => ({ value: joint.id, label: nameOfJoint(joint) }))}
        values={ids}
        onChange={(ticked) => setIds(ticked)}
      />
    </Dialog>
  );
}
