import type { ReactElement } from 'react';
import { Banner } from '../../ui';
import { NO_DEVICE_HINT } from '../connection/DeviceList';
import { useAppNavigation } from '../navigation/routes';
import { useTemplateOffer } from '../templates/TemplateOffer';
import { useApi, useTopic } from '../useApi';

/** Says why a slider would move nothing. */
export function ControlNotice(): ReactElement | null {
  const { state, device } = useTopic('connection.session');
  const live = useTopic('control.moves', (moves) => moves.live);
  const hasMoved = useTopic('control.rows', (rows) =>
    Object.values(rows).some(({ positionKnown }) => positionKnown),
  );
  const offer = useTemplateOffer();
  if (state !== 'connected') return <Offline />;
  if (!device?.isVirtual || live || hasMoved) return null;
  return <Banner message="Switch on Live, then drag a slider." action={offer} />;
}

function Offline(): ReactElement {
  const { virtualBoard } = useApi();
  const devices = useTopic('connection.devices');
  const navigation = useAppNavigation();
  return (
    <>
      <Banner
        tone="warning"
        message="Sending is off. Edit offline in the Terminal."
        action={{
          label: 'Open',
          'aria-label': 'Open the Terminal',
          onPress: () => navigation.navigate('Tabs', { screen: 'Terminal' }),
        }}
      />
      {devices.length === 0 && (
        <Banner
          message={NO_DEVICE_HINT}
          action={{ label: 'Use virtual board', onPress: () => virtualBoard.connect() }}
        />
      )}
    </>
  );
}
