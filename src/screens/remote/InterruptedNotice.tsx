import { atom, useAtom } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { Banner, report } from '../../ui';
import { useApi, useTopic } from '../useApi';

const dismissedAtom = atom(false);

/** The server was left on and could not stay so, which nobody would see from another tab. */
export function InterruptedNotice(): ReactElement | null {
  const { remote } = useApi();
  const { isInterrupted, fault } = useTopic('remote.server');
  const { port } = useTopic('remote.config');
  const [dismissed, setDismissed] = useAtom(dismissedAtom);
  useEffect(() => {
    if (!isInterrupted) setDismissed(false);
  }, [isInterrupted, setDismissed]);
  if (dismissed || !isInterrupted) return null;
  return (
    <Banner
      tone="warning"
      message={`Remote control is off. UDP port ${port}${fault ? `: ${fault}` : ' is free'}.`}
      action={{
        label: fault ? 'Try again' : 'Switch on',
        onPress: () => remote.configure({ enabled: true }).then(report),
      }}
      onDismiss={() => setDismissed(true)}
    />
  );
}
