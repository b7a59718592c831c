import { useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { GROUP_NAME_LENGTH } from '../../../model/group';
import { Button, report, Row, Section, showError, showToast, TextField } from '../../../ui';
import { useConnected } from '../../connection/useConnected';
import { TimeSlider } from '../../control/TimeSlider';
import type { RouteProps } from '../../navigation/routes';
import { StackScreen } from '../../navigation/StackScreen';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useEngine } from '../../useEngine';
import { BoardStrip } from '../../virtualBoard/BoardStrip';
import { ChannelPicker } from './ChannelPicker';
import { MemberRow } from './MemberRow';
import { useDraft } from './useDraft';

export function GroupEditorScreen({ route }: RouteProps<'GroupEditor'>): ReactElement {
  const { slot } = route.params;
  const { joints, groups, motion, library } = useEngine();
  const wiring = useAtomValue(joints.wiringAtom);
  const connected = useConnected();
  const group = useAtomValue(groups.cardsAtom).find((card) => card.slot === slot)?.group;
  const { draft, actions, edited } = useDraft(
    group ?? { name: '', members: [], timeMs: library.control.get().timeMs },
  );
  const { leave, question } = useLeaveGuard(edited);

  function save(): void {
    const read = actions.read();
    const saved = read.ok ? groups.save(slot, read.value) : read;
    if (!saved.ok) return showError(saved.reason);
    leave();
    showToast(`Saved group ${slot}`, { label: 'Undo', onPress: saved.value });
  }

  function remove(): void {
    const undo = groups.clear(slot);
    leave();
    showToast(`Deleted ${group?.name}`, { label: 'Undo', onPress: undo });
  }

  function tryPose(): void {
    const read = actions.read();
    report(
      read.ok ? motion.move({ targets: read.value.members, timeMs: read.value.timeMs }) : read,
    );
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
