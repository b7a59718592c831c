import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { messageOf } from '../../support/result';
import { Button, EmptyState, Screen } from '../../ui';

interface State {
  fault: string | null;
}

/** A screen that throws must not take Stop down with it: the engine plays on. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  override state: State = { fault: null };

  static getDerivedStateFromError(error: unknown): State {
    return { fault: messageOf(error) };
  }

  override render(): ReactNode {
    const { fault } = this.state;
    if (fault === null) return this.props.children;
    return (
      <Screen title="This screen failed">
        <EmptyState
          icon={CircleAlert}
          title="This screen failed"
          message={`Whatever was playing goes on, and Stop still works. The cause: ${fault}`}
        >
          <Button label="Try again" onPress={() => this.setState({ fault: null })} />
        </EmptyState>
      </Screen>
    );
  }
}
