import { memo } from 'react';
import { listedChannels } from '../../model/joints/wiring';
import { Column, Gradually, Skippable, Text } from '../../ui';
import { JointLinks } from '../channels/JointLinks';
import { AddChannel } from '../servos/AddChannel';
import { ServoTools } from '../servos/ServoTools';
import { TemplateOffer } from '../templates/TemplateOffer';
import { useWiring } from '../useApi';
import { CHANNEL_ROW_DP, ChannelRow } from './ChannelRow';
import { HiddenChannels } from './HiddenChannels';

export const ChannelList = memo(function ChannelList({ roomy }: { roomy: boolean }) {
  const wiring = useWiring();
  const channels = listedChannels(wiring);
  const shown = channels.filter(({ joint }) => !joint.hidden);
  const hidden = channels.filter(({ joint }) => joint.hidden);
  return (
    <Skippable label="Skip the channels">
      <ServoTools />
      <Gradually rowDp={CHANNEL_ROW_DP}>
        {shown.map((channel) => (
          <ChannelRow key={channel.joint.channel} wired={channel} roomy={roomy} />
        ))}
      </Gradually>
      <Column padded>
        <Text variant="note">
          A hollow knob means that the servo's position is unknown, so its first move may be at full
          speed. Home all wakes such servos one at a time.
        </Text>
      </Column>
      <AddChannel wiring={wiring} />
      <TemplateOffer />
      {hidden.length > 0 && <HiddenChannels joints={hidden.map(({ joint }) => joint)} />}
      <JointLinks />
    </Skippable>
  );
});
