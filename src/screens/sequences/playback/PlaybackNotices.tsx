import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import type { Sequence } from '../../../model/sequence';
import { findStepFaults } from '../../../engine/library/sequences/faults';
import { Banner } from '../../../ui';
import { useConnected } from '../../connection/useConnected';
import { useEngine } from '../../useEngine';
import { countOf } from '../../wording';
import { usePlayback } from './useTransport';

const SLOWED_BY = {
  'speed cap': 'Slower than written: a speed cap lengthens some steps.',
  wire: 'Slower than written: the serial line cannot carry steps this fast. Raise the baud rate.',
  board: 'Slower than written: this board finishes each move before it starts the next.',
};

interface PlaybackNoticesProps {
  sequence: Sequence;
  onShowStep(index: number): void;
}

/** The one thing that most needs saying about a run. */
export function PlaybackNotices(props: PlaybackNoticesProps): ReactElement | null {
  const { id, steps } = props.sequence;
  const { joints, player } = useEngine();
  const faults = findStepFaults(steps, useAtomValue(joints.wiringAtom));
  const endedAt = useAtomValue(player.faultsAtom)[id];
  const slowedBy = usePlayback(id, 'slowedBy');
  const connected = useConnected();

  const [firstFault] = faults;
  if (firstFault) {
    const [index, reason] = firstFault;
    return (
      <Banner
        tone="danger"
        message={`Cannot play: the set-up excludes ${countOf(faults.size, 'step')}. In step ${index + 1}, ${reason}.`}
        action={{ label: 'Show', onPress: () => props.onShowStep(index) }}
      />
    );
  }
  if (endedAt) {
    const dismiss = (): void => player.dismissFault(id);
    return <Banner tone="warning" message={`Ended early at ${endedAt}.`} onDismiss={dismiss} />;
  }
  if (slowedBy) return <Banner tone="warning" message={SLOWED_BY[slowedBy]} />;
  return connected ? null : (
    <Banner message="Connect a device to play. Editing works without one." />
  );
}
