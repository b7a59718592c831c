import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
import { listedChannels } from '../../model/wiring';
import { Column, ListRow, Section, Skippable, Text } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { AddChannel } from '../servos/AddChannel';
import { ServoTools } from '../servos/ServoTools';
import { useWiring } from '../useApi';
import { ChannelRow } from './ChannelRow';

export const ChannelList = memo(function ChannelList({ roomy }: { roomy: boolean }) {
  const navigation = useAppNavigation();
  const wiring = useWiring();
  const channels = listedChannels(wiring);
  const shown = channels.filter(({ joint }) => !joint.hidden);
  const hidden = channels.filter(({ joint }) => joint.hidden);
  return (
    <Skippable label="Skip the channels">
      <ServoTools />
      {shown.map((channel) => (
        <ChannelRow key={channel.joint.channel} wired={channel} roomy={roomy} />
      ))}
      <Column padded>
        <Text variant="note">
          A hollow knob means that the servo's position is unknown, so its first move may be at full
          speed. Home all wakes such servos one at a time.
        </Text>
      </Column>
      <AddChannel wiring={wiring} />
      {hidden.length > 0 && (
        <Section title="Hidden channels" flush>
          {hidden.map(({ joint: { channel, name } }) => (
            <ListRow
              key={channel}
              leadsOn
              icon={EyeOff}
              title={`Channel ${channel}`}
              note={name}
              aria-label={`Set up channel ${channel}`}
              onPress={() => navigation.navigate('ChannelSetup', { channel })}
            />
          ))}
        </Section>
      )}
    </Skippable>
  );
});
