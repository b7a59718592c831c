import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { BOARD_PROFILES } from '../../model/board';
import { POWER_HINT } from '../../engine/connection/createHints';
import { Banner, report } from '../../ui';
import { useEngine } from '../useEngine';

const AT_MOST_A_THIRD = { flexGrow: 0, flexShrink: 0, maxHeight: '33%' } as const;

/** What the user must know whichever screen is showing, the gravest first. */
export function Notices(): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={AT_MOST_A_THIRD}>
      <ConnectionFault />
      <FailedSave />
      <RemotePaused />
      <PowerHint />
      <BoardOffer />
    </ScrollView>
  );
}

function ConnectionFault(): ReactElement | null {
  const { errorMessage } = useAtomValue(useEngine().connection.sessionAtom);
  return errorMessage === null ? null : <Banner tone="danger" message={errorMessage} />;
}

function FailedSave(): ReactElement | null {
  const { saver } = useEngine().library;
  const cause = useAtomValue(saver.errorAtom);
  if (cause === null) return null;
  const retry = (): void => void saver.flush().then(report);
  return (
    <Banner
      tone="danger"
      message={`Not saved yet, so keep the app open. ${cause}`}
      action={{ label: 'Retry', 'aria-label': 'Retry saving', onPress: retry }}
    />
  );
}

function RemotePaused(): ReactElement | null {
  const { remote } = useEngine();
  const { enabled, paused } = useAtomValue(remote.configAtom);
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
  const { hints, connection } = useEngine();
  const { device } = useAtomValue(connection.sessionAtom);
  if (!useAtomValue(hints.mayLackPowerAtom) || device?.isVirtual) return null;
  return <Banner tone="warning" message={POWER_HINT} onDismiss={hints.dismissPowerHint} />;
}

function BoardOffer(): ReactElement | null {
  const { hints, library } = useEngine();
  const board = useAtomValue(hints.offeredBoardAtom);
  if (board === null) return null;
  return (
    <Banner
      message={`This board answers like a ${BOARD_PROFILES[board].label}. Its profile keeps Live from lagging.`}
      action={{ label: 'Use profile', onPress: () => report(library.settings.update({ board })) }}
      onDismiss={hints.dismissOffer}
    />
  );
}
