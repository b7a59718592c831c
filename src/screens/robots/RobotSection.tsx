import Bot from 'lucide-react-native/icons/bot';
import type { ReactElement } from 'react';
import { ListRow, Section } from '../../ui';
import { useTemplateScreens } from '../templates/useTemplateScreens';
import { useOpenRobot, useShowRobots } from './useRobots';

export function RobotSection(): ReactElement {
  const name = useOpenRobot('name');
  return (
    <Section flush>
      <ListRow
        leadsOn
        icon={Bot}
        title="Robots"
        note={`${name} is open.`}
        onPress={useShowRobots()}
      />
      {useTemplateScreens().map(({ label, ...way }) => (
        <ListRow key={label} leadsOn title={label} {...way} />
      ))}
    </Section>
  );
}
