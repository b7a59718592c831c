import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ok } from '../../support/result';
import { Button } from '../../ui';
import { CapturedChannels, PosingSliders } from '../control/posing';
import { useDrawing, DrawingToggle } from '../drawing/useDrawing';
import { StackScreen } from '../navigation/StackScreen';
import { useApi, useTopic, useUndoable } from '../useApi';
import { PoseNameDialog } from './PoseNameDialog';

/** It stays after each capture, since poses are made by the handful. */
export function NewPoseScreen(): ReactElement {
  const { poses } = useApi();
  const showUndoable = useUndoable();
  const count = useTopic('poses.all', (all) => all.length);
  const captured = useTopic('poses.captured');
  const [naming, setNaming] = useState(false);

  async function capture(name: string): ReturnType<typeof poses.capture> {
    const pose = await poses.capture(name);
    if (pose.ok) showUndoable(ok(pose.value.undo), `Saved "${pose.value.name}"`);
    return pose;
  }

  const footer = (
    <>
      <CapturedChannels channels={captured} />
      <Button
        variant="primary"
        icon={Plus}
        label="Capture pose"

        onPress={() => setNaming(true)}
      />
    </>
  );
  return (
    <StackScreen title="New pose" actions={<DrawingToggle />} {...useDrawing()} footer={footer}>
      <PosingSliders note="A pose takes the channels that are switched on or, with none on, all that have a name or have been moved." />
      {naming && (
        <PoseNameDialog
          title="Name this pose"
          name={`Pose ${count + 1}`}
          onConfirm={capture}
          onClose={() => setNaming(false)}
        />
      )}
    </StackScreen>
  );
}
