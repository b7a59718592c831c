// First: it configures the themes that every screen's styles need.
import { AppNoticesContext, Frame } from '../ui';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Client } from '../client/createClient';
import type { ScreenPorts } from '../ports/screen';
import { ClientContext, useTopic, useTopicFor } from './useApi';
import { ScreenPortsContext, useScreenPorts } from './useScreenPorts';
import { ConnectionBar } from './connection/ConnectionBar';
import { HearControllers } from './drive/controllers';
import { Container } from './navigation/Container';
import { Navigator } from './navigation/Navigator';
import { CrashGuard } from './shell/CrashGuard';
import { Notices } from './shell/Notices';
import { RefusedData } from './shell/RefusedData';

interface AppProps {
  client: Client;
  ports: ScreenPorts;
}

export const App = ({ client, ports }: AppProps): ReactElement => (
  <ClientContext value={client}>
    <ScreenPortsContext value={ports}>
      <SafeAreaProvider>
        <Screens />
      </SafeAreaProvider>
    </ScreenPortsContext>
  </ClientContext>
);

function Screens(): ReactElement {
  const startup = useTopicFor('app.startup', undefined);
  if (startup?.phase !== 'ready') {
    return <Frame>{startup?.phase === 'refused' && <RefusedData reason={startup.reason} />}</Frame>;
  }
  return (
    <Container>
      <Frame bar={<ConnectionBar />}>
        <KeepAwake />
        <HearControllers />
        <AppNoticesContext value={<Notices />}>
          <CrashGuard>
            <Navigator />
          </CrashGuard>
        </AppNoticesContext>
      </Frame>
    </Container>
  );
}

function KeepAwake(): null {
  const { keepAwake } = useScreenPorts();
  const isWanted = useTopic('app.settings').keepAwake;
  useEffect(() => {
    keepAwake.setScreenOn(isWanted);
    return () => keepAwake.setScreenOn(false);
  }, [keepAwake, isWanted]);
  return null;
}
