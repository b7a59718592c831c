import Plug from 'lucide-react-native/icons/plug';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { Button, Column, Switch } from '../../ui';
import { useApi, useTopic } from '../useApi';
import { BusControls } from './BusControls';

/** What can go wrong with a real board, on demand. */
export function BenchControls(): ReactElement {
  const { virtualBoard } = useApi();
  const { pluggedIn, refusesPermission, failsNextWrite } = useTopic('virtualBoard.status');
  return (
    <Column gap="xs">
      <BusControls />
      <Switch
        label="Refuse permission"
        note="From the next time it connects"
        value={refusesPermission}
        onChange={virtualBoard.setRefusesPermission}
      />
      <Switch
        label="Fail the next write"
        value={failsNextWrite}
        onChange={virtualBoard.setFailsNextWrite}
      />
      <Button
        label={pluggedIn ? 'Unplug' : 'Plug in'}
        icon={pluggedIn ? Unplug : Plug}
        onPress={() => virtualBoard.setPluggedIn(!pluggedIn)}
      />
    </Column>
  );
}
