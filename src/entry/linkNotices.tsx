import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, EmptyState, Screen } from '../ui';

/** Takes the place of the whole app, whose controls would look alive and do nothing. */
export const HostLostNotice = (): ReactElement => (
  <Column fill role="main">
    <Screen title="Servo Controller Terminal">
      <Column fill role="alert">
        <EmptyState
          icon={Unplug}
          title="The host has gone"
          message="This page can no longer reach the board, or stop it. Run “servo-terminal app” again, then reload."
        >
          <Button variant="primary" label="Reload" onPress={() => location.reload()} />
        </EmptyState>
      </Column>
    </Screen>
  </Column>
);

/** Covers the app, for the same reason. */
export const CutOffNotice = ({ reason }: { reason: string }): ReactElement => (
  <Column role="main" style={StyleSheet.absoluteFill}>
    <Screen title="Servo Controller Terminal">
      <Column fill role="alert">
        <EmptyState
          icon={WifiOff}
          title="Cut off from the robot"
          message={`This page cannot move it or stop it, and keeps trying to reconnect. ${reason}`}
        />
      </Column>
    </Screen>
  </Column>
);
