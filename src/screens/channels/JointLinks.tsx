import Crosshair from 'lucide-react-native/icons/crosshair';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { Divider, ListRow, Section } from '../../ui';
import { useAppNavigation } from '../navigation/routes';

export function JointLinks(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Section flush>
      <ListRow
        leadsOn
        icon={Crosshair}
        title="Trim"
        note="Line up a horn, and every pose follows."
        onPress={() => navigation.navigate('Trim')}
      />
      <Divider />
      <ListRow
        leadsOn
        icon={Settings2}
        title="Joints"
        note="Work in degrees, or set up several at once."
        onPress={() => navigation.navigate('Joints')}
      />
    </Section>
  );
}
