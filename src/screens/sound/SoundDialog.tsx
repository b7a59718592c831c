import FileMusic from 'lucide-react-native/icons/file-music';
import Speech from 'lucide-react-native/icons/speech';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { ValueOf } from '../../client/types';
import { OFFSET_RANGE_MS } from '../../model/sound/soundtrack';
import { Button, Column, Dialog, Field, IconButton, Row, Slider, Text } from '../../ui';
import { useApi, useUndoable } from '../useApi';
import { formatTime } from '../wording';

export type ShownSound = NonNullable<ValueOf<'sounds.of'>>;

interface SoundDialogProps {
  sequenceId: string;
  sound: ShownSound;
  onReplace(): void;
  onJaw(): void;
  onClose(): void;
}

function describeOffset(offsetMs: number): string {
  if (offsetMs === 0) return 'Offset: none';
  return `Offset: the motion comes ${Math.abs(offsetMs)} ms ${offsetMs > 0 ? 'later' : 'sooner'}`;
}

export function SoundDialog(props: SoundDialogProps): ReactElement {
  const { sequenceId, sound, onReplace, onJaw, onClose } = props;
  const { sounds } = useApi();
  const showUndoable = useUndoable();

  function replace(): void {
    onClose();
    onReplace();
  }

  async function remove(): Promise<void> {
    onClose();
    showUndoable(await sounds.remove(sequenceId), `Removed "${sound.name}"`);
  }

  return (
    <Dialog
      title="Sound"
      onClose={onClose}
      actions={<Button variant="primary" icon={Speech} label="Jaw from sound" onPress={onJaw} />}
    >
      <Row gap="none">
        <Column fill gap="none">
          <Text variant="strong" numberOfLines={2}>
            {sound.name}
          </Text>
          <Text variant="note" mono>
            {formatTime(sound.durationMs)}
          </Text>
        </Column>
        <IconButton icon={FileMusic} label="Replace sound" onPress={replace} />
        <IconButton icon={Trash} label="Remove sound" onPress={remove} />
      </Row>
      <Field
        label={describeOffset(sound.offsetMs)}
        note="If the mouth moves before you hear it, slide right. A Bluetooth speaker needs about 200 ms."
      >
        <Row>
          <Slider
            label="Sound offset"
            spokenUnit="milliseconds"
            {...OFFSET_RANGE_MS}
            step={10}
            origin={0}
            value={sound.offsetMs}
            onChange={(offsetMs) => sounds.setOffset(sequenceId, offsetMs)}
          />
        </Row>
      </Field>
    </Dialog>
  );
}
