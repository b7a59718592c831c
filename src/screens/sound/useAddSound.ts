import { useState } from 'react';
import { attempt, valueOf } from '../../support/result';
import { report } from '../../ui';
import { uploadFile } from '../files/uploadFile';
import { useApi } from '../useApi';
import { useScreenPorts } from '../useScreenPorts';

/** Asks for a file and makes it the sequence's sound. `onAdded` gets the number of its undo. */
export function useAddSound(
  sequenceId: string,
  onAdded: (undo: number) => void,
): { isReading: boolean; add(): void } {
  const api = useApi();
  const { files } = useScreenPorts();
  const [isReading, setReading] = useState(false);

  async function add(): Promise<void> {
    const file = await files.pick();
    if (!file) return;
    valueOf(await api.sounds.checkSize(sequenceId, file.sizeBytes ?? 0));
    setReading(true);
    try {
      await uploadFile(api, file);
      onAdded(valueOf(await api.files.useAsSound(sequenceId)));
    } finally {
      setReading(false);
    }
  }

  return { isReading, add: () => void attempt(add()).then(report) };
}
