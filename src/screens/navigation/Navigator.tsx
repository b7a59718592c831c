import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { InSlices } from '../../ui';
import { ChannelSetupScreen } from '../channels/ChannelSetupScreen';
import { JointsScreen } from '../channels/JointsScreen';
import { TrimScreen } from '../channels/TrimScreen';
import { ControlSetupScreen } from '../drive/setup/ControlSetupScreen';
import { DriveSetupScreen } from '../drive/setup/DriveSetupScreen';
import { MixScreen } from '../drive/setup/MixScreen';
import { ImportScreen } from '../files/ImportScreen';
import { GroupEditorScreen } from '../groups/editor/GroupEditorScreen';
import { NewPoseScreen } from '../poses/NewPoseScreen';
import { PoseScreen } from '../poses/PoseScreen';
import { RobotsScreen } from '../robots/RobotsScreen';
import { useOpenRobot } from '../robots/useRobots';
import { SequenceScreen } from '../sequences/editor/SequenceScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { ShowScreen } from '../shows/ShowScreen';
import { GaitsScreen } from '../templates/GaitsScreen';
import { TemplatesScreen } from '../templates/TemplatesScreen';
import { WiringScreen } from '../templates/WiringScreen';
import { TimelineScreen } from '../timeline/TimelineScreen';
import type { StackParams } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

export function Navigator(): ReactElement {
  const robotId = useOpenRobot('id');
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'none' }}
      screenLayout={({ route, children }) =>
        route.name === 'Tabs' ? children : <InSlices>{children}</InSlices>
      }
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen name="Wiring" component={WiringScreen} />
      <Stack.Screen name="Robots" component={RobotsScreen} />
      {/* These close when another robot is opened, here or on another page. */}
      <Stack.Group navigationKey={robotId}>
        <Stack.Screen name="Gaits" component={GaitsScreen} />
        <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
        <Stack.Screen name="NewPose" component={NewPoseScreen} />
        <Stack.Screen name="Pose" component={PoseScreen} />
        <Stack.Screen name="Sequence" component={SequenceScreen} />
        <Stack.Screen name="Timeline" component={TimelineScreen} />
        <Stack.Screen name="ChannelSetup" component={ChannelSetupScreen} />
        <Stack.Screen name="Joints" component={JointsScreen} />
        <Stack.Screen name="Trim" component={TrimScreen} />
        <Stack.Screen name="Show" component={ShowScreen} />
        <Stack.Screen name="DriveSetup" component={DriveSetupScreen} />
        <Stack.Screen name="ControlSetup" component={ControlSetupScreen} />
        <Stack.Screen name="Mix" component={MixScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
