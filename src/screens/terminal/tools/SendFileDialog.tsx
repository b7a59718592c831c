import { useAtomValue } from 'jotai';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useState, type ReactElement } from 'react';
import { attempt, valueOf } from '../../../support/result';
import { Button, Column, Dialog, Divider, FieldError, Fold, Row, Text } from '../../../ui';
import { uploadFile } from '../../files/uploadFile';
import { useApi, useConnected } from '../../useApi';
import { useScreenPorts } from '../../useScreenPorts';
import { ModeChoice } from '../ModeChoice';
import { modeAtom } from '../viewAtoms';
import { PaceFields } from './PaceFields';

export function SendFileDialog({ onClose }: { onClose(): void }): ReactElement {
  const api = useApi();
  const { files } = useScreenPorts();
  const isConnected = useConnected();
  const [mode, setMode] = useState(useAtomValue(modeAtom));
  const [name, setName] = useState<string | null>(null);
  const [fault, setFault] = useState<string | null>(null);
  const [isBusy, setBusy] = useState(false);
  useEffect(() => () => void api.files.close(), [api]);

  async function work(task: () => Promise<void>): Promise<void> {
    setBusy(true);
    const outcome = await attempt(task());
    setFault(outcome.ok ? null : outcome.reason);
    setBusy(false);
  }

  async function pick(): Promise<void> {
    const file = await files.pick();
    if (!file) return;
    setName(null);
    await uploadFile(api, file);
    setName(file.name);
  }

  const send = (): Promise<void> => api.files.sendToDevice(mode).then(valueOf).then(onClose);

  return (
    <Dialog
      flush
      title="Send a file"
      onClose={onClose}
      actions={
        <Button
          variant="primary"
          label="Send file"
          disabled={name === null || isBusy || !isConnected}
          onPress={() => void work(send)}
        />
      }
    >
      <Column padded>
        <Row gap="md">
          <Button
            icon={FileUp}
            label="Choose file"
            disabled={isBusy}
            onPress={() => void work(pick)}
          />
          <Text mono variant="note" color="ink" numberOfLines={2} style={SHRINKS}>
            {name}
          </Text>
        </Row>
        {fault && <FieldError message={`Nothing was sent: ${fault}`} />}
        <ModeChoice value={mode} onChange={setMode} />
      </Column>
      <Divider />
      <Fold title="Delays" note="Pause after each line, or wait for a reply.">
        <PaceFields />
      </Fold>
    </Dialog>
  );
}

const SHRINKS = { flexShrink: 1 };
