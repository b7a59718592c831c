import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Banner } from '../../ui';
import { NO_DEVICE_HINT } from '../connection/noDeviceHint';
import { useConnectVirtual } from '../connection/useConnectVirtual';
import { useAppNavigation } from '../navigation/routes';
import { useEngine } from '../useEngine';

export function OfflineNotice(): ReactElement | null {
  const { connection } = useEngine();
  const { state } = useAtomValue(connection.sessionAtom);
  const devices = useAtomValue(connection.devicesAtom);
  const navigation = useAppNavigation();
  const connectVirtual = useConnectVirtual();
  if (state === 'connected') return null;
  return (
    <>
      {devices.length === 0 && (
        <Banner
          message={NO_DEVICE_HINT}
          action={{ label: 'Use virtual board', onPress: connectVirtual }}
        />
      )}
      <Banner
        tone="warning"
        message="Sending is off until a device is connected. Edit commands offline in the Terminal."
        action={{
          label: 'Open',
          'aria-label': 'Open the Terminal',
          onPress: () => navigation.navigate('Tabs', { screen: 'Terminal' }),
        }}
      />
    </>
  );
}
