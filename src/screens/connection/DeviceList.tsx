import Cpu from 'lucide-react-native/icons/cpu';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactElement } from 'react';
import type { ValueOf } from '../../client/types';
import { Column, ListRow, Tag, Text } from '../../ui';
import { useApi, useTopic } from '../useApi';
import { Platform } from 'react-native';

type Device = ValueOf<'connection.devices'>[number];

const hex = (id: number): string => id.toString(16).padStart(4, '0');

function describeDevice({ isVirtual, vendorId, productId, driver }: Device): string {
  if (isVirtual) return 'Simulated: no real servo moves';
  const usbId = vendorId === null ? '' : `USB ${hex(vendorId)}:${hex(productId ?? 0)} · `;
  return `${usbId}Driver: ${driver}`;
}

/** Everything that could be connected. A failure shows in the Connection bar. */
export function DeviceList({ onPicked }: { onPicked?(): void }): ReactElement {
  const { connection, virtualBoard } = useApi();
  const devices = useTopic('connection.devices');
  const session = useTopic('connection.session');
  const virtualPluggedIn = useTopic('virtualBoard.status').pluggedIn;
  const inUseId = session.state === 'connected' ? session.device?.id : null;

  return (
    <>
      {devices.every(({ isVirtual }) => isVirtual) && (
        <Column padded>
          <Text variant="note">No USB serial device found. {NO_DEVICE_HINT}</Text>
        </Column>
      )}
      {devices.map((device) => (
        <ListRow
          key={device.id}
          icon={device.isVirtual ? Cpu : Usb}
          title={device.name}
          note={describeDevice(device)}
          trailing={device.id === inUseId && <Tag label="In use" color="trace" />}
          onPress={() => {
            void connection.connect(device.id);
            onPicked?.();
          }}
        />
      ))}
      {!virtualPluggedIn && (
        <ListRow
          icon={Cpu}
          title="Use the virtual board"
          note="Try everything with no hardware"
          onPress={() => {
            void virtualBoard.connect();
            onPicked?.();
          }}
        />
      )}
    </>
  );
}

export const NO_DEVICE_HINT = Platform.select({
  android:
    'Plug a board in with an OTG cable. If nothing happens, switch OTG on in phone settings.',
  default: 'Plug a board into this computer.',
});
