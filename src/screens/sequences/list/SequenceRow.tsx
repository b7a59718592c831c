import SkipBack from 'lucide-react-native/icons/skip-back';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton, Row, Tag, Text, Touchable } from '../../../ui';
import { useConnected, useTopic } from '../../useApi';
import { useAppNavigation } from '../../navigation/routes';
import type { Summary } from '../editor/editorProps';
import { useTransport } from '../playback/useTransport';
import { describeExcluded, describeSteps } from '../sequenceWords';

export function SequenceRow({ sequence }: { sequence: Summary }): ReactElement {
  const { id, name, stepCount, excluded } = sequence;
  const navigation = useAppNavigation();
  const { status, loops, speed, slowedBy, endedAt, playButton, end } = useTransport(id);
  const connected = useConnected();
  const recording = useTopic('sequences.take', (take) => take?.sequenceId === id);

  return (
    <Row gap="xs" style={styles.row}>
      <Touchable onPress={() => navigation.navigate('Sequence', { id })} style={styles.words}>
        <Row wrap>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {status && <Tag label={status === 'playing' ? 'Playing' : 'Paused'} color="trace" />}
          {loops && <Tag label="Loop" />}
          {speed !== 1 && <Tag label={`${speed}×`} />}
          {slowedBy && <Tag label="Slowed" color="warning" />}
          {recording && <Tag label="Recording" color="danger" />}
        </Row>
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
      </Touchable>
      {status && <IconButton icon={SkipBack} label={`End ${name}`} onPress={end} />}
      <IconButton
        {...playButton}
        label={`${playButton.label} ${name}`}
        variant={status ? 'primary' : 'secondary'}
        disabled={!connected || stepCount === 0 || !!excluded}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingRight: theme.space.md },
  words: {
    flex: 1,
    gap: 2,
    paddingLeft: theme.space.lg,
    paddingVertical: theme.space.md,
  },
  name: { flexShrink: 1 },
}));
