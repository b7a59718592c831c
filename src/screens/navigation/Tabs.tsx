import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { InSlices, ShownContext, useBreakpoint } from '../../ui';
import { ControlScreen } from '../control/ControlScreen';
import { DriveScreen } from '../drive/DriveScreen';
import { GroupsScreen } from '../groups/GroupsScreen';
import { RemoteScreen } from '../remote/RemoteScreen';
import { TerminalScreen } from '../terminal/TerminalScreen';
import { ClientContext } from '../useApi';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  const isRail = useBreakpoint() === 'wide';
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
      screenLayout={({ route, children }) => (
        <WhileShown>
          {route.name === 'Control' ? children : <InSlices>{children}</InSlices>}
        </WhileShown>
      )}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Control" component={ControlScreen} />
      <Tab.Screen name="Groups" component={GroupsScreen} />
      <Tab.Screen name="Drive" component={DriveScreen} />
      <Tab.Screen name="Terminal" component={TerminalScreen} />
      <Tab.Screen name="Remote" component={RemoteScreen} />
    </Tab.Navigator>
  );
}

/** A hidden tab stays mounted, but follows none of the engine's state. That costs it no render. */
function WhileShown({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const [client] = useState(use(ClientContext)!.branch);
  useLayoutEffect(() => client.setPaused(!focused), [client, focused]);
  return (
    <View style={[styles.tab, !focused && styles.hidden]}>
      <ClientContext value={client}>
        <ShownContext value={focused}>{children}</ShownContext>
      </ClientContext>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  // Out of the keyboard's reach, yet scrolled to the same place on its return.
  hidden: { _web: { contentVisibility: 'hidden' } },
});
