import type { ReactElement } from 'react';
import type { RouteProps } from '../navigation/routes';
import { StackScreen } from '../navigation/StackScreen';

export const ChannelSetupScreen = ({ route }: RouteProps<'ChannelSetup'>): ReactElement => (
  <StackScreen title={`Channel ${route.params.channel}`}>{null}</StackScreen>
);
