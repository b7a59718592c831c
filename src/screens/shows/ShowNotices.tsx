import type { ReactElement } from 'react';
import { Banner } from '../../ui';
import { useApi, useTopic } from '../useApi';

/** A parked robot looks safe to touch, so every screen says that it will move again. */
export function ShowNotices(): ReactElement | null {
  const { shows } = useApi();
  const fault = useTopic('shows.fault');
  const waitingId = useTopic(
    'shows.running',
    (running) => running?.cue.kind === 'interval' && running.id,
  );
  const waiting = useTopic('shows.names').find(({ id }) => id === waitingId);
  if (fault)
    return <Banner tone="warning" message={`${fault}.`} onDismiss={() => shows.dismissFault()} />;
  if (!waiting) return null;
  return (
    <Banner
      message={`"${waiting.name}" will start again by itself.`}
      action={{ label: 'End', 'aria-label': 'End the waiting show', onPress: () => shows.end() }}
    />
  );
}
