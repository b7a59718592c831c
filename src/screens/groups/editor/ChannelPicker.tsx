import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { steerableChannels, type Wiring } from '../../../model/joints/wiring';
import { CENTRE_US, type Target } from '../../../model/poses/pose';
import { Button, Checklist, Dialog, ListRow, Text } from '../../../ui';
import { useTopic } from '../../useApi';

interface ChannelPickerProps {
  wiring: Wiring;
  members: readonly Target[];
  onChange(channel: number, member: Target | null): void;
}

export function ChannelPicker({ wiring, members, onChange }: ChannelPickerProps): ReactElement {
  const rows = useTopic('control.rows');
  // Chosen when it opens, so that a ticked channel stays in its place.
  const [offered, setOffered] = useState<ReturnType<typeof steerableChannels> | null>(null);
  const isMember = (channel: number): boolean => members.some((one) => one.channel === channel);
  const free = steerableChannels(wiring).filter(({ joint }) => !isMember(joint.channel));
  const close = (): void => setOffered(null);
  const targetOf = (channel: number): Target => ({
    channel,
    pulseUs: rows[channel]?.pulseUs ?? CENTRE_US,
  });

  return (
    <>
      <ListRow
        icon={Plus}
        title="Add channels"
        disabled={free.length === 0}
        onPress={() => setOffered(free)}
      />
      <Dialog
        visible={offered !== null}
        title="Add channels"
        onClose={close}
        actions={<Button variant="primary" label="Done" onPress={close} />}
      >
        <Text variant="note">Each starts at the pulse that Control shows for it.</Text>
        <Checklist
          options={(offered ?? []).map(({ joint: { channel, name } }) => ({
            value: channel,
            label: `Channel ${channel}`,
            note: name,
          }))}
          values={members.map(({ channel }) => channel)}
          onChange={(_, channel) => onChange(channel, isMember(channel) ? null : targetOf(channel))}
        />
      </Dialog>
    </>
  );
}
