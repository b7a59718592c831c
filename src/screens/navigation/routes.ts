import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ControlId } from '../../model/drive/controls';
import type { GroupSlot } from '../../model/poses/group';
import type { ShelfName } from '../shelves/shelves';

export type TabParams = {
  Control: undefined;
  Groups: { shelf: ShelfName } | undefined;
  Drive: undefined;
  Terminal: undefined;
  Remote: undefined;
};

/** Each has its line in `Navigator`. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  Import: undefined;
  Templates: undefined;
  Wiring: undefined;
  Gaits: undefined;
  DriveSetup: undefined;
  ControlSetup: { id: ControlId };
  /** With no id, a new one. */
  Mix: { id: string | null; forControl?: ControlId };
  GroupEditor: { slot: GroupSlot };
  NewPose: undefined;
  Pose: { id: string };
  Sequence: { id: string; stepId?: number; addsPoses?: boolean };
  Show: { id: string };
  Timeline: { id: string };
  ChannelSetup: { channel: number };
  Joints: undefined;
  Trim: undefined;
  Robots: undefined;
};

export interface RouteProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}

export type AppNavigation = NativeStackNavigationProp<StackParams>;

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();
