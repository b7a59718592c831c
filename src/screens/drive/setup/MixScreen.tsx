import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { MIX_NAME_LENGTH, MixSchema, movedJointIds } from '../../../model/drive/mix';
import type { Pose } from '../../../model/poses/pose';
import { channelsOfJoints } from '../../../model/joints/wiring';
import { Button, IconButton, report, Row, Section, showToast, TextField } from '../../../ui';
import { CaptureHint, PosingSliders } from '../../control/posing';
import { useDrawing, DrawingToggle } from '../../drawing/useDrawing';
import { findFaults, useForm } from '../../forms/useForm';
import type { RouteProps } from '../../navigation/routes';
import { StackScreen } from '../../navigation/StackScreen';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useApi, useTopic, useUndoable, useWiring } from '../../useApi';
import { listChannels } from '../../wording';

const FILL = { flex: 1 };
const BLANK = { id: '', name: '', low: {}, high: {}, createdAt: 0 };

const isCaptured = (end: Pose): boolean => Object.keys(end).length > 0;

export function MixScreen({ route }: RouteProps<'Mix'>): ReactElement {
  const { id, forControl } = route.params;
  const { drive } = useApi();
  const wiring = useWiring();
  const offerUndo = useUndoable();
  const mix = useTopic('drive.mixes').find((one) => one.id === id);
  const { draft, edited, field, update, validate } = useForm(mix ?? BLANK, (one) =>
    findFaults(MixSchema, one),
  );
  const { leave, question } = useLeaveGuard(edited);
  const moved = channelsOfJoints(wiring, movedJointIds(draft));

  function nextStep(): string {
    if (moved.length > 0) return `Moves ${listChannels(moved)}`;
    if (!isCaptured(draft.low)) return 'Pose one extreme, and capture it.';
    return 'Now pose the other, and capture that.';
  }

  async function save(): Promise<void> {
    validate();
    const saved = await drive.saveMix(id, draft);
    if (!saved.ok) return void report(saved);
    if (forControl)
      report(await drive.change(forControl, { job: { kind: 'mix', id: saved.value } }));
    leave();
  }

  async function remove(): Promise<void> {
    leave();
    offerUndo(await drive.removeMix(draft.id), `Deleted ${mix?.name}`);
  }

  function captureButton(end: 'low' | 'high'): ReactElement {
    async function capture(): Promise<void> {
      const pose = await drive.capture();
      if (!pose.ok) return void report(pose);
      update({ [end]: pose.value });
      if (isCaptured(draft[end])) showToast(`Captured the ${end} end again`);
    }
    const icon = isCaptured(draft[end]) ? Check : undefined;
    return (
      <Button
        needsValidFields
        icon={icon}
        label={`Capture ${end}`}
        onPress={capture}
        style={FILL}
      />
    );
  }

  return (
    <StackScreen
      title={mix ? 'Edit mix' : 'New mix'}
      {...useDrawing()}
      actions={
        <>
          <DrawingToggle />
          {mix && <IconButton color="danger" icon={Trash} label="Delete" onPress={remove} />}
          <Button variant="primary" label="Save" disabled={moved.length === 0} onPress={save} />
        </>
      }
      footer={
        <>
          <CaptureHint>{nextStep()}</CaptureHint>
          <Row align="stretch">
            {captureButton('low')}
            {captureButton('high')}
          </Row>
        </>
      }
    >
      <Section>
        <TextField
          label="Name"
          placeholder="Look, Smile, Lean"
          maxLength={MIX_NAME_LENGTH}
          {...field('name')}
        />
      </Section>
      <PosingSliders note="A mix takes the joints that differ between its two extremes." />
      {question}
    </StackScreen>
  );
}
