import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Activity, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useBreakpoint } from '../../ui';
import { ControlScreen } from '../control/ControlScreen';
import { GroupsScreen } from '../groups/GroupsScreen';
import { RemoteScreen } from '../remote/RemoteScreen';
import { TerminalScreen } from '../terminal/TerminalScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

/**
 * A hidden tab keeps its state, but React ends its effects, and so every subscription. One that
 * was never shown is rendered ahead, in idle time.
 */
function WhileShown({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  // Putting the old tab to sleep can wait until the new one is painted.
  const wasFocused = useDeferredValue(focused);
  return <Activity mode={focused || wasFocused ? 'visible' : 'hidden'}>{children}</Activity>;
}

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
