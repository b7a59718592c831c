import type { ReactElement } from 'react';
import { Banner } from '../../../ui';
import { KeysBanner } from '../../timeline/fromSteps';
import { useApi, useConnected } from '../../useApi';
import type { EditorProps } from '../editor/editorProps';
import { describeExcluded } from '../sequenceWords';
import { useTransport } from './useTransport';

const SLOWED_BY = {
  'speed cap': 'Slower than written: a speed cap lengthens some steps.',
  wire: 'Slower than written: the serial line cannot carry steps this fast. Raise the baud rate.',
  board: 'Slower than written: this board finishes each move before it starts the next.',
};

/** The one thing that most needs saying about a run. */
export function PlaybackNotices({ sequence, select }: EditorProps): ReactElement | null {
  const { id, excluded, keyCount } = sequence;
  const { sequences } = useApi();
  const { endedAt, slowedBy } = useTransport(id);
  const connected = useConnected();

  if (excluded) {
    return (
      <Banner
        tone="danger"
        message={`${describeExcluded(excluded)}. In step ${excluded.index + 1}, ${excluded.reason}.`}
        action={{ label: 'Show', onPress: () => select(excluded.stepId) }}
      />
    );
  }
  if (endedAt) {
    const dismiss = () => sequences.dismissEnding(id);
    return <Banner tone="warning" message={`Ended early at ${endedAt}.`} onDismiss={dismiss} />;
  }
  if (keyCount > 0) return <KeysBanner {...{ id, keyCount }} />;
  if (slowedBy) return <Banner tone="warning" message={SLOWED_BY[slowedBy]} />;
  return connected ? null : (
    <Banner message="Connect a device to play. Editing works without one." />
  );
}
