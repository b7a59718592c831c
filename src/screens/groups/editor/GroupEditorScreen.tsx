import Trash from 'lucide-react-native/icons/trash';
import { useCallback, type ReactElement } from 'react';
import { GROUP_NAME_LENGTH, type GroupDraft } from '../../../model/poses/group';
import { AS_SHOWN, resolveTargets } from '../../../model/joints/wiring';
import { refuse } from '../../../support/result';
import { Button, Gradually, report, Row, Section, TextField } from '../../../ui';
import { useDrawing } from '../../drawing/useDrawing';
import { useApi, useConnected, useTopic, useUndoable, useWiring } from '../../useApi';
import { TimeSlider } from '../../control/TimeSlider';
import { useForm } from '../../forms/useForm';
import type { RouteProps } from '../../navigation/routes';
import { StackScreen } from '../../navigation/StackScreen';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { ChannelPicker } from './ChannelPicker';
import { MemberRow, type Member } from './MemberRow';

interface Draft extends GroupDraft {
  members: Member[];
}

const UNREAD = refuse('correct the fields that are marked');

export function GroupEditorScreen({ route }: RouteProps<'GroupEditor'>): ReactElement {
  const { slot } = route.params;
  const { groups } = useApi();
  const wiring = useWiring();
  const connected = useConnected();
  const offerUndo = useUndoable();
  const group = useTopic('groups.cards').find((card) => card.slot === slot)?.group;
  const timeMs = useTopic('control.moves', (moves) => moves.timeMs);
  const first: Draft = group ?? { name: '', members: [], timeMs };
  const { draft, edited, update, validate } = useForm(first, ({ members }) => ({
    members: members.find(({ fieldFault }) => fieldFault)?.fieldFault,
  }));
  const { leave, question } = useLeaveGuard(edited);

  // Always the same, so that a drag renders its own row alone.
  const setMember = useCallback(
    (channel: number, member: Member | null) => {
      update(({ members }) => {
        const others = members.filter((other) => other.channel !== channel);
        return { members: others.concat(member ?? []).sort((a, b) => a.channel - b.channel) };
      });
    },
    [update],
  );

  const isValid = (): boolean =>
    report(validate() ? resolveTargets(wiring, draft.members, AS_SHOWN) : UNREAD);

  async function save(): Promise<void> {
    if (isValid() && offerUndo(await groups.save(slot, draft), `Saved group ${slot}`)) leave();
  }

  async function remove(): Promise<void> {
    leave();
    offerUndo(await groups.clear(slot), `Deleted ${group?.name}`);
  }

  return (
    <StackScreen
      title={`Edit group ${slot}`}
      {...useDrawing()}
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
            needsValidFields
            onPress={async () => isValid() && report(await groups.tryPose(draft))}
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
          onChangeText={(name) => update({ name })}
        />
        <TimeSlider timeMs={draft.timeMs} onChange={(timeMs) => update({ timeMs })} />
      </Section>
      <Section
        flush
        title="Channels"
        note={
          draft.members.length === 0
            ? undefined
            : 'These sliders move no servo until you tap Try pose.'
        }
      >
        <Gradually rowDp={57}>
          {draft.members.map((member) => (
            <MemberRow key={member.channel} member={member} wiring={wiring} onChange={setMember} />
          ))}
        </Gradually>
        <ChannelPicker wiring={wiring} members={draft.members} onChange={setMember} />
      </Section>
      {question}
    </StackScreen>
  );
}
