import type { ReactElement } from 'react';
import { Section } from '../../ui';
import { DeviceList } from '../connection/DeviceList';
import { RigFileSection } from '../files/RigFileSection';
import { StackScreen } from '../navigation/StackScreen';
import { RobotSection } from '../robots/RobotSection';
import { AppSection } from './AppSection';
import { BoardProfileSection } from './BoardProfileSection';
import { GroupRunSection } from './GroupRunSection';
import { LineSection } from './LineSection';

export function SettingsScreen(): ReactElement {
  return (
    <StackScreen title="Settings">
      <RobotSection />
      <BoardProfileSection />
      <Section title="Device" flush>
        <DeviceList />
      </Section>
      <LineSection />
      <GroupRunSection />
      <AppSection />
      <RigFileSection />
    </StackScreen>
  );
}
