import { useEffect, useState, type ReactElement } from 'react';
import type { Result } from '../../support/result';
import { Dialog, FieldError, Text } from '../../ui';
import { useApi, useTopic, useWiring } from '../useApi';
import { StoreChoices, type Preview } from './StoreChoices';
import { StoreProgress } from './StoreProgress';

export function StoreDialog(props: { sequenceId: string; onClose(): void }): ReactElement {
  const { sequenceId, onClose } = props;
  const api = useApi();
  const wiring = useWiring();
  const status = useTopic('boardMemory.status');
  const [preview, setPreview] = useState<Result<Preview> | null>(null);
  useEffect(
    () => void api.boardMemory.preview(sequenceId).then(setPreview),
    [api, sequenceId, wiring],
  );

  const dialog = { title: 'Store in the board', onClose };
  const { memory } = wiring.profile;
  if (status?.sequenceId === sequenceId) return <StoreProgress {...dialog} status={status} />;
  if (preview?.ok && memory)
    return <StoreChoices {...dialog} {...{ sequenceId, memory }} {...preview.value} />;
  return (
    <Dialog {...dialog}>
      {preview?.ok === false ? (
        <FieldError message={preview.reason} />
      ) : (
        <Text>Planning the steps…</Text>
      )}
    </Dialog>
  );
}
