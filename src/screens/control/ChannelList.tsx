import { useAtomValue } from 'jotai';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
import { ListRow, Section, Skippable } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { useEngine } from '../useEngine';
import { useTurn } from '../useTurn';
import { ChannelRow } from './ChannelRow';
import { UnknownLegend } from './UnknownLegend';

const ROWS_AT_ONCE = 16;
const SCREENFUL = 10;

export const ChannelList = memo(function ChannelList({ roomy }: { roomy: boolean }) {
  const navigation = useAppNavigation();
  const channels = [...useAtomValue(useEngine().joints.wiringAtom).channels.values()];
  const shown = channels.filter(({ joint }) => !joint.hidden);
  const hidden = channels.filter(({ joint }) => joint.hidden);
  // A larger board shows a screenful first, and its other rows follow.
  const rowCount =
    useTurn('belowTheFold') || shown.length <= ROWS_AT_ONCE ? shown.length : SCREENFUL;
  return (
    <Skippable label="Skip the channels">
      {shown.slice(0, rowCount).map((channel) => (
        <ChannelRow key={channel.joint.channel} wired={channel} roomy={roomy} />
      ))}
      <UnknownLegend />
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
