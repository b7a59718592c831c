import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { GROUP_NAME_LENGTH } from '../../../model/group';
import { Button, report, Row, Section, TextField } from '../../../ui';
import { useConnected } from '../../connection/useConnected';
import { TimeSlider } from '../../control/TimeSlider';
import type { RouteProps } from '../../navigation/routes';
import { StackScreen } from '../../navigation/StackScreen';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useApi, useTopic } from '../../useApi';
import { useUndoable } from '../../useUndoable';
import { useWiring } from '../../useWiring';
import { BoardStrip } from '../../virtualBoard/BoardStrip';
import { ChannelPicker } from './ChannelPicker';
import { MemberRow } from './MemberRow';
import { useDraft } from './useDraft';

export function GroupEditorScreen({ route }: RouteProps<'GroupEditor'>): ReactElement {
  const { slot } = route.params;
  const { groups } = useApi();
  const wiring = useWiring();
  const connected = useConnected();
  const offerUndo = useUndoable();
  const group = useTopic('groups.cards').find((card) => card.slot === slot)?.group;
  const timeMs = useTopic('control.moves', (moves) => moves.timeMs);
  const { draft, actions, edited } = useDraft(group ?? { name: '', members: [], timeMs });
  const { leave, question } = useLeaveGuard(edited);

  async function save(): Promise<void> {
    const read = actions.read();
    const saved = read.ok ? await groups.save(slot, read.value) : read;
    if (offerUndo(saved, `Saved group ${slot}`)) leave();
  }

  async function remove(): Promise<void> {
    leave();
    offerUndo(await groups.clear(slot), `Deleted ${group?.name}`);
  }

  async function tryPose(): Promise<void> {
    const read = actions.read();
    report(read.ok ? await groups.tryPose(read.value) : read);
  }

  return (
    <StackScreen
      title={`Edit group ${slot}`}
      header={<BoardStrip />}
      actions={
        group && (
          <Button variant="quiet" color="danger" icon={Trash} label="Delete" onPress={remove} />
        )
      }
      footer={
        <Row wrap>
          <Button
            grow
            label="Try pose"
            disabled={!connected || draft.members.length === 0}
            onPress={tryPose}
          />
          <Button grow variant="primary" label="Save" onPress={save} />
        </Row>
      }
    >
      <Section>
        <TextField
          label="Name"
          value={draft.name}
          placeholder={`Group ${slot}`}
          maxLength={GROUP_NAME_LENGTH}
          onChangeText={(name) => actions.change({ name })}
        />
        <TimeSlider timeMs={draft.timeMs} onChange={(timeMs) => actions.change({ timeMs })} />
      </Section>
      <Section
        flush
        title="Channels"
        note={
          draft.members.length === 0
            ? 'Add the channels that this group moves.'
            : 'These sliders move no servo until you tap Try pose.'
        }
      >
        {draft.members.map((member) => (
          <MemberRow key={member.channel} member={member} wiring={wiring} actions={actions} />
        ))}
        <ChannelPicker wiring={wiring} members={draft.members} actions={actions} />
      </Section>
      {question}
    </StackScreen>
  );
}
