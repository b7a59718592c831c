import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { BOARD_PROFILES } from '../../core/boards/profiles';
import { POWER_HINT } from '../../core/connection/createHints';
import { Banner, report } from '../../ui';
import { useCore } from '../useCore';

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
  const { errorMessage } = useAtomValue(useCore().connection.sessionAtom);
  return errorMessage === null ? null : <Banner tone="danger" message={errorMessage} />;
}

function FailedSave(): ReactElement | null {
  const { saver } = useCore().stored;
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
  const { remote } = useCore();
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
  const { hints, connection } = useCore();
  const { device } = useAtomValue(connection.sessionAtom);
  if (!useAtomValue(hints.mayLackPowerAtom) || device?.isVirtual) return null;
  return <Banner tone="warning" message={POWER_HINT} onDismiss={hints.dismissPowerHint} />;
}

function BoardOffer(): ReactElement | null {
  const { hints, stored } = useCore();
  const board = useAtomValue(hints.offeredBoardAtom);
  if (board === null) return null;
  return (
    <Banner
      message={`This board answers like a ${BOARD_PROFILES[board].label}. Its profile keeps Live from lagging.`}
      action={{ label: 'Use profile', onPress: () => report(stored.settings.update({ board })) }}
      onDismiss={hints.dismissOffer}
    />
  );
}
