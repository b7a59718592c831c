import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, Screen } from '../ui';

/** Takes the place of the whole app, whose controls would look alive and do nothing. */
export const HostLostNotice = (): ReactElement => (
  <View role="main" style={{ flex: 1 }}>
    <Screen title="Servo Controller Terminal">
      <View role="alert" style={{ flexGrow: 1 }}>
        <EmptyState
          icon={Unplug}
          title="The host has gone"
          message="This page can no longer reach the board, or stop it. Run “servo-terminal app” again, then reload."
        >
          <Button variant="primary" label="Reload" onPress={() => location.reload()} />
        </EmptyState>
      </View>
    </Screen>
  </View>
);
