import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import type { ReactElement } from 'react';
import { Banner, Button, EmptyState, NoticeArea, Screen } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { TemplateOffer } from '../templates/TemplateOffer';
import { useApi, useConnected, useTopic, useUndoable, useWiring } from '../useApi';
import { DriveSurface } from './DriveSurface';
import { firstControls } from './firstControls';
import { useJobs } from './jobs';
import { Stage } from './Stage';

export function DriveScreen(): ReactElement {
  const isBound = Object.values(useTopic('drive.controls')).some(useJobs().nameOf);
  if (!isBound) return <Unbound />;
  return (
    <Screen title="Drive" wide scroll={false} showsNotices={false}>
      <DriveSurface>
        <NoticeArea mayFill notices={<Offline />}>
          <Stage />
        </NoticeArea>
      </DriveSurface>
    </Screen>
  );
}

function Unbound(): ReactElement {
  const { drive } = useApi();
  const navigation = useAppNavigation();
  const offerUndo = useUndoable();
  const before = useTopic('drive.controls');
  const controls = firstControls(useWiring(), useJobs()).map((control) => ({
    ...control,
    sources: before[control.id].sources,
  }));
  const bind = async () => offerUndo(await drive.setUp(controls), 'Bound the first joints');
  return (
    <Screen title="Drive">
      <EmptyState
        icon={Gamepad2}
        title="Drive your robot live"
        message="Steer it with two thumbs or a gamepad. A pad reaches its joint's limits, so set those first."
      >
        <Button variant="primary" label="Bind the first joints" onPress={bind} />
        <Button label="Set up" onPress={() => navigation.navigate('DriveSetup')} />
        <TemplateOffer />
      </EmptyState>
    </Screen>
  );
}

function Offline(): ReactElement | null {
  const { virtualBoard } = useApi();
  const hasDevices = useTopic('connection.devices').length > 0;
  if (useConnected()) return null;
  const action = { label: 'Use virtual board', onPress: () => virtualBoard.connect() };
  return <Banner message="Connect a device to drive." action={hasDevices ? undefined : action} />;
}
