import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useBreakpoint } from '../../ui';
import { ControlScreen } from '../control/ControlScreen';
import { GroupsScreen } from '../groups/GroupsScreen';
import { RemoteScreen } from '../remote/RemoteScreen';
import { TerminalScreen } from '../terminal/TerminalScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { WhileShown } from './WhileShown';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  const isRail = useBreakpoint() === 'wide';
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
      screenLayout={({ children }) => <WhileShown>{children}</WhileShown>}
      screenOptions={{
        headerShown: false,
        lazy: false,
        tabBarPosition: isRail ? 'left' : 'bottom',
      }}
    >
      <Tab.Screen name="Control" component={ControlScreen} />
      <Tab.Screen name="Groups" component={GroupsScreen} />
      <Tab.Screen name="Terminal" component={TerminalScreen} />
      <Tab.Screen name="Remote" component={RemoteScreen} />
    </Tab.Navigator>
  );
}
