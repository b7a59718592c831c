import { atom, useAtom } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner, report } from '../../ui';
import { InterruptedNotice } from '../remote/InterruptedNotice';
import { OthersConnected } from '../remote/SharingSection';
import { ServoNotices } from '../servos/ServoNotices';
import { ShowNotices } from '../shows/ShowNotices';
import { TakeNotice } from '../timeline/take/TakeNotice';
import { useApi, useTopic, useWiring } from '../useApi';

const POWER_HINT = Platform.select({
  android: 'Device may lack power; enable USB power in phone settings if available.',
  default: 'Device may lack power; check its supply and its cable.',
});

/** What the user must know whichever screen is showing. */
export function Notices(): ReactElement {
  return (
    <>
      <OthersConnected />
      {useTopic('app.stopOwed') && <UndeliveredStop />}
      <ConnectionFault />
      <ServoNotices />
      <FailedSave />
      <SetAside />
      <InterruptedNotice />
      <ShowNotices />
      <SoundFault />
      <StrayServos />
      <TakeNotice />
      <PowerHint />
      <BoardOffer />
      <RemotePaused />
    </>
  );
}

function UndeliveredStop(): ReactElement | null {
  const [dismissed, setDismissed] = useState(false);
  if (dismissed) return null;
  return (
    <Banner
      tone="danger"
      message="Stop was not delivered, and will be sent when the board is connected. If anything still moves, cut the servo power."
      onDismiss={() => setDismissed(true)}
    />
  );
}

function StrayServos(): ReactElement | null {
  const { scale } = useWiring();
  const sentences = useTopic('joints.strays').map(
    ({ joint: { name, channel, minUs, maxUs }, pulseUs }) =>
      `${name || `Channel ${channel}`} is at ${scale.label(pulseUs)}, outside its limits of ${scale.show(minUs)}-${scale.show(maxUs)}.`,
  );
  if (sentences.length === 0) return null;
  return (
    <Banner tone="warning" message={`${sentences.join(' ')} Its next move brings it inside.`} />
  );
}

function ConnectionFault(): ReactElement | null {
  const { errorMessage } = useTopic('connection.session');
  return errorMessage === null ? null : <Banner tone="danger" message={errorMessage} />;
}

function SoundFault(): ReactElement | null {
  const { sounds } = useApi();
  const fault = useTopic('sounds.fault');
  if (fault === null) return null;
  return <Banner tone="warning" message={`${fault}.`} onDismiss={() => sounds.dismissFault()} />;
}

function FailedSave(): ReactElement | null {
  const { app } = useApi();
  const cause = useTopic('app.saveFault');
  if (cause === null) return null;
  const retry = (): void => void app.retrySave().then(report);
  return (
    <Banner
      tone="danger"
      message={`Not saved yet, so keep the app open. ${cause}`}
      action={{ label: 'Retry', 'aria-label': 'Retry saving', onPress: retry }}
    />
  );
}

const setAsideDismissedAtom = atom(false);

function SetAside(): ReactElement | null {
  const { app } = useApi();
  const notices = useTopic('app.setAside');
  const [dismissed, setDismissed] = useAtom(setAsideDismissedAtom);
  if (notices.length === 0 || dismissed) return null;
  const dismiss = () => app.dismissSetAside().then(() => setDismissed(true));
  return <Banner tone="danger" message={notices.join('\n')} onDismiss={dismiss} />;
}

function RemotePaused(): ReactElement | null {
  const { remote } = useApi();
  const { enabled, paused } = useTopic('remote.config');
  if (!enabled || !paused) return null;
  return (
    <Banner
      tone="warning"
      message="Stop paused remote control."
      action={{ label: 'Resume', onPress: () => remote.resume() }}
    />
  );
}

function PowerHint(): ReactElement | null {
  const { connection } = useApi();
  const { device } = useTopic('connection.session');
  if (!useTopic('connection.mayLackPower') || device?.isVirtual) return null;
  return (
    <Banner tone="warning" message={POWER_HINT} onDismiss={() => connection.dismissPowerHint()} />
  );
}

function BoardOffer(): ReactElement | null {
  const { app, connection } = useApi();
  const offered = useTopic('connection.offeredBoard');
  const board = useTopic('app.boards').find(({ name }) => name === offered);
  if (!board) return null;
  return (
    <Banner
      message={`This board answers like a ${board.label}. Its profile keeps Live from lagging.`}
      action={{
        label: 'Use profile',
        onPress: () => app.choose({ board: board.name }).then(report),
      }}
      onDismiss={() => connection.dismissOffer()}
    />
  );
}
