import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { GroupSlot } from '../../model/group';

export type TabParams = {
  Control: undefined;
  Groups: undefined;
  Terminal: undefined;
  Remote: undefined;
};

/** Each has its line in `Navigator`. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  Import: undefined;
  GroupEditor: { slot: GroupSlot };
  Sequence: { id: string };
  ChannelSetup: { channel: number };
};

export interface RouteProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}

export type AppNavigation = NativeStackNavigationProp<StackParams>;

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();
