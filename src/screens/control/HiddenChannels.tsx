import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import type { Joint } from '../../model/joints/joint';
import { Fold, ListRow, Section } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { countOf, formatChannels } from '../wording';

export function HiddenChannels({ joints }: { joints: readonly Joint[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Section flush>
      <Fold
        flush
        title={countOf(joints.length, 'hidden channel')}
        note={formatChannels(joints.map(({ channel }) => channel))}
      >
        {joints.map(({ channel, name }) => (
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
      </Fold>
    </Section>
  );
}
