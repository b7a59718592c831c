import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { Joint } from '../../model/joint';
import { ListRow, Section } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { countOf, formatChannels } from '../wording';

export function HiddenChannels({ joints }: { joints: readonly Joint[] }): ReactElement {
  const navigation = useAppNavigation();
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Section flush>
      <ListRow
        icon={unfolded ? ChevronUp : ChevronDown}
        title={countOf(joints.length, 'hidden channel')}
        note={formatChannels(joints.map(({ channel }) => channel))}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded &&
        joints.map(({ channel, name }) => (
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
  );
}
