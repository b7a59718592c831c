// First: it configures the themes that every screen's styles need.
import { Frame } from '../ui';
import { Provider, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Core } from '../core/createCore';
import { ConnectionBar } from './connection/ConnectionBar';
import { Container } from './navigation/Container';
import { Navigator } from './navigation/Navigator';
import { CrashGuard } from './shell/CrashGuard';
import { Notices } from './shell/Notices';
import { RefusedData } from './shell/RefusedData';
import { CoreContext } from './useCore';

export function App({ core }: { core: Core }): ReactElement {
  const startup = useAtomValue(core.startupAtom, { store: core.store });
  return (
    <CoreContext value={core}>
      <Provider store={core.store}>
        <SafeAreaProvider>
          {startup.phase === 'ready' ? (
            <Container>
              <Frame bar={<ConnectionBar />}>
                <Notices />
                <CrashGuard>
                  <Navigator />
                </CrashGuard>
              </Frame>
            </Container>
          ) : (
            <Frame>{startup.phase === 'refused' && <RefusedData reason={startup.reason} />}</Frame>
          )}
        </SafeAreaProvider>
      </Provider>
    </CoreContext>
  );
}
