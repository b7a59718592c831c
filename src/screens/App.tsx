// First: it configures the themes that every screen's styles need.
import { Frame } from '../ui';
import { Provider } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Client } from '../client/createClient';
import type { ScreenPorts } from '../ports/screen';
import { ClientContext, useTopic, useTopicFor } from './useApi';
import { ScreenPortsContext, useScreenPorts } from './useScreenPorts';
import type { Engine } from '../engine/createEngine';
import { ConnectionBar } from './connection/ConnectionBar';
import { Container } from './navigation/Container';
import { Navigator } from './navigation/Navigator';
import { CrashGuard } from './shell/CrashGuard';
import { Notices } from './shell/Notices';
import { RefusedData } from './shell/RefusedData';
import { EngineContext } from './useEngine';

interface AppProps {
  engine: Engine;
  client: Client;
  ports: ScreenPorts;
}

export const App = ({ engine, client, ports }: AppProps): ReactElement => (
  <ClientContext value={client}>
    <ScreenPortsContext value={ports}>
      <Started engine={engine} />
    </ScreenPortsContext>
  </ClientContext>
);

function Started({ engine }: { engine: Engine }): ReactElement {
  const startup = useTopicFor('app.startup', undefined);
  return (
    <EngineContext value={engine}>
      <Provider store={engine.atoms}>
        <SafeAreaProvider>
          {startup?.phase === 'ready' ? (
            <Container>
              <Frame bar={<ConnectionBar />}>
                <KeepAwake />
                <Notices />
                <CrashGuard>
                  <Navigator />
                </CrashGuard>
              </Frame>
            </Container>
          ) : (
            <Frame>{startup?.phase === 'refused' && <RefusedData reason={startup.reason} />}</Frame>
          )}
        </SafeAreaProvider>
      </Provider>
    </EngineContext>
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
