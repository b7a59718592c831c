import AppWindow from 'lucide-react-native/icons/app-window';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { HostLoss } from '../platforms/web/hostLink';
import { Button, EmptyState, Screen } from '../ui';

const NOTICES = {
  takenOver: {
    icon: AppWindow,
    title: 'Another tab has taken over',
    message:
      'Only one tab drives the board at a time. Anything that this one was playing has been stopped.',
    action: 'Use this tab',
  },
  unresponsive: {
    icon: Hourglass,
    title: 'This page stopped responding',
    message: 'It was silent for several seconds, so the board was told to stop.',
    action: 'Reload',
  },
  gone: {
    icon: Unplug,
    title: 'The host has gone',
    message:
      'This page can no longer reach the board, or stop it. Run “servo-terminal app” again, then reload.',
    action: 'Reload',
  },
} satisfies Record<HostLoss, unknown>;

/** Takes the place of the whole app, whose controls would look alive and do nothing. */
export function HostLostNotice({ loss }: { loss: HostLoss }): ReactElement {
  const { action, ...notice } = NOTICES[loss];
  return (
    <View role="main" style={{ flex: 1 }}>
      <Screen title="Servo Controller Terminal">
        <View role="alert" style={{ flexGrow: 1 }}>
          <EmptyState {...notice}>
            <Button variant="primary" label={action} onPress={() => location.reload()} />
          </EmptyState>
        </View>
      </Screen>
    </View>
  );
}
