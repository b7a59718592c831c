import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { attempt, type Result } from '../../../support/result';
import type { RecordingInfo } from '../../../ports/recordings';
import {
  Banner,
  Button,
  ConfirmDialog,
  Dialog,
  EmptyState,
  IconButton,
  ListRow,
  report,
} from '../../../ui';
import { useApi, useTopic } from '../../useApi';
import { useScreenPorts } from '../../useScreenPorts';
import { formatSize } from '../words';

export function RecordingsDialog({ onClose }: { onClose(): void }): ReactElement {
  const { recorder } = useApi();
  const { files } = useScreenPorts();
  const current = useTopic('recorder.current');
  const [listed, setListed] = useState<Result<RecordingInfo[]> | null>(null);
  const [doomed, setDoomed] = useState<string | null>(null);
  const refresh = useCallback(() => void recorder.list().then(setListed), [recorder]);
  useEffect(refresh, [refresh, current?.name]);

  const progress = `Recording, ${formatSize(current?.sizeBytes ?? 0)}`;
  const share = (name: string): Promise<void> =>
    recorder.flush().then(() => files.shareRecording(name));

  function record(): void {
    void recorder.start();
    onClose();
  }

  const row = ({ name, sizeBytes }: RecordingInfo): ReactElement => (
    <ListRow
      key={name}
      title={name}
      note={name === current?.name ? progress : formatSize(sizeBytes)}
      trailing={
        <>
          <IconButton
            icon={Share2}
            label={`Share ${name}`}
            onPress={() => void attempt(share(name)).then(report)}
          />
          <IconButton
            icon={Trash2}
            label={`Delete ${name}`}
            disabled={name === current?.name}
            onPress={() => setDoomed(name)}
          />
        </>
      }
    />
  );

  return (
    <>
      <Dialog title="Recordings" flush onClose={onClose}>
        {listed?.ok === false && (
          <Banner
            tone="danger"
            message={listed.reason}
            action={{ label: 'Retry', onPress: refresh }}
          />
        )}
        {listed?.ok && listed.value.map(row)}
        {listed?.ok && listed.value.length === 0 && (
          <EmptyState
            icon={FolderOpen}
            title="No recordings"
            message="A recording keeps all that the device sends in a file."
          >
            <Button variant="primary" label="Record" onPress={record} />
          </EmptyState>
        )}
      </Dialog>
      {doomed !== null && (
        <ConfirmDialog
          title="Delete this recording?"
          message={`${doomed} cannot be brought back.`}
          confirmLabel="Delete"
          onClose={() => setDoomed(null)}
          onConfirm={() => {
            setDoomed(null);
            void recorder.remove(doomed).then(report).then(refresh);
          }}
        />
      )}
    </>
  );
}
