import type { ReactElement } from 'react';
import { asSentence, Banner, report } from '../../ui';
import { useApi, useTopic } from '../useApi';

export function ServoNotices(): ReactElement {
  return (
    <>
      <Alarms />
      <WrongBoard />
      <BoardFault />
      <Noise />
    </>
  );
}

function Alarms(): ReactElement | null {
  const { servos } = useApi();
  const alarms = useTopic('servos.alarms');
  const isAnyLost = useTopic('servos.states', (states) =>
    Object.values(states).some(({ isSilent, pulseUs }) => isSilent && typeof pulseUs === 'number'),
  );
  if (alarms.length === 0) return null;
  const dismiss = isAnyLost ? () => servos.forgetLost() : undefined;
  return <Banner tone="danger" message={`${alarms.join('. ')}.`} onDismiss={dismiss} />;
}

function BoardFault(): ReactElement | null {
  const { servos } = useApi();
  const fault = useTopic('servos.boardFault');
  if (fault === null) return null;
  return (
    <Banner
      tone="warning"
      message={`${asSentence(fault)}.`}
      onDismiss={() => servos.dismissBoardFault()}
    />
  );
}

function Noise(): ReactElement | null {
  const { connection } = useApi();
  const { neededBaud } = useTopic('virtualBoard.status');
  const { baud } = useTopic('app.settings');
  const isInUse = useTopic('connection.session', ({ device }) => device?.isVirtual);
  if (!isInUse || neededBaud === null || neededBaud === baud) return null;
  return (
    <Banner
      tone="warning"
      message={`At ${baud} baud the virtual board hears only noise.`}
      action={{
        label: `Use ${neededBaud}`,
        onPress: () => connection.configure({ baud: neededBaud }).then(report),
      }}
    />
  );
}

function WrongBoard(): ReactElement | null {
  const { app, connection } = useApi();
  const match = useTopic('connection.match');
  const likely = useTopic('app.boards').find(({ name }) => name === match?.boards[0]);
  if (!match || !likely || match.verdict === 'fits') return null;
  const action = {
    label: 'Use profile',
    onPress: () => app.choose({ board: likely.name }).then(report),
  };
  return match.verdict === 'wrong' ? (
    <Banner
      tone="warning"
      message={`By its USB id this is not the chosen board, so no move is sent. Use ${likely.label}, or choose in Settings.`}
      action={action}
    />
  ) : (
    <Banner
      message={`By its USB id this may be: ${likely.label}.`}
      action={action}
      onDismiss={() => connection.keepBoard()}
    />
  );
}
