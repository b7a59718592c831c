import SkipBack from 'lucide-react-native/icons/skip-back';
import { memo } from 'react';
import { IconButton, Tag, Text } from '../../../ui';
import { ShelfRow } from '../../shelves/ShelfRow';
import { useTopic } from '../../useApi';
import { useAppNavigation } from '../../navigation/routes';
import type { Summary } from '../editor/editorProps';
import { useTransport } from '../playback/useTransport';
import { describeExcluded, describeSteps } from '../sequenceWords';

export const SequenceRow = memo(function SequenceRow({ sequence }: { sequence: Summary }) {
  const { id, name, stepCount, keyCount, hasSound, excluded } = sequence;
  const isOnTimeline = keyCount > 0 || hasSound;
  const navigation = useAppNavigation();
  const { status, loops, speed, slowedBy, endedAt, playButton, end } = useTransport(id);
  const recording = useTopic('sequences.take', (take) => take?.sequenceId === id);

  const tags = (
    <>
      {status && <Tag label={status === 'playing' ? 'Playing' : 'Paused'} color="trace" />}
      {loops && <Tag label="Loop" />}
      {speed !== 1 && <Tag label={`${speed}×`} />}
      {slowedBy && <Tag label="Slowed" color="warning" />}
      {recording && <Tag label="Recording" color="danger" />}
    </>
  );
  const trailing = (
    <>
      {status && <IconButton icon={SkipBack} label={`End ${name}`} onPress={end} />}
      <IconButton
        {...playButton}
        label={`${playButton.label} ${name}`}
        variant={status ? 'primary' : 'secondary'}
        disabled={playButton.disabled || (stepCount === 0 && !isOnTimeline) || !!excluded}
      />
    </>
  );
  return (
    <ShelfRow
      {...{ name, tags, trailing }}
      onPress={() => navigation.navigate(isOnTimeline ? 'Timeline' : 'Sequence', { id })}
    >
      <Text variant="note">{describeSteps(sequence)}</Text>
      {excluded && (
        <Text variant="note" color="danger">
          {describeExcluded(excluded)}
        </Text>
      )}
      {endedAt && (
        <Text variant="note" color="warning">
          Ended early at {endedAt}
        </Text>
      )}
    </ShelfRow>
  );
});
