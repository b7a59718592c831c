import { useAtomValue } from 'jotai';
import Cpu from 'lucide-react-native/icons/cpu';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactElement } from 'react';
import { Column, ListRow, Tag, Text } from '../../ui';
import { useEngine } from '../useEngine';
import { useVirtualBoard } from '../virtualBoard/useVirtualBoard';
import { describeDevice } from './describeDevice';
import { NO_DEVICE_HINT } from './noDeviceHint';
import { useConnectVirtual } from './useConnectVirtual';

/** Everything that could be connected. A failure shows in the Connection bar. */
export function DeviceList({ onPicked }: { onPicked?(): void }): ReactElement {
  const { connection } = useEngine();
  const devices = useAtomValue(connection.devicesAtom);
  const session = useAtomValue(connection.sessionAtom);
  const virtualPluggedIn = useVirtualBoard('pluggedIn');
  const connectVirtual = useConnectVirtual();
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
            connectVirtual();
            onPicked?.();
          }}
        />
      )}
    </>
  );
}
