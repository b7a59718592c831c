import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../ui';
import { useCore } from '../useCore';
import { RecordingsDialog } from './tools/RecordingsDialog';
import { formatSize } from './words';

export function RecordingBanner(): ReactElement {
  const { recorder } = useCore().terminal;
  const current = useAtomValue(recorder.currentAtom);
  const failure = useAtomValue(recorder.failureAtom);
  const [isListOpen, setListOpen] = useState(false);
  const openList = (): void => setListOpen(true);
  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          message={failure}
          action={{ label: 'Recordings', onPress: openList }}
          onDismiss={recorder.dismissFailure}
        />
      )}
      {current && !failure && (
        <Banner
          message={`Recording, ${formatSize(current.sizeBytes)}`}
          action={{
            label: 'Finish',
            'aria-label': 'Finish recording',
            onPress: () => void recorder.stop().then(openList),
          }}
        />
      )}
      {isListOpen && <RecordingsDialog onClose={() => setListOpen(false)} />}
    </>
  );
}
